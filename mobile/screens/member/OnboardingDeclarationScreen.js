import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import CheckRow from '../../components/forms/CheckRow';
import OnboardingProgress from '../../components/profile/OnboardingProgress';
import AppButton from '../../components/ui/AppButton';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import { useCompleteOnboarding } from '../../src/hooks/profile';
import { useGym } from '../../src/hooks/useGym';

const OnboardingDeclarationScreen = ({ route }) => {
    const { t } = useTranslation();
    const declarationText = useGym().settings.healthDeclaration;
    // The text rather than a flag, so that a changed declaration has to be accepted again.
    const [acceptedText, setAcceptedText] = useState(null);
    const declarationAccepted = acceptedText === declarationText;
    const completeOnboarding = useCompleteOnboarding();

    return (
        <Screen title={t('onboarding.declarationTitle')}>
            <ScrollContent>
                <OnboardingProgress step={3} />
                <Card>
                    <AppText variant="bodyLarge">{declarationText}</AppText>
                </Card>
                <CheckRow
                    label={t('onboarding.accept')}
                    isChecked={declarationAccepted}
                    onChange={isChecked => setAcceptedText(isChecked ? declarationText : null)}
                />
                <SafeAreaView edges={['bottom']}>
                    <AppButton
                        label={t('onboarding.finish')}
                        mutation={completeOnboarding}
                        disabled={!declarationAccepted}
                        onPress={() =>
                            completeOnboarding.submit({
                                ...route.params.details,
                                declarationAccepted,
                                declarationText,
                            })
                        }
                    />
                </SafeAreaView>
            </ScrollContent>
        </Screen>
    );
};

export default OnboardingDeclarationScreen;
