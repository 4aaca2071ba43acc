import { isMember } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import CancellationOutcome from '../components/booking/CancellationOutcome';
import MemberBookingActions from '../components/booking/MemberBookingActions';
import RescheduleButton from '../components/booking/RescheduleButton';
import SessionSummary from '../components/booking/SessionSummary';
import StaffBookingDetails from '../components/staff/StaffBookingDetails';
import Card from '../components/ui/Card';
import QueryContent from '../components/ui/QueryContent';
import Screen from '../components/ui/Screen';
import ScrollContent from '../components/ui/ScrollContent';
import { useBooking } from '../src/hooks/bookings';
import { useGym } from '../src/hooks/useGym';

const BookingScreen = ({ route }) => {
    const { t } = useTranslation();
    const { user } = useGym();
    const bookingQuery = useBooking(route.params.id, route.params.booking);

    return (
        <Screen title={t('sessions.detailTitle')}>
            <ScrollContent>
                <QueryContent query={bookingQuery} skeletonRowCount={2}>
                    {booking => (
                        <>
                            <Card>
                                <SessionSummary session={booking} />
                                {booking.status === 'cancelled' && (
                                    <CancellationOutcome booking={booking} />
                                )}
                            </Card>
                            {isMember(user) ? (
                                <>
                                    <RescheduleButton booking={booking} />
                                    <MemberBookingActions booking={booking} />
                                </>
                            ) : (
                                <StaffBookingDetails booking={booking} />
                            )}
                        </>
                    )}
                </QueryContent>
            </ScrollContent>
        </Screen>
    );
};

export default BookingScreen;
