import { useTranslation } from 'react-i18next';
import { useOwnWaitlist } from '../../src/hooks/waitlist';
import Pill from '../ui/Pill';
import LeaveWaitlistButton from './LeaveWaitlistButton';
import SessionCard from './SessionCard';

const OwnWaitlist = () => {
    const { t } = useTranslation();
    const { data: entries = [] } = useOwnWaitlist();

    return entries.map(entry => (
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
