import { confirmEmailSchema } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import CodeField from '../components/forms/CodeField';
import FormScreen from '../components/forms/FormScreen';
import AppText from '../components/ui/AppText';
import { useConfirmEmailChange } from '../src/hooks/profile';
import { useApiForm } from '../src/hooks/useApiForm';

const ConfirmEmailScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const form = useApiForm({
        schema: confirmEmailSchema,
        defaultValues: { code: '' },
        mutation: useConfirmEmailChange(),
        onSuccess: () => navigation.popToTop(),
    });

    return (
        <FormScreen
            form={form}
            title={t('profile.confirmEmail')}
            submitLabel={t('profile.confirmEmail')}>
            <AppText color="muted">
                {t('profile.confirmEmailIntro', { email: route.params.email })}
            </AppText>
            <CodeField />
        </FormScreen>
    );
};

export default ConfirmEmailScreen;
