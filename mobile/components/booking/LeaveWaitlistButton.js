import { useTranslation } from 'react-i18next';
import { useLeaveWaitlist } from '../../src/hooks/waitlist';
import ConfirmButton from '../ui/ConfirmButton';

const LeaveWaitlistButton = ({ entry, label }) => {
    const { t } = useTranslation();
    const leaveWaitlist = useLeaveWaitlist();

    return (
        <ConfirmButton
            variant="text"
            isCompact
            isDestructive
            label={label}
            mutation={leaveWaitlist}
            variables={{ id: entry.groupWindowId, memberId: entry.memberId }}
            question={{ title: t('waitlist.leaveTitle') }}
        />
    );
};

export default LeaveWaitlistButton;
