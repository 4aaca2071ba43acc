import { isGeneralStaff, isProvider } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import ProviderField from '../../components/admin/ProviderField';
import DateTimeField from '../../components/forms/DateTimeField';
import FormScreen from '../../components/forms/FormScreen';
import StartDateField from '../../components/forms/StartDateField';
import EqualColumns from '../../components/ui/EqualColumns';
import { timeOffFormSchema, toTimeOffVariables } from '../../src/forms/timeOffForm';
import { useCreateTimeOff } from '../../src/hooks/timeOff';
import { useApiForm } from '../../src/hooks/useApiForm';
import { useCloseScreen } from '../../src/hooks/useCloseScreen';
import { useGym, useToday } from '../../src/hooks/useGym';

const TimeOffFormScreen = () => {
    const { t } = useTranslation();
    const { user, settings } = useGym();
    const today = useToday();
    const form = useApiForm({
        schema: timeOffFormSchema,
        defaultValues: {
            providerId: isProvider(user) ? user.id : '',
            startDate: today,
            startTime: '00:00',
            endDate: today,
            endTime: '24:00',
        },
        mutation: useCreateTimeOff(),
        toVariables: values => toTimeOffVariables(values, settings.timezone),
        onSuccess: useCloseScreen(),
    });

    return (
        <FormScreen form={form} title={t('timeOff.add')}>
            {isGeneralStaff(user) && (
                <ProviderField label={t('timeOff.who')} nullLabel={t('timeOff.gymClosed')} />
            )}
            <EqualColumns>
                <StartDateField name="startDate" endName="endDate" label={t('common.firstDay')} />
                <DateTimeField name="startTime" mode="time" label={t('common.from')} />
            </EqualColumns>
            <EqualColumns>
                <DateTimeField name="endDate" label={t('common.lastDay')} />
                <DateTimeField name="endTime" mode="time" isEndTime label={t('common.to')} />
            </EqualColumns>
        </FormScreen>
    );
};

export default TimeOffFormScreen;
