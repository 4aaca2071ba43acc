import { forgotPasswordSchema } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import EmailField from '../components/forms/EmailField';
import FormScreen from '../components/forms/FormScreen';
import AppText from '../components/ui/AppText';
import { useRequestResetCode } from '../src/hooks/auth';
import { useApiForm } from '../src/hooks/useApiForm';

const RequestCodeScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { purpose, email } = route.params;
    const form = useApiForm({
        schema: forgotPasswordSchema,
        defaultValues: { email },
        mutation: useRequestResetCode(),
        onSuccess: (result, values) => navigation.navigate('SetPassword', values),
    });

    return (
        <FormScreen form={form} title={t(`auth.${purpose}.title`)} submitLabel={t('auth.sendCode')}>
            <AppText color="muted">{t(`auth.${purpose}.intro`)}</AppText>
            <EmailField />
        </FormScreen>
    );
};

export default RequestCodeScreen;
