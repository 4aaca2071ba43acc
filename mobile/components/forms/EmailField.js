import { useTranslation } from 'react-i18next';
import TextField from './TextField';

const EmailField = props => {
    const { t } = useTranslation();
    return (
        <TextField
            name="email"
            label={t('auth.email')}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            {...props}
        />
    );
};

export default EmailField;
