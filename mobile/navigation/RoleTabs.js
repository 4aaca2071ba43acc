import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/ui/Icon';
import { TAB_BAR_HEIGHT } from '../src/theme';
import ScreenStack from './ScreenStack';

const Tab = createBottomTabNavigator();

const createIconRenderer =
    icon =>
    ({ color }) => <Icon name={icon} size={24} color={color} />;

/**
 * Every tab is a stack of all the role's screens, so any screen opens with the tab bar in view.
 * @param {{tabs: {screen: string, icon: string}[], screens: Record<string, Function>}} props
 */
const RoleTabs = ({ tabs, screens }) => {
    const { t } = useTranslation();
    const { colors, fonts } = useTheme();
    const insets = useSafeAreaInsets();

    return (
        <Tab.Navigator
            screenOptions={{
                headerShown: false,
                tabBarInactiveTintColor: colors.muted,
                tabBarLabelPosition: 'below-icon',
                tabBarLabelStyle: fonts.labelSmall,
                tabBarAllowFontScaling: false,
                tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
            }}>
            {tabs.map(({ screen, icon }) => (
                <Tab.Screen
                    key={screen}
                    name={`${screen}Tab`}
                    options={{ title: t(`tabs.${screen}`), tabBarIcon: createIconRenderer(icon) }}>
                    {() => <ScreenStack screens={screens} initialScreen={screen} />}
                </Tab.Screen>
            ))}
        </Tab.Navigator>
    );
};

export default RoleTabs;
