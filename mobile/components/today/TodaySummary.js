import { isGeneralStaff } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { useGym } from '../../src/hooks/useGym';
import { formatLongDate } from '../../src/utils/formatting';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import Figure from '../ui/Figure';
import HeroCard from '../ui/HeroCard';
import Row from '../ui/Row';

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
            <Row align="flex-start">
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
            </Row>
        </HeroCard>
    );
};

export default TodaySummary;
