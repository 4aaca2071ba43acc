import { getCancelDeadline } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { useGym } from '../../src/hooks/useGym';
import { useJoinWaitlist, useWaitlistEntry } from '../../src/hooks/waitlist';
import { requestConfirmation } from '../../src/store/feedbackStore';
import AppButton from '../ui/AppButton';
import Pill from '../ui/Pill';
import Row from '../ui/Row';
import LeaveWaitlistButton from './LeaveWaitlistButton';

/** Under a full window: the button that joins its waitlist, or the member's position in it. */
const WaitlistControl = ({ groupWindow, memberId }) => {
    const { t } = useTranslation();
    const { settings, gymTime } = useGym();
    const joinWaitlist = useJoinWaitlist();
    const entry = useWaitlistEntry({ groupWindowId: groupWindow.id, memberId });

    const confirmJoining = async () => {
        const isConfirmed = await requestConfirmation({
            title: t('waitlist.joinTitle'),
            message: t('waitlist.joinMessage', {
                deadline: gymTime.formatDateTime(getCancelDeadline(groupWindow, settings)),
            }),
            confirmLabel: t('waitlist.join'),
            isDestructive: false,
        });
        if (isConfirmed) {
            await joinWaitlist.submit({ id: groupWindow.id, memberId });
        }
    };

    return entry ? (
        <Row justify="space-between" wrap>
            <Pill tone="info" label={t('waitlist.position', { position: entry.position })} />
            <LeaveWaitlistButton entry={entry} label={t('waitlist.leave')} />
        </Row>
    ) : (
        <AppButton
            variant="tonal"
            isCompact
            label={t('waitlist.join')}
            mutation={joinWaitlist}
            onPress={confirmJoining}
        />
    );
};

export default WaitlistControl;
