import { useTranslation } from 'react-i18next';
import DateTimeField from '../forms/DateTimeField';
import StartDateField from '../forms/StartDateField';
import TextField from '../forms/TextField';
import EqualColumns from '../ui/EqualColumns';

/** Correcting the start of a saved membership leaves its end alone. */
const MembershipFields = ({ isNew = false }) => {
    const { t } = useTranslation();

    return (
        <>
            <TextField name="planName" label={t('membership.plan')} autoCapitalize="words" />
            <EqualColumns>
                {isNew ? (
                    <StartDateField
                        name="startDate"
                        endName="endDate"
                        label={t('membership.from')}
                    />
                ) : (
                    <DateTimeField name="startDate" label={t('membership.from')} />
                )}
                <DateTimeField name="endDate" label={t('membership.until')} />
            </EqualColumns>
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
