import { isClinician, needsRearranging } from '@kettlebook/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGym } from '../../src/hooks/useGym';
import { useMenuLink } from '../../src/hooks/useMenuLink';
import { useNow } from '../../src/store/clockStore';
import RescheduleButton from '../booking/RescheduleButton';
import Callout from '../ui/Callout';
import ItemSummary from '../ui/ItemSummary';
import MenuCard from '../ui/MenuCard';
import UserAvatar from '../ui/UserAvatar';
import BookingActionCard from './BookingActionCard';

const StaffBookingDetails = ({ booking }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { user } = useGym();
    const now = useNow();
    const createLink = useMenuLink();
    const { member, groupWindowId, title, provider, start, end } = booking;
    const groupWindow = { id: groupWindowId, title, provider, start, end };
    const links = [
        groupWindowId &&
            createLink('account-group-outline', 'windows.roster', 'Roster', { groupWindow }),
        isClinician(user) &&
            createLink('clipboard-plus-outline', 'medical.newRecord', 'MedicalRecordForm', {
                member,
            }),
        booking.status !== 'cancelled' &&
            createLink('calendar-plus-outline', 'bookings.bookAnother', 'Book', { member }),
    ];

    return (
        <>
            {needsRearranging(booking, now) && (
                <Callout tone="warning" message={t('bookings.suspendedHint')} />
            )}
            <BookingActionCard
                booking={booking}
                onPress={() => navigation.push('Member', { member })}>
                <ItemSummary
                    leading={<UserAvatar user={member} />}
                    title={member.name}
                    subtitle={t('clients.memberNo', { memberNo: member.memberNo })}
                    hasChevron
                />
            </BookingActionCard>
            <RescheduleButton booking={booking} />
            {links.some(Boolean) && <MenuCard items={links} />}
        </>
    );
};

export default StaffBookingDetails;
