import { resetPasswordSchema } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import CodeField from '../components/forms/CodeField';
import FormScreen from '../components/forms/FormScreen';
import PasswordField from '../components/forms/PasswordField';
import AppButton from '../components/ui/AppButton';
import AppText from '../components/ui/AppText';
import { useRequestResetCode, useSetPasswordWithCode, useSignIn } from '../src/hooks/auth';
import { useApiForm } from '../src/hooks/useApiForm';

const SetPasswordScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { email } = route.params;
    const requestCode = useRequestResetCode();
    const signIn = useSignIn();
    const form = useApiForm({
        schema: resetPasswordSchema,
        defaultValues: { email, code: '', password: '' },
        mutation: useSetPasswordWithCode(),
        // The code is now used, so a failed sign-in continues on the Sign in screen.
        onSuccess: (result, values) =>
            signIn.submit(values, { onError: () => navigation.popToTop() }),
    });

    return (
        <FormScreen
            form={signIn.isPending ? { ...form, mutation: signIn } : form}
            title={t('auth.setPassword')}
            submitLabel={t('auth.setPassword')}
            footer={
                <AppButton
                    variant="text"
                    label={t('auth.resendCode')}
                    mutation={requestCode}
                    onPress={() => requestCode.submit({ email })}
                />
            }>
            <AppText color="muted">{t('auth.setPasswordIntro', { email })}</AppText>
            <CodeField />
            <PasswordField isNew />
        </FormScreen>
    );
};

export default SetPasswordScreen;
