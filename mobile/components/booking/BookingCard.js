import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import SessionCard from './SessionCard';

const BookingCard = ({ booking }) => {
    const navigation = useNavigation();
    return (
        <SessionCard
            session={booking}
            onPress={() => navigation.push('Booking', { id: booking.id, booking })}
        />
    );
};

// Memoized, so that loading a page does not re-render the rows above it.
export default memo(BookingCard);
