import { changePasswordSchema } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import FormScreen from '../components/forms/FormScreen';
import PasswordField from '../components/forms/PasswordField';
import AppText from '../components/ui/AppText';
import { useChangePassword } from '../src/hooks/profile';
import { useApiForm } from '../src/hooks/useApiForm';
import { useCloseScreen } from '../src/hooks/useCloseScreen';

const ChangePasswordScreen = () => {
    const { t } = useTranslation();
    const form = useApiForm({
        schema: changePasswordSchema,
        defaultValues: { currentPassword: '', password: '' },
        mutation: useChangePassword(),
        onSuccess: useCloseScreen(),
    });

    return (
        <FormScreen form={form} title={t('profile.changePassword')}>
            <AppText color="muted">{t('profile.changePasswordIntro')}</AppText>
            <PasswordField name="currentPassword" label={t('profile.currentPassword')} />
            <PasswordField isNew />
        </FormScreen>
    );
};

export default ChangePasswordScreen;
