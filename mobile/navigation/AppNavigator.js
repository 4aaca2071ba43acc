import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import GymProvider from '../components/app/GymProvider';
import QueryProvider from '../components/app/QueryProvider';
import { useRestoredAuth } from '../src/hooks/auth';
import { useConnectivity } from '../src/hooks/useConnectivity';
import { useUserChangeEffects } from '../src/hooks/useUserChangeEffects';
import { startClock } from '../src/store/clockStore';
import { useThemedStyles } from '../src/theme';
import NavigationFrame from './NavigationFrame';
import RoleNavigator from './RoleNavigator';
import ScreenStack from './ScreenStack';
import { SIGNED_OUT_SCREENS } from './sharedRoutes';

const AppNavigator = () => {
    const styles = useThemedStyles(createStyles);
    const { isRestoring, userId, role } = useRestoredAuth();
    useUserChangeEffects({ isRestoring, userId });
    useConnectivity();
    useEffect(startClock, []);

    if (isRestoring) {
        return <View style={styles.root} />;
    }
    return (
        <View style={styles.root}>
            <QueryProvider key={`${userId}:${role}`} userId={userId} role={role}>
                {userId ? (
                    <GymProvider>
                        <NavigationFrame isSignedIn>
                            <RoleNavigator />
                        </NavigationFrame>
                    </GymProvider>
                ) : (
                    <NavigationFrame>
                        <ScreenStack screens={SIGNED_OUT_SCREENS} />
                    </NavigationFrame>
                )}
            </QueryProvider>
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({ root: { backgroundColor: colors.page, flex: 1 } });

export default AppNavigator;
