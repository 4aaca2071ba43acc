import { useTranslation } from 'react-i18next';
import TextField from '../forms/TextField';

const CancellationReasonField = () => {
    const { t } = useTranslation();
    return (
        <TextField
            name="reason"
            label={t('common.reason')}
            hint={t('bookings.reasonHint')}
            multiline
        />
    );
};

export default CancellationReasonField;
