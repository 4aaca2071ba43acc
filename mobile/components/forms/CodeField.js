import { useTranslation } from 'react-i18next';
import TextField from './TextField';

const CodeField = () => {
    const { t } = useTranslation();
    return (
        <TextField
            name="code"
            label={t('auth.code')}
            inputMode="numeric"
            autoComplete="one-time-code"
        />
    );
};

export default CodeField;
