import { useTranslation } from 'react-i18next';
import { useOwnWaitlist } from '../../src/hooks/waitlist';
import { hasDisplayableData } from '../../src/utils/requestError';
import Pill from '../ui/Pill';
import QueryError from '../ui/QueryError';
import LeaveWaitlistButton from './LeaveWaitlistButton';
import SessionCard from './SessionCard';

const OwnWaitlist = () => {
    const { t } = useTranslation();
    const waitlistQuery = useOwnWaitlist();

    if (!hasDisplayableData(waitlistQuery)) {
        return <QueryError query={waitlistQuery} />;
    }
    return waitlistQuery.data.map(entry => (
        <SessionCard
            key={entry.id}
            session={entry}
            pill={
                <Pill tone="info" label={t('waitlist.position', { position: entry.position })} />
            }>
            <LeaveWaitlistButton entry={entry} label={t('waitlist.leave')} />
        </SessionCard>
    ));
};

export default OwnWaitlist;
