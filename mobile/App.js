import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './components/app/ErrorBoundary';
import Icon from './components/ui/Icon';
import AppNavigator from './navigation/AppNavigator';
import './src/i18n';
import { ServicesContext } from './src/services';
import { getTheme } from './src/theme';

const PAPER_SETTINGS = { icon: props => <Icon {...props} /> };

/** @param {{services: import('./src/services').Services}} props */
const App = ({ services }) => {
    const theme = getTheme(useColorScheme());

    return (
        <ServicesContext value={services}>
            <GestureHandlerRootView>
                <SafeAreaProvider>
                    <KeyboardProvider>
                        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
                            <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
                            <ErrorBoundary onError={services.crashReporter.recordError}>
                                <AppNavigator />
                            </ErrorBoundary>
                        </PaperProvider>
                    </KeyboardProvider>
                </SafeAreaProvider>
            </GestureHandlerRootView>
        </ServicesContext>
    );
};

export default App;
