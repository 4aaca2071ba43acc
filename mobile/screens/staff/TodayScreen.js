import { isGeneralStaff } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import AgendaCard from '../../components/staff/AgendaCard';
import NeedsActionCard from '../../components/today/NeedsActionCard';
import SetupChecklist from '../../components/today/SetupChecklist';
import TodaySummary from '../../components/today/TodaySummary';
import WeekSummary from '../../components/today/WeekSummary';
import QueryContent from '../../components/ui/QueryContent';
import QueryList from '../../components/ui/QueryList';
import Screen from '../../components/ui/Screen';
import SectionTitle from '../../components/ui/SectionTitle';
import { useBookings } from '../../src/hooks/bookings';
import { useDashboard } from '../../src/hooks/dashboard';
import { useAgenda } from '../../src/hooks/useAgenda';
import { useGym, useToday } from '../../src/hooks/useGym';

const TodayScreen = () => {
    const { t } = useTranslation();
    const { user } = useGym();
    const today = useToday();
    const dashboardQuery = useDashboard(today);
    const agendaQuery = useAgenda(useBookings({ date: today, type: 'trainer' }), today);

    const header = (
        <>
            {isGeneralStaff(user) && <SetupChecklist />}
            <QueryContent query={dashboardQuery} skeletonRowCount={3}>
                {dashboard => (
                    <>
                        <TodaySummary dashboard={dashboard} />
                        {dashboard.needsActionCount > 0 && (
                            <NeedsActionCard count={dashboard.needsActionCount} />
                        )}
                        <WeekSummary dashboard={dashboard} />
                    </>
                )}
            </QueryContent>
            <SectionTitle title={t('today.agenda')} />
        </>
    );

    return (
        <Screen title={t('tabs.Today')}>
            <QueryList
                query={agendaQuery}
                items={agendaQuery.data?.filter(session => session.status !== 'cancelled')}
                renderItem={session => <AgendaCard session={session} />}
                header={header}
                empty={{
                    icon: 'weather-sunny',
                    title: t('today.noSessions'),
                    message: t('today.noSessionsHint'),
                }}
            />
        </Screen>
    );
};

export default TodayScreen;
