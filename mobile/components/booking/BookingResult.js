import { isMember } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { useChangeBookingStatus } from '../../src/hooks/bookings';
import { useAudience } from '../../src/hooks/useAudience';
import { useGym } from '../../src/hooks/useGym';
import { useIsMountedRef } from '../../src/hooks/useIsMountedRef';
import { describeError } from '../../src/utils/requestError';
import AppButton from '../ui/AppButton';
import Callout from '../ui/Callout';
import SessionSummary from './SessionSummary';

/** A booking that was just made. An employee can confirm a tentative one at once. */
const BookingResult = ({ booking, onClose }) => {
    const { t } = useTranslation();
    const { user } = useGym();
    const changeStatus = useChangeBookingStatus();
    const isOpenRef = useIsMountedRef();
    const isTentative = booking.status === 'tentative';
    const messageKey = `book.result.${useAudience()}`;

    // A late response must not close the next sheet.
    const closeIfOpen = () => isOpenRef.current && onClose();
    const confirmBooking = () =>
        changeStatus.submit({ id: booking.id, status: 'confirmed' }, { onSuccess: closeIfOpen });

    return (
        <>
            <SessionSummary session={booking} />
            <Callout
                tone="success"
                message={t(`${messageKey}.${isTentative ? 'tentative' : 'confirmed'}`, {
                    name: booking.member.name,
                })}
            />
            {changeStatus.error && (
                <Callout tone="error" message={describeError(changeStatus.error, t)} />
            )}
            {isTentative && !isMember(user) && (
                <AppButton
                    variant="tonal"
                    label={t('book.confirmNow')}
                    mutation={changeStatus}
                    onPress={confirmBooking}
                />
            )}
            <AppButton label={t('common.done')} onPress={onClose} />
        </>
    );
};

export default BookingResult;
