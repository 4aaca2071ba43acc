import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ItemSummary from '../ui/ItemSummary';
import UserAvatar from '../ui/UserAvatar';
import BookingActionCard from './BookingActionCard';

const StaffBookingDetails = ({ booking }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { member } = booking;

    return (
        <BookingActionCard booking={booking} onPress={() => navigation.push('Member', { member })}>
            <ItemSummary
                leading={<UserAvatar user={member} />}
                title={member.name}
                subtitle={t('clients.memberNo', { memberNo: member.memberNo })}
                hasChevron
            />
        </BookingActionCard>
    );
};

export default StaffBookingDetails;
