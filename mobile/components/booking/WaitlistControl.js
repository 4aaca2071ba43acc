import { useTranslation } from 'react-i18next';
import { useWaitlistPrompt } from '../../src/hooks/useWaitlistPrompt';
import AppButton from '../ui/AppButton';
import Pill from '../ui/Pill';
import Row from '../ui/Row';
import LeaveWaitlistButton from './LeaveWaitlistButton';

/** Under a full window: the button that joins its waitlist, or the position of the member's `entry`. */
const WaitlistControl = ({ groupWindow, member, entry }) => {
    const { t } = useTranslation();
    const joinWaitlist = useWaitlistPrompt(groupWindow);

    return entry ? (
        <Row justify="space-between" wrap>
            <Pill tone="info" label={t('waitlist.position', { position: entry.position })} />
            <LeaveWaitlistButton entry={entry} label={t('waitlist.leave')} />
        </Row>
    ) : (
        <AppButton
            variant="tonal"
            isCompact
            label={t(member ? 'waitlist.add' : 'waitlist.join')}
            mutation={joinWaitlist}
            onPress={() => joinWaitlist.submit(member)}
        />
    );
};

export default WaitlistControl;
