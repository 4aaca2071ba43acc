import { changeEmailSchema } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import EmailField from '../components/forms/EmailField';
import FormScreen from '../components/forms/FormScreen';
import PasswordField from '../components/forms/PasswordField';
import AppText from '../components/ui/AppText';
import { useRequestEmailChange } from '../src/hooks/profile';
import { useApiForm } from '../src/hooks/useApiForm';
import { useGym } from '../src/hooks/useGym';

const ChangeEmailScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { user } = useGym();
    const form = useApiForm({
        schema: changeEmailSchema,
        defaultValues: { email: '', currentPassword: '' },
        mutation: useRequestEmailChange(),
        onSuccess: (result, { email }) => navigation.navigate('ConfirmEmail', { email }),
    });

    return (
        <FormScreen form={form} title={t('profile.changeEmail')} submitLabel={t('auth.sendCode')}>
            <AppText color="muted">{t('profile.changeEmailIntro', { email: user.email })}</AppText>
            <EmailField label={t('profile.newEmail')} />
            <PasswordField name="currentPassword" label={t('profile.currentPassword')} />
        </FormScreen>
    );
};

export default ChangeEmailScreen;
