import { createStackNavigator } from '@react-navigation/stack';

const Stack = createStackNavigator();

// Each screen draws its own HeaderBar.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** @param {{screens: Record<string, Function>, initialScreen?: string}} props Components by route name. */
const ScreenStack = ({ screens, initialScreen }) => (
    <Stack.Navigator initialRouteName={initialScreen} screenOptions={SCREEN_OPTIONS}>
        {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
        ))}
    </Stack.Navigator>
);

export default ScreenStack;
