import { retractMedicalRecordSchema } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import Callout from '../../components/ui/Callout';
import { useRetractMedicalRecord } from '../../src/hooks/medical';
import { useApiForm } from '../../src/hooks/useApiForm';
import { useCloseScreen } from '../../src/hooks/useCloseScreen';
import { formatDate, joinDetails } from '../../src/utils/formatting';

const RetractRecordScreen = ({ route }) => {
    const { t } = useTranslation();
    const { record, member } = route.params;
    const form = useApiForm({
        schema: retractMedicalRecordSchema,
        defaultValues: { id: record.id, reason: '' },
        mutation: useRetractMedicalRecord(),
        onSuccess: useCloseScreen(),
    });

    return (
        <FormScreen
            form={form}
            title={t('medical.retractRecord')}
            subtitle={joinDetails(member.name, formatDate(record.date))}
            submitLabel={t('medical.retractRecord')}
            isDestructive>
            <Callout tone="warning" message={t('medical.retractHint')} />
            <TextField
                name="reason"
                label={t('common.reason')}
                hint={t('medical.retractReasonHint')}
                multiline
            />
        </FormScreen>
    );
};

export default RetractRecordScreen;
