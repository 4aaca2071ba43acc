import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSignOut } from '../../src/hooks/auth';
import { useProfile } from '../../src/hooks/profile';
import { useSettings } from '../../src/hooks/settings';
import { GymContext } from '../../src/hooks/useGym';
import { useIsOffline } from '../../src/store/connectionStore';
import { createGymTimeFormatter } from '../../src/utils/formatting';
import AppButton from '../ui/AppButton';
import OfflineBanner from '../ui/OfflineBanner';
import QueryContent from '../ui/QueryContent';
import ScrollContent from '../ui/ScrollContent';
import DialogHost from './DialogHost';

/** Renders its children once the profile and the gym's settings are known. */
const GymProvider = ({ children }) => {
    const { t } = useTranslation();
    const signOut = useSignOut();
    const isOffline = useIsOffline();
    const profileQuery = useProfile();
    const settingsQuery = useSettings();
    const user = profileQuery.data;
    const settings = settingsQuery.data;

    const gym = useMemo(
        () =>
            user &&
            settings && { user, settings, gymTime: createGymTimeFormatter(settings.timezone) },
        [user, settings],
    );
    if (gym) {
        return <GymContext value={gym}>{children}</GymContext>;
    }

    const missingQuery = user ? settingsQuery : profileQuery;
    return (
        <SafeAreaView style={styles.screen}>
            <OfflineBanner />
            <ScrollContent>
                <QueryContent query={missingQuery} />
                {(isOffline || missingQuery.isError) && (
                    <AppButton variant="text" label={t('auth.signOut')} onPress={signOut} />
                )}
            </ScrollContent>
            <DialogHost />
        </SafeAreaView>
    );
};

const styles = StyleSheet.create({ screen: { flex: 1 } });

export default GymProvider;
