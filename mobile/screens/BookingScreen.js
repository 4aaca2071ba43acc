import { useTranslation } from 'react-i18next';
import CancellationOutcome from '../components/booking/CancellationOutcome';
import MemberBookingActions from '../components/booking/MemberBookingActions';
import SessionSummary from '../components/booking/SessionSummary';
import Card from '../components/ui/Card';
import QueryContent from '../components/ui/QueryContent';
import Screen from '../components/ui/Screen';
import ScrollContent from '../components/ui/ScrollContent';
import { useBooking } from '../src/hooks/bookings';

const BookingScreen = ({ route }) => {
    const { t } = useTranslation();
    const bookingQuery = useBooking(route.params.id, route.params.booking);

    return (
        <Screen title={t('sessions.detailTitle')}>
            <ScrollContent queries={[bookingQuery]}>
                <QueryContent query={bookingQuery} skeletonRowCount={2}>
                    {booking => (
                        <>
                            <Card>
                                <SessionSummary session={booking} />
                                {booking.status === 'cancelled' && (
                                    <CancellationOutcome booking={booking} />
                                )}
                            </Card>
                            <MemberBookingActions booking={booking} />
                        </>
                    )}
                </QueryContent>
            </ScrollContent>
        </Screen>
    );
};

export default BookingScreen;
