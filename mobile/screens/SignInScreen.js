import { signInSchema } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import EmailField from '../components/forms/EmailField';
import FormScrollView from '../components/forms/FormScrollView';
import PasswordField from '../components/forms/PasswordField';
import SubmitButton from '../components/forms/SubmitButton';
import AppButton from '../components/ui/AppButton';
import AppText from '../components/ui/AppText';
import Column from '../components/ui/Column';
import KettlebellMark from '../components/ui/KettlebellMark';
import OfflineBanner from '../components/ui/OfflineBanner';
import { useSignIn } from '../src/hooks/auth';
import { useApiForm } from '../src/hooks/useApiForm';
import { useThemedStyles } from '../src/theme';

const SignInScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const styles = useThemedStyles(createStyles);
    const form = useApiForm({
        schema: signInSchema,
        defaultValues: { email: '', password: '' },
        mutation: useSignIn(),
    });

    const openCodeRequest = purpose =>
        navigation.navigate('RequestCode', { purpose, email: form.getValues('email') });

    return (
        <SafeAreaView edges={['top']} style={styles.screen}>
            <OfflineBanner />
            <FormScrollView form={form}>
                <Column gap={4} align="center" style={styles.brand}>
                    <View style={styles.mark}>
                        <KettlebellMark size={48} color={colors.onHero} />
                    </View>
                    <AppText variant="headlineMedium" role="heading">
                        {t('common.appName')}
                    </AppText>
                    <AppText color="muted" align="center">
                        {t('auth.tagline')}
                    </AppText>
                </Column>
                <EmailField enterKeyHint="next" onSubmitEditing={() => form.setFocus('password')} />
                <PasswordField enterKeyHint="done" onSubmitEditing={() => form.submit()} />
                <SubmitButton form={form} label={t('auth.signIn')} />
                <Column gap={0}>
                    <AppButton
                        variant="text"
                        label={t('auth.forgot.title')}
                        onPress={() => openCodeRequest('forgot')}
                    />
                    <AppButton
                        variant="text"
                        label={t('auth.firstTime.title')}
                        onPress={() => openCodeRequest('firstTime')}
                    />
                </Column>
            </FormScrollView>
        </SafeAreaView>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        screen: { flex: 1 },
        brand: { marginBottom: 16, marginTop: 48 },
        mark: {
            backgroundColor: colors.heroStart,
            borderRadius: 24,
            marginBottom: 12,
            padding: 16,
        },
    });

export default SignInScreen;
