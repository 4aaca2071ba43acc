import { isBatchExpired } from '@kettlebook/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../src/hooks/useGym';
import { formatDate, formatDateRange } from '../../src/utils/formatting';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import ItemSummary from '../ui/ItemSummary';
import Meter from '../ui/Meter';
import Pill from '../ui/Pill';

const BatchCard = ({ batch }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const isExpired = isBatchExpired(batch, today);
    const { remaining, total } = batch;

    return (
        <Card onPress={() => navigation.navigate('BatchHistory', { batch })}>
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
                hasChevron
            />
            <Meter ratio={remaining / total} tone={isExpired ? 'fieldBorder' : 'primary'} />
        </Card>
    );
};

/** @param {{period: {validFrom: string, validUntil: string, batches: object[]}}} props */
const CreditPeriod = ({ period }) => (
    <Column gap={8}>
        <AppText variant="labelMedium" color="muted" role="heading" aria-level={2}>
            {formatDateRange(period.validFrom, period.validUntil)}
        </AppText>
        {period.batches.map(batch => (
            <BatchCard key={batch.id} batch={batch} />
        ))}
    </Column>
);

export default CreditPeriod;
