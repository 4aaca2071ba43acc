import { useTranslation } from 'react-i18next';
import { useLeaveWaitlist } from '../../src/hooks/waitlist';
import { requestConfirmation } from '../../src/store/feedbackStore';
import AppButton from '../ui/AppButton';

const LeaveWaitlistButton = ({ entry, label }) => {
    const { t } = useTranslation();
    const leaveWaitlist = useLeaveWaitlist();

    const confirmLeaving = async () => {
        if (await requestConfirmation({ title: t('waitlist.leaveTitle'), confirmLabel: label })) {
            await leaveWaitlist.submit({ id: entry.groupWindowId, memberId: entry.memberId });
        }
    };

    return (
        <AppButton
            variant="text"
            isCompact
            isDestructive
            label={label}
            mutation={leaveWaitlist}
            onPress={confirmLeaving}
        />
    );
};

export default LeaveWaitlistButton;
