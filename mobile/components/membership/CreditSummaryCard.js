import { summarizeCredits } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../src/hooks/useGym';
import { formatDate, formatShortDate } from '../../src/utils/formatting';
import Callout from '../ui/Callout';
import Card from '../ui/Card';
import IconBadge from '../ui/IconBadge';
import ItemSummary from '../ui/ItemSummary';

const CreditSummaryCard = ({ batches, onPress }) => {
    const { t } = useTranslation();
    const { usableCount, nextExpiry, nextExpiryCount, isExpiringSoon } = summarizeCredits(
        batches,
        useToday(),
    );

    return (
        <Card onPress={onPress}>
            <ItemSummary
                leading={<IconBadge icon="ticket-confirmation-outline" />}
                title={t('credits.count', { count: usableCount })}
                subtitle={
                    nextExpiry
                        ? t('credits.nextExpiry', { date: formatDate(nextExpiry) })
                        : t('credits.askReception')
                }
                hasChevron
            />
            {isExpiringSoon && (
                <Callout
                    tone="warning"
                    message={t('credits.expiringSoon', {
                        count: nextExpiryCount,
                        date: formatShortDate(nextExpiry),
                    })}
                />
            )}
        </Card>
    );
};

export default CreditSummaryCard;
