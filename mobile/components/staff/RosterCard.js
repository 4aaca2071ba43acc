import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import BookingStatusPill from '../booking/BookingStatusPill';
import ItemSummary from '../ui/ItemSummary';
import UserAvatar from '../ui/UserAvatar';
import BookingActionCard from './BookingActionCard';

/** A booking without the session's details, which the roster shows once. */
const RosterCard = ({ booking }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { id, member, status } = booking;

    return (
        <BookingActionCard
            booking={booking}
            onPress={() => navigation.push('Booking', { id, booking })}>
            <ItemSummary
                leading={<UserAvatar user={member} size={44} />}
                title={member.name}
                subtitle={t('clients.memberNo', { memberNo: member.memberNo })}
                trailing={<BookingStatusPill status={status} />}
            />
        </BookingActionCard>
    );
};

export default RosterCard;
