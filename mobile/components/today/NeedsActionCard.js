import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatBadgeCount } from '../../src/utils/formatting';
import Card from '../ui/Card';
import ItemSummary from '../ui/ItemSummary';
import Pill from '../ui/Pill';

const NeedsActionCard = ({ count }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <Card onPress={() => navigation.navigate('NeedsAction')}>
            <ItemSummary
                title={t('today.needsAction')}
                subtitle={t('today.needsActionHint')}
                trailing={<Pill tone="warning" label={formatBadgeCount(count)} />}
                hasChevron
            />
        </Card>
    );
};

export default NeedsActionCard;
