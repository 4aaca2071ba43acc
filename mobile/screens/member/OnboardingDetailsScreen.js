import { memberDetailsSchema } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import FormScrollView from '../../components/forms/FormScrollView';
import OnboardingProgress from '../../components/profile/OnboardingProgress';
import PersonalFields from '../../components/profile/PersonalFields';
import AppButton from '../../components/ui/AppButton';
import AppText from '../../components/ui/AppText';
import Screen from '../../components/ui/Screen';
import { toPersonalValues } from '../../src/forms/personalForm';
import { useSignOut } from '../../src/hooks/auth';
import { useSchemaForm } from '../../src/hooks/useApiForm';
import { useGym } from '../../src/hooks/useGym';

const OnboardingDetailsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { user, settings } = useGym();
    const signOut = useSignOut();
    const form = useSchemaForm({
        schema: memberDetailsSchema,
        defaultValues: toPersonalValues(user),
    });
    const openNextStep = form.handleSubmit(details =>
        navigation.navigate('OnboardingPhoto', { details }),
    );

    return (
        <Screen title={t('onboarding.detailsTitle')}>
            <FormScrollView form={form}>
                <OnboardingProgress step={1} />
                <AppText color="muted">
                    {t('onboarding.detailsIntro', { gymName: settings.name })}
                </AppText>
                <PersonalFields />
                <AppButton label={t('onboarding.continue')} onPress={openNextStep} />
                <AppButton variant="text" label={t('auth.signOut')} onPress={signOut} />
            </FormScrollView>
        </Screen>
    );
};

export default OnboardingDetailsScreen;
