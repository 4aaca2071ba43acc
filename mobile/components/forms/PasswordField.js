import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native-paper';
import TextField from './TextField';

const PasswordField = ({ isNew = false, ...props }) => {
    const { t } = useTranslation();
    const [isVisible, setIsVisible] = useState(false);

    return (
        <TextField
            name="password"
            label={t(isNew ? 'auth.newPassword' : 'auth.password')}
            hint={isNew ? t('auth.passwordHint') : undefined}
            autoCapitalize="none"
            autoComplete={isNew ? 'new-password' : 'current-password'}
            autoCorrect={false}
            secureTextEntry={!isVisible}
            right={
                <TextInput.Icon
                    icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
                    accessibilityLabel={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
                    onPress={() => setIsVisible(!isVisible)}
                />
            }
            {...props}
        />
    );
};

export default PasswordField;
