import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBookings } from '../../src/hooks/bookings';
import { useProviders } from '../../src/hooks/providers';
import Card from '../ui/Card';
import ItemSummary from '../ui/ItemSummary';
import UserAvatar from '../ui/UserAvatar';

/** A shortcut to the slots of the member's latest one-to-one provider who is still active. */
const BookAgainCard = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { data: bookings = [] } = useBookings({ scope: 'all' });
    const { data: providers = [] } = useProviders();

    const provider = bookings
        .filter(booking => booking.type === 'trainer' && booking.status !== 'cancelled')
        .map(booking => providers.find(({ id }) => id === booking.providerId))
        .find(Boolean);
    if (!provider) {
        return null;
    }
    return (
        <Card onPress={() => navigation.navigate('ChooseTime', { provider })}>
            <ItemSummary
                leading={<UserAvatar user={provider} />}
                title={t('home.bookAgain')}
                subtitle={t('home.withProvider', { name: provider.name })}
                hasChevron
            />
        </Card>
    );
};

export default BookAgainCard;
