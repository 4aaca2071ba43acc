import { medicalFormSchema } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import DateTimeField from '../../components/forms/DateTimeField';
import FormScreen from '../../components/forms/FormScreen';
import NewerVersionCard from '../../components/forms/NewerVersionCard';
import TextField from '../../components/forms/TextField';
import PhotosField from '../../components/medical/PhotosField';
import RecordContent from '../../components/medical/RecordContent';
import AppText from '../../components/ui/AppText';
import Callout from '../../components/ui/Callout';
import Column from '../../components/ui/Column';
import EqualColumns from '../../components/ui/EqualColumns';
import Meter from '../../components/ui/Meter';
import { mergePhotos, toMedicalFormValues } from '../../src/forms/medicalRecordForm';
import { useSaveMedicalRecord } from '../../src/hooks/medical';
import { usePhotoPicker } from '../../src/hooks/photos';
import { useApiForm } from '../../src/hooks/useApiForm';
import { useCloseScreen } from '../../src/hooks/useCloseScreen';
import { useEditVersion } from '../../src/hooks/useEditVersion';
import { useToday } from '../../src/hooks/useGym';

/** Edits `record`, or adds one for `member`. */
const MedicalRecordFormScreen = ({ route }) => {
    const { t } = useTranslation();
    const today = useToday();
    const { member, record = { note: '', date: today, photoUrls: [] } } = route.params;
    const photoPicker = usePhotoPicker();
    const saveRecord = useSaveMedicalRecord();
    const { version, newerRecord } = useEditVersion(record, saveRecord);
    const form = useApiForm({
        schema: medicalFormSchema,
        defaultValues: toMedicalFormValues(record),
        mutation: { ...saveRecord, isDisabled: saveRecord.isDisabled || photoPicker.isPicking },
        toVariables: (allValues, { photos, ...changedValues }) =>
            record.id
                ? {
                      id: record.id,
                      version,
                      ...changedValues,
                      photos: photos && mergePhotos(photos, record, newerRecord ?? record),
                  }
                : { memberId: member.id, ...allValues },
        onSuccess: useCloseScreen(),
    });

    // An upload can take minutes, and the screen closes after it, so later input would be lost.
    const isLocked = saveRecord.isPending;

    return (
        <FormScreen
            form={form}
            title={t(record.id ? 'medical.editRecord' : 'medical.newRecord')}
            subtitle={member.name}>
            <Callout message={t('medical.memberCanRead', { name: member.name })} />
            <TextField name="note" label={t('medical.note')} multiline editable={!isLocked} />
            <EqualColumns>
                <DateTimeField name="date" label={t('medical.date')} maxDate={today} />
                <TextField
                    name="weightKg"
                    label={t('medical.weightKg')}
                    inputMode="decimal"
                    editable={!isLocked}
                    isOptional
                />
            </EqualColumns>
            <PhotosField photoPicker={photoPicker} isLocked={isLocked} />
            {newerRecord && (
                <NewerVersionCard>
                    <RecordContent content={newerRecord} subtitle={newerRecord.editorName} />
                </NewerVersionCard>
            )}
            {saveRecord.isPending && (
                <Column gap={4}>
                    <AppText variant="bodySmall" color="muted">
                        {t('medical.uploading', {
                            percent: Math.round(saveRecord.uploadRatio * 100),
                        })}
                    </AppText>
                    <Meter ratio={saveRecord.uploadRatio} />
                </Column>
            )}
        </FormScreen>
    );
};

export default MedicalRecordFormScreen;
