import { useNavigation } from '@react-navigation/native';
import GroupWindowCard from '../booking/GroupWindowCard';
import StaffBookingCard from './StaffBookingCard';

/** An item of useAgenda: a booking, or a group window that opens its roster. */
const AgendaCard = ({ session }) => {
    const navigation = useNavigation();

    return session.member ? (
        <StaffBookingCard booking={session} />
    ) : (
        <GroupWindowCard
            groupWindow={session}
            onPress={() => navigation.navigate('Roster', { groupWindow: session })}
        />
    );
};

export default AgendaCard;
