import { isBatchExpired } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../src/hooks/useGym';
import { formatDate } from '../../src/utils/formatting';
import Card from '../ui/Card';
import ItemSummary from '../ui/ItemSummary';
import Meter from '../ui/Meter';
import Pill from '../ui/Pill';

const CreditBatchCard = ({ batch, onPress }) => {
    const { t } = useTranslation();
    const today = useToday();
    const isExpired = isBatchExpired(batch, today);
    const { remaining, total } = batch;

    return (
        <Card onPress={onPress}>
            <ItemSummary
                title={t('credits.remaining', { remaining, total })}
                subtitle={t(isExpired ? 'credits.expiredOn' : 'credits.expires', {
                    date: formatDate(batch.validUntil),
                })}
                isMuted={isExpired}
                trailing={
                    <>
                        {isExpired && <Pill label={t('credits.expired')} />}
                        {batch.validFrom > today && (
                            <Pill tone="info" label={t('credits.notStarted')} />
                        )}
                    </>
                }
                hasChevron={Boolean(onPress)}
            />
            <Meter ratio={remaining / total} tone={isExpired ? 'fieldBorder' : 'primary'} />
        </Card>
    );
};

export default CreditBatchCard;
