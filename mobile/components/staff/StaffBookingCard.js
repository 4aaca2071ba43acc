import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import BookingActionCard from './BookingActionCard';
import BookingSummaryRow from './BookingSummaryRow';

const StaffBookingCard = ({ booking, showsDate = false }) => {
    const navigation = useNavigation();

    return (
        <BookingActionCard
            booking={booking}
            onPress={() => navigation.push('Booking', { id: booking.id, booking })}>
            <BookingSummaryRow booking={booking} showsDate={showsDate} />
        </BookingActionCard>
    );
};

export default memo(StaffBookingCard);
