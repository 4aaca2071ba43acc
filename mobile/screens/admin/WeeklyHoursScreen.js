import { availabilitySchema } from '@kettlebook/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import WeeklyHoursFields from '../../components/admin/WeeklyHoursFields';
import FormScreen from '../../components/forms/FormScreen';
import Card from '../../components/ui/Card';
import ItemSummary from '../../components/ui/ItemSummary';
import QueryContent from '../../components/ui/QueryContent';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import { WEEKDAYS_FROM_MONDAY, describeShifts, toRuleValues } from '../../src/forms/weeklyHours';
import { useAvailability, useSaveAvailability } from '../../src/hooks/providers';
import { useApiForm } from '../../src/hooks/useApiForm';
import { useCloseScreen } from '../../src/hooks/useCloseScreen';
import { displayToast } from '../../src/store/feedbackStore';
import { formatWeekday } from '../../src/utils/formatting';

const WeeklyHoursForm = ({ provider, rules }) => {
    const { t } = useTranslation();
    const form = useApiForm({
        schema: availabilitySchema,
        defaultValues: { id: provider.id, rules: rules.map(toRuleValues) },
        mutation: useSaveAvailability(),
        onSuccess: useCloseScreen(),
        // The form cannot scroll to a collapsed day, or to an overlap, which belongs to no field.
        onInvalid: () => displayToast(t('hours.invalid')),
    });

    return (
        <FormScreen form={form} title={t('hours.title')} subtitle={provider.name}>
            <WeeklyHoursFields />
        </FormScreen>
    );
};

const ReadOnlyHours = ({ rules }) => {
    const { t } = useTranslation();

    return WEEKDAYS_FROM_MONDAY.map(weekday => (
        <Card key={weekday}>
            <ItemSummary
                title={formatWeekday(weekday)}
                subtitle={describeShifts(
                    rules.filter(rule => rule.weekday === weekday),
                    t,
                )}
            />
        </Card>
    ));
};

const WeeklyHoursScreen = ({ route }) => {
    const { t } = useTranslation();
    const { provider } = route.params;
    const rulesQuery = useAvailability(provider.id);
    // Saving replaces every rule, so the form starts only from rules fetched since the screen opened.
    const [fetchedRules, setFetchedRules] = useState(null);
    if (!fetchedRules && rulesQuery.isFetchedAfterMount && rulesQuery.isSuccess) {
        setFetchedRules(rulesQuery.data);
    }

    if (fetchedRules) {
        return <WeeklyHoursForm provider={provider} rules={fetchedRules} />;
    }
    return (
        <Screen title={t('hours.title')} subtitle={provider.name}>
            <ScrollContent>
                <QueryContent query={rulesQuery}>
                    {rules => <ReadOnlyHours rules={rules} />}
                </QueryContent>
            </ScrollContent>
        </Screen>
    );
};

export default WeeklyHoursScreen;
