import { useTranslation } from 'react-i18next';
import DateRangeFields from '../forms/DateRangeFields';
import TextField from '../forms/TextField';

/** Correcting the start of a saved membership leaves its end alone. */
const MembershipFields = ({ isNew = false }) => {
    const { t } = useTranslation();

    return (
        <>
            <TextField name="planName" label={t('membership.plan')} autoCapitalize="words" />
            <DateRangeFields
                start={{ name: 'startDate', label: t('membership.from') }}
                end={{ name: 'endDate', label: t('membership.until') }}
                isEndFixed={!isNew}
            />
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
