import {
    canRestoreCredit,
    getCancelDeadline,
    getCancellationError,
    toEpochMs,
} from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { useCancelBooking } from '../../src/hooks/bookings';
import { useGym } from '../../src/hooks/useGym';
import { useNow } from '../../src/store/clockStore';
import AppText from '../ui/AppText';
import Callout from '../ui/Callout';
import ConfirmButton from '../ui/ConfirmButton';

const MemberBookingActions = ({ booking }) => {
    const { t } = useTranslation();
    const { user, settings, gymTime } = useGym();
    const now = useNow();
    const cancelBooking = useCancelBooking();

    if (booking.status === 'no_show') {
        return <Callout tone="muted" message={t('sessions.noShowHint')} />;
    }
    const errorCode = getCancellationError(booking, { user, settings, now });
    if (errorCode === 'TOO_LATE_TO_CANCEL' && now < toEpochMs(booking.end)) {
        return (
            <Callout
                tone="muted"
                message={t('sessions.tooLate', { count: settings.cancelLeadHours })}
            />
        );
    }
    if (errorCode) {
        return null;
    }

    return (
        <>
            <ConfirmButton
                variant="tonal"
                isDestructive
                label={t('sessions.cancel')}
                mutation={cancelBooking}
                variables={{ id: booking.id }}
                question={{
                    title: t('sessions.cancelTitle'),
                    message: t(
                        canRestoreCredit(booking, gymTime.toDate(now))
                            ? 'sessions.creditWillReturn'
                            : 'sessions.creditWillNotReturn',
                    ),
                    dismissLabel: t('sessions.keep'),
                }}
            />
            <AppText variant="bodySmall" color="muted" align="center">
                {t('book.cancelUntil', {
                    deadline: gymTime.formatDateTime(getCancelDeadline(booking, settings)),
                })}
            </AppText>
        </>
    );
};

export default MemberBookingActions;
