import { getCancelDeadline, isPastCancelDeadline } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { useGym } from '../../src/hooks/useGym';
import { useJoinWaitlist, useWaitlistEntry } from '../../src/hooks/waitlist';
import { useNow } from '../../src/store/clockStore';
import ConfirmButton from '../ui/ConfirmButton';
import Pill from '../ui/Pill';
import Row from '../ui/Row';
import LeaveWaitlistButton from './LeaveWaitlistButton';

/** Under a full window: the button that joins its waitlist, or the member's position in it. */
const WaitlistControl = ({ groupWindow, memberId }) => {
    const { t } = useTranslation();
    const { settings, gymTime } = useGym();
    const isLate = isPastCancelDeadline(groupWindow, settings, useNow());
    const joinWaitlist = useJoinWaitlist();
    const entry = useWaitlistEntry({ groupWindowId: groupWindow.id, memberId });

    return entry ? (
        <Row justify="space-between" wrap>
            <Pill tone="info" label={t('waitlist.position', { position: entry.position })} />
            <LeaveWaitlistButton entry={entry} label={t('waitlist.leave')} />
        </Row>
    ) : (
        <ConfirmButton
            variant="tonal"
            isCompact
            label={t('waitlist.join')}
            mutation={joinWaitlist}
            variables={{ id: groupWindow.id, memberId }}
            question={{
                title: t('waitlist.joinTitle'),
                message: t(isLate ? 'waitlist.joinLateMessage' : 'waitlist.joinMessage', {
                    deadline: gymTime.formatDateTime(getCancelDeadline(groupWindow, settings)),
                }),
            }}
        />
    );
};

export default WaitlistControl;
