import { useTranslation } from 'react-i18next';
import { useDisplayableData } from '../../src/hooks/useDisplayableData';
import { useMemberWaitlist } from '../../src/hooks/waitlist';
import Pill from '../ui/Pill';
import QueryError from '../ui/QueryError';
import SectionTitle from '../ui/SectionTitle';
import LeaveWaitlistButton from './LeaveWaitlistButton';
import SessionCard from './SessionCard';

/** Goes above the member's bookings, so it ends with their title. */
const OwnWaitlist = () => {
    const { t } = useTranslation();
    const waitlistQuery = useMemberWaitlist();
    const entries = useDisplayableData(waitlistQuery);

    if (!entries?.length) {
        return <QueryError query={waitlistQuery} />;
    }
    return (
        <>
            <SectionTitle title={t('waitlist.title')} />
            {entries.map(entry => (
                <SessionCard
                    key={entry.id}
                    session={entry}
                    pill={
                        <Pill
                            tone="info"
                            label={t('waitlist.position', { position: entry.position })}
                        />
                    }>
                    <LeaveWaitlistButton entry={entry} label={t('waitlist.leave')} />
                </SessionCard>
            ))}
            <SectionTitle title={t('book.alreadyBooked')} />
        </>
    );
};

export default OwnWaitlist;
