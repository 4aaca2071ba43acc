import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import BookingActionCard from './BookingActionCard';
import BookingSummaryRow from './BookingSummaryRow';

const StaffBookingCard = ({ booking, hasDate = false }) => {
    const navigation = useNavigation();

    return (
        <BookingActionCard
            booking={booking}
            onPress={() => navigation.push('Booking', { id: booking.id, booking })}>
            <BookingSummaryRow booking={booking} hasDate={hasDate} />
        </BookingActionCard>
    );
};

export default memo(StaffBookingCard);
