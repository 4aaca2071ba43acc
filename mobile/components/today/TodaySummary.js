import { isGeneralStaff } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { useGym } from '../../src/hooks/useGym';
import { formatLongDate } from '../../src/utils/formatting';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import EqualColumns from '../ui/EqualColumns';
import Figure, { MIN_FIGURE_WIDTH } from '../ui/Figure';
import HeroCard from '../ui/HeroCard';

const TodaySummary = ({ dashboard }) => {
    const { t } = useTranslation();
    const { user } = useGym();
    const { date, sessionCount, clientCount } = dashboard;

    return (
        <HeroCard>
            <Column gap={0}>
                <AppText variant="headlineSmall" color="onHero">
                    {formatLongDate(date)}
                </AppText>
                <AppText color="onHeroMuted">
                    {t(isGeneralStaff(user) ? 'today.wholeGym' : 'today.ownSchedule')}
                </AppText>
            </Column>
            <EqualColumns minColumnWidth={MIN_FIGURE_WIDTH}>
                <Figure
                    value={sessionCount}
                    label={t('today.sessions', { count: sessionCount })}
                    color="onHero"
                    labelColor="onHeroMuted"
                />
                <Figure
                    value={clientCount}
                    label={t('today.clients', { count: clientCount })}
                    color="onHero"
                    labelColor="onHeroMuted"
                />
            </EqualColumns>
        </HeroCard>
    );
};

export default TodaySummary;
