import { getStatusChangeError } from '@kettlebook/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useChangeBookingStatus } from '../../src/hooks/bookings';
import { useNow } from '../../src/store/clockStore';
import { useIsOffline } from '../../src/store/connectionStore';
import { requestConfirmation } from '../../src/store/feedbackStore';
import AppButton from '../ui/AppButton';
import Row from '../ui/Row';

const TARGET_STATUSES = ['confirmed', 'attended', 'no_show'];

const StatusButton = ({ booking, status }) => {
    const { t } = useTranslation();
    const changeStatus = useChangeBookingStatus();
    const label = t(`bookings.action.${status}`);

    const applyStatus = async () => {
        // Attended and no-show are final, so they ask first.
        const isConfirmed =
            status === 'confirmed' ||
            (await requestConfirmation({
                title: t(`bookings.question.${status}`, { name: booking.member.name }),
                message: t('bookings.attendanceIsFinal'),
                confirmLabel: label,
                isDestructive: status === 'no_show',
            }));
        if (isConfirmed) {
            await changeStatus.submit({ id: booking.id, status });
        }
    };

    return (
        <AppButton
            variant={status === 'no_show' ? 'text' : 'tonal'}
            isCompact
            label={label}
            mutation={changeStatus}
            onPress={applyStatus}
        />
    );
};

/** The actions that the booking allows now, or nothing. */
const StaffBookingActions = ({ booking, style }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const now = useNow();
    const isOffline = useIsOffline();

    if (getStatusChangeError(booking, 'cancelled', now)) {
        return null;
    }
    return (
        <Row gap={4} justify="flex-end" wrap style={style}>
            {TARGET_STATUSES.filter(status => !getStatusChangeError(booking, status, now)).map(
                status => (
                    <StatusButton key={status} booking={booking} status={status} />
                ),
            )}
            <AppButton
                variant="text"
                isCompact
                isDestructive
                label={t('bookings.cancel')}
                disabled={isOffline}
                onPress={() => navigation.navigate('CancelBooking', { booking })}
            />
        </Row>
    );
};

export default StaffBookingActions;
