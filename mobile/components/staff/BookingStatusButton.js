import { useTranslation } from 'react-i18next';
import { useChangeBookingStatus } from '../../src/hooks/bookings';
import AppButton from '../ui/AppButton';
import ConfirmButton from '../ui/ConfirmButton';

/** Sets the booking to `status`. Attended and no-show are final, so they ask first. */
const BookingStatusButton = ({ booking, status, style }) => {
    const { t } = useTranslation();
    const changeStatus = useChangeBookingStatus();
    const variables = { id: booking.id, status };
    const buttonProps = {
        variant: status === 'no_show' ? 'text' : 'tonal',
        isCompact: true,
        label: t(`bookings.action.${status}`),
        mutation: changeStatus,
        style,
    };

    return status === 'confirmed' ? (
        <AppButton {...buttonProps} onPress={() => changeStatus.submit(variables)} />
    ) : (
        <ConfirmButton
            {...buttonProps}
            variables={variables}
            question={{
                title: t(`bookings.question.${status}`, { name: booking.member.name }),
                message: t('bookings.attendanceIsFinal'),
                isDestructive: status === 'no_show',
            }}
        />
    );
};

export default BookingStatusButton;
