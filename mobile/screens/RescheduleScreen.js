import { canRestoreCredit, isMember, isPastCancelDeadline } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import SessionPicker from '../components/booking/SessionPicker';
import Screen from '../components/ui/Screen';
import { useRescheduleBooking } from '../src/hooks/bookings';
import { useCloseScreen } from '../src/hooks/useCloseScreen';
import { useGym } from '../src/hooks/useGym';
import { useNow } from '../src/store/clockStore';
import { displayToast, requestConfirmation } from '../src/store/feedbackStore';
import { describeError } from '../src/utils/requestError';

const RescheduleScreen = ({ route }) => {
    const { t } = useTranslation();
    const { user, settings, gymTime } = useGym();
    const now = useNow();
    const { booking } = route.params;
    const reschedule = useRescheduleBooking();
    const closeScreen = useCloseScreen();

    const listWarnings = slot => {
        const needsAnotherBatch = gymTime.toDate(slot.start) > booking.creditValidUntil;
        const isRefundable = canRestoreCredit(booking, gymTime.toDate(now));
        return [
            needsAnotherBatch &&
                t(isRefundable ? 'reschedule.swapsCredit' : 'reschedule.costsCredit'),
            isMember(user) && !settings.autoConfirm && t('reschedule.needsConfirming'),
            isMember(user) &&
                isPastCancelDeadline(slot, settings, now) &&
                t('book.deadlinePassed.member'),
        ].filter(Boolean);
    };

    const reportFailure = error => {
        displayToast(describeError(error, t));
        // The booking was cancelled or marked meanwhile, which the previous screen shows.
        if (error.code === 'INVALID_TRANSITION') {
            closeScreen();
        }
    };

    const confirmMove = async slot => {
        const isConfirmed = await requestConfirmation({
            title: t('reschedule.question', { time: gymTime.formatDateTime(slot.start) }),
            message: listWarnings(slot).join(' '),
            confirmLabel: t('reschedule.move'),
            isDestructive: false,
        });
        if (isConfirmed) {
            await reschedule.submit(
                { id: booking.id, start: slot.start },
                { onSuccess: closeScreen, onError: reportFailure },
            );
        }
    };

    return (
        <Screen
            title={t('reschedule.title')}
            subtitle={t('reschedule.current', { time: gymTime.formatDateTime(booking.start) })}>
            <SessionPicker
                provider={booking.provider}
                initialDate={gymTime.toDate(booking.start)}
                onSelect={confirmMove}
            />
            {reschedule.isPending && (
                <ActivityIndicator
                    size="large"
                    aria-label={t('common.loading')}
                    style={StyleSheet.absoluteFill}
                />
            )}
        </Screen>
    );
};

export default RescheduleScreen;
