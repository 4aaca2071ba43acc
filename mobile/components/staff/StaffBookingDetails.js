import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMenuLink } from '../../src/hooks/useMenuLink';
import ItemSummary from '../ui/ItemSummary';
import MenuCard from '../ui/MenuCard';
import UserAvatar from '../ui/UserAvatar';
import BookingActionCard from './BookingActionCard';

const StaffBookingDetails = ({ booking }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const createLink = useMenuLink();
    const { member, groupWindowId, title, provider, start, end } = booking;
    const groupWindow = { id: groupWindowId, title, provider, start, end };

    return (
        <>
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
            {groupWindowId ? (
                <MenuCard
                    items={[
                        createLink('account-group-outline', 'windows.roster', 'Roster', {
                            groupWindow,
                        }),
                    ]}
                />
            ) : null}
        </>
    );
};

export default StaffBookingDetails;
