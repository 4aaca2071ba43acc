import { availabilitySchema } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import WeeklyHoursFields from '../../components/admin/WeeklyHoursFields';
import FormScreen from '../../components/forms/FormScreen';
import QueryContent from '../../components/ui/QueryContent';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Skeleton from '../../components/ui/Skeleton';
import { toRuleValues } from '../../src/forms/weeklyHours';
import { useAvailability, useSaveAvailability } from '../../src/hooks/providers';
import { useApiForm } from '../../src/hooks/useApiForm';
import { useCloseScreen } from '../../src/hooks/useCloseScreen';

const WeeklyHoursForm = ({ provider, rules }) => {
    const { t } = useTranslation();
    const form = useApiForm({
        schema: availabilitySchema,
        defaultValues: { id: provider.id, rules: rules.map(toRuleValues) },
        mutation: useSaveAvailability(),
        onSuccess: useCloseScreen(),
    });

    return (
        <FormScreen form={form} title={t('hours.title')} subtitle={provider.name}>
            <WeeklyHoursFields />
        </FormScreen>
    );
};

const WeeklyHoursScreen = ({ route }) => {
    const { t } = useTranslation();
    const { provider } = route.params;
    const rulesQuery = useAvailability(provider.id);
    // The form copies the rules once, so it waits for a refetch of cached ones that may be stale.
    const isFirstFetchPending = rulesQuery.isFetching && !rulesQuery.isFetchedAfterMount;

    if (rulesQuery.data && !isFirstFetchPending) {
        return <WeeklyHoursForm provider={provider} rules={rulesQuery.data} />;
    }
    return (
        <Screen title={t('hours.title')} subtitle={provider.name}>
            <ScrollContent>
                <QueryContent query={rulesQuery}>{() => <Skeleton />}</QueryContent>
            </ScrollContent>
        </Screen>
    );
};

export default WeeklyHoursScreen;
