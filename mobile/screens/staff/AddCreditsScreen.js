import { createCreditBatchSchema, getTermEndDate } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import DateRangeFields from '../../components/forms/DateRangeFields';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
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
            <DateRangeFields
                start={{ name: 'validFrom', label: t('credits.validFrom') }}
                end={{ name: 'validUntil', label: t('credits.validUntil') }}
            />
        </FormScreen>
    );
};

export default AddCreditsScreen;
