import { useNavigation } from '@react-navigation/native';
import { formatDateRange } from '../../src/utils/formatting';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import CreditBatchCard from './CreditBatchCard';

/** @param {{period: {validFrom: string, validUntil: string, batches: object[]}}} props */
const CreditPeriod = ({ period }) => {
    const navigation = useNavigation();

    return (
        <Column gap={8}>
            <AppText variant="labelMedium" color="muted" role="heading" aria-level={2}>
                {formatDateRange(period.validFrom, period.validUntil)}
            </AppText>
            {period.batches.map(batch => (
                <CreditBatchCard
                    key={batch.id}
                    batch={batch}
                    onPress={() => navigation.navigate('BatchHistory', { batch })}
                />
            ))}
        </Column>
    );
};

export default CreditPeriod;
