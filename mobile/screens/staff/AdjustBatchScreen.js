import { adjustCreditBatchSchema } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import DateTimeField from '../../components/forms/DateTimeField';
import FormScreen from '../../components/forms/FormScreen';
import StepperField from '../../components/forms/StepperField';
import TextField from '../../components/forms/TextField';
import { useAdjustCreditBatch } from '../../src/hooks/credits';
import { useApiForm } from '../../src/hooks/useApiForm';
import { useCloseScreen } from '../../src/hooks/useCloseScreen';

const AdjustBatchScreen = ({ route }) => {
    const { t } = useTranslation();
    const { id, remaining, total, validUntil } = route.params.batch;
    const form = useApiForm({
        schema: adjustCreditBatchSchema,
        defaultValues: { id, delta: 0, validUntil, reason: '' },
        mutation: useAdjustCreditBatch(),
        toVariables: (allValues, changedValues) => ({ id, ...changedValues }),
        onSuccess: useCloseScreen(),
    });

    return (
        <FormScreen
            form={form}
            title={t('credits.adjust')}
            subtitle={t('credits.remaining', { remaining, total })}>
            <StepperField name="delta" label={t('credits.delta')} minValue={-remaining} />
            <DateTimeField name="validUntil" label={t('credits.validUntil')} />
            <TextField name="reason" label={t('common.reason')} hint={t('credits.reasonHint')} />
        </FormScreen>
    );
};

export default AdjustBatchScreen;
