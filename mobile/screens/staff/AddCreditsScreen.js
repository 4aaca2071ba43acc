import { createCreditBatchSchema, getTermEndDate } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import DateTimeField from '../../components/forms/DateTimeField';
import FormScreen from '../../components/forms/FormScreen';
import StartDateField from '../../components/forms/StartDateField';
import TextField from '../../components/forms/TextField';
import EqualColumns from '../../components/ui/EqualColumns';
import { useCreateCreditBatch } from '../../src/hooks/credits';
import { useApiForm } from '../../src/hooks/useApiForm';
import { useCloseScreen } from '../../src/hooks/useCloseScreen';
import { useToday } from '../../src/hooks/useGym';

const DEFAULT_VALIDITY_MONTHS = 3;

const AddCreditsScreen = ({ route }) => {
    const { t } = useTranslation();
    const { member } = route.params;
    const today = useToday();
    const form = useApiForm({
        schema: createCreditBatchSchema,
        defaultValues: {
            memberId: member.id,
            total: '',
            validFrom: today,
            validUntil: getTermEndDate(today, DEFAULT_VALIDITY_MONTHS),
        },
        mutation: useCreateCreditBatch(),
        onSuccess: useCloseScreen(),
    });

    return (
        <FormScreen form={form} title={t('credits.add')} subtitle={member.name}>
            <TextField name="total" label={t('credits.total')} inputMode="numeric" />
            <EqualColumns>
                <StartDateField
                    name="validFrom"
                    endName="validUntil"
                    label={t('credits.validFrom')}
                />
                <DateTimeField name="validUntil" label={t('credits.validUntil')} />
            </EqualColumns>
        </FormScreen>
    );
};

export default AddCreditsScreen;
