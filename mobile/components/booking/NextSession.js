import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../ui/Card';
import IconBadge from '../ui/IconBadge';
import ItemSummary from '../ui/ItemSummary';
import BookingCard from './BookingCard';

const NextSession = ({ booking }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return booking ? (
        <BookingCard booking={booking} />
    ) : (
        <Card onPress={() => navigation.navigate('BookTab')}>
            <ItemSummary
                leading={<IconBadge icon="calendar-plus-outline" />}
                title={t('home.noSession')}
                subtitle={t('home.noSessionHint')}
                hasChevron
            />
        </Card>
    );
};

export default NextSession;
