import { useTranslation } from 'react-i18next';
import DateTimeField from '../forms/DateTimeField';
import FieldRow from '../forms/FieldRow';
import TextField from '../forms/TextField';

const MembershipFields = () => {
    const { t } = useTranslation();

    return (
        <>
            <TextField name="planName" label={t('membership.plan')} autoCapitalize="words" />
            <FieldRow>
                <DateTimeField name="startDate" label={t('membership.from')} />
                <DateTimeField name="endDate" label={t('membership.until')} />
            </FieldRow>
            <TextField
                name="notes"
                label={t('membership.notes')}
                hint={t('membership.notesHint')}
                isOptional
                multiline
            />
        </>
    );
};

export default MembershipFields;
