import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import App from '../../App';
import BrowserDateTimePicker from './BrowserDateTimePicker';
import { browserPushService } from './browserPushService';
import { downloadFileSaver } from './downloadFileSaver';
import { fileInputPhotoPicker } from './fileInputPhotoPicker';
import { localStorageCredentialStore } from './localStorageCredentialStore';

/** @type {import('../../src/services').Services} */
const browserServices = {
    apiUrl: `${window.location.origin}/api`,
    credentialStore: localStorageCredentialStore,
    photoPicker: fileInputPhotoPicker,
    DateTimePicker: BrowserDateTimePicker,
    fileSaver: downloadFileSaver,
    crashReporter: { setUserId: () => {}, recordError: error => console.error(error) },
    pushService: browserPushService,
};

const Root = () => <App services={browserServices} />;

// Detaches covered screens, which is the default only on a phone.
enableScreens();

AppRegistry.registerComponent('Kettlebook', () => Root);
AppRegistry.runApplication('Kettlebook', { rootTag: document.getElementById('root') });
