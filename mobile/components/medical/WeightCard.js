import { useTranslation } from 'react-i18next';
import { formatDate, formatSignedNumber } from '../../src/utils/formatting';
import { createWeightSeries } from '../../src/utils/weightSeries';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import IconBadge from '../ui/IconBadge';
import ItemSummary from '../ui/ItemSummary';
import WeightChart from './WeightChart';

const describeChange = ({ points, changeKg, firstDate }, t) => {
    const date = formatDate(firstDate);
    if (changeKg !== 0) {
        return t('weight.change', { change: formatSignedNumber(changeKg), date });
    }
    return t(points.length === 1 ? 'weight.recordedOn' : 'weight.noChange', { date });
};

const WeightCard = ({ weights }) => {
    const { t } = useTranslation();

    if (weights.length === 0) {
        return (
            <Card>
                <ItemSummary
                    leading={<IconBadge icon="scale-bathroom" />}
                    title={t('weight.title')}
                    subtitle={t('weight.empty')}
                />
            </Card>
        );
    }
    const series = createWeightSeries(weights);
    return (
        <Card>
            <ItemSummary
                title={t('weight.title')}
                subtitle={describeChange(series, t)}
                trailing={
                    <AppText variant="headlineSmall" color="primary">
                        {t('weight.value', { weightKg: series.latestKg })}
                    </AppText>
                }
            />
            <WeightChart series={series} />
        </Card>
    );
};

export default WeightCard;
