import { canRestoreCredit, employeeCancellationSchema } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import CheckField from '../../components/forms/CheckField';
import FormScreen from '../../components/forms/FormScreen';
import BookingSummaryRow from '../../components/staff/BookingSummaryRow';
import CancellationReasonField from '../../components/staff/CancellationReasonField';
import PhoneCallout from '../../components/staff/PhoneCallout';
import Callout from '../../components/ui/Callout';
import Card from '../../components/ui/Card';
import { useCancelBooking } from '../../src/hooks/bookings';
import { useApiForm } from '../../src/hooks/useApiForm';
import { useCloseScreen } from '../../src/hooks/useCloseScreen';
import { useToday } from '../../src/hooks/useGym';
import { useClient } from '../../src/hooks/users';

const CancelBookingScreen = ({ route }) => {
    const { t } = useTranslation();
    const { booking } = route.params;
    const today = useToday();
    const { data: member } = useClient(booking.memberId);
    const form = useApiForm({
        schema: employeeCancellationSchema,
        defaultValues: { id: booking.id, reason: '', restoreCredit: true },
        mutation: useCancelBooking(),
        onSuccess: useCloseScreen(),
    });

    return (
        <FormScreen
            form={form}
            title={t('bookings.cancelBooking')}
            submitLabel={t('bookings.cancelBooking')}
            isDestructive>
            <Card>
                <BookingSummaryRow booking={booking} />
            </Card>
            {member && !member.email && <PhoneCallout members={[member]} />}
            <CancellationReasonField />
            {canRestoreCredit(booking, today) ? (
                <CheckField name="restoreCredit" label={t('bookings.restoreCredit')} />
            ) : (
                <Callout tone="warning" message={t('sessions.creditWillNotReturn')} />
            )}
        </FormScreen>
    );
};

export default CancelBookingScreen;
