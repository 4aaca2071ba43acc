import { useTranslation } from 'react-i18next';
import ChoiceField from '../../components/forms/ChoiceField';
import DateTimeField from '../../components/forms/DateTimeField';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import {
    ADJUSTMENT_DIRECTIONS,
    createAdjustmentFormSchema,
    toAdjustmentVariables,
} from '../../src/forms/creditAdjustmentForm';
import { createTranslatedOptions } from '../../src/forms/translatedOptions';
import { useAdjustCreditBatch } from '../../src/hooks/credits';
import { useApiForm } from '../../src/hooks/useApiForm';
import { useCloseScreen } from '../../src/hooks/useCloseScreen';

const AdjustBatchScreen = ({ route }) => {
    const { t } = useTranslation();
    const { id, remaining, total, validUntil } = route.params.batch;
    const form = useApiForm({
        schema: createAdjustmentFormSchema({ remaining }),
        defaultValues: { id, direction: 'add', delta: '', validUntil, reason: '' },
        mutation: useAdjustCreditBatch(),
        toVariables: toAdjustmentVariables,
        onSuccess: useCloseScreen(),
    });

    return (
        <FormScreen
            form={form}
            title={t('credits.adjust')}
            subtitle={t('credits.remaining', { remaining, total })}>
            <ChoiceField
                name="direction"
                label={t('credits.change')}
                options={createTranslatedOptions(ADJUSTMENT_DIRECTIONS, 'credits.direction', t)}
            />
            <TextField name="delta" label={t('credits.total')} inputMode="numeric" isOptional />
            <DateTimeField name="validUntil" label={t('credits.validUntil')} />
            <TextField name="reason" label={t('common.reason')} hint={t('credits.reasonHint')} />
        </FormScreen>
    );
};

export default AdjustBatchScreen;
