import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import OnboardingProgress from '../../components/profile/OnboardingProgress';
import ProfilePhotoEditor from '../../components/profile/ProfilePhotoEditor';
import AppButton from '../../components/ui/AppButton';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import { useGym } from '../../src/hooks/useGym';

const OnboardingPhotoScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const hasPhoto = Boolean(useGym().user.photoUrl);

    return (
        <Screen title={t('onboarding.photoTitle')}>
            <ScrollContent>
                <OnboardingProgress step={2} />
                <AppText color="muted">{t('onboarding.photoIntro')}</AppText>
                <Card>
                    <ProfilePhotoEditor size={128} />
                </Card>
                <SafeAreaView edges={['bottom']}>
                    <AppButton
                        variant={hasPhoto ? 'primary' : 'tonal'}
                        label={t(hasPhoto ? 'onboarding.continue' : 'onboarding.skip')}
                        onPress={() => navigation.navigate('OnboardingDeclaration', route.params)}
                    />
                </SafeAreaView>
            </ScrollContent>
        </Screen>
    );
};

export default OnboardingPhotoScreen;
