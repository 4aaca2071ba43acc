import { AppRegistry } from 'react-native';
import App from '../../App';
import { name as appName } from '../../app.json';
import { deviceServices } from '../../src/services/device';
import { createNotifeePushService } from './notifeePushService';

// The backend of `npm run dev`. Android reaches it after `adb reverse tcp:3000 tcp:3000`.
const LOCAL_API_URL = 'http://127.0.0.1:3000';

/** @type {import('../../src/services').Services} */
const phoneServices = {
    ...deviceServices,
    apiUrl: deviceServices.apiUrl || LOCAL_API_URL,
    pushService: createNotifeePushService(),
};

const Root = () => <App services={phoneServices} />;

AppRegistry.registerComponent(appName, () => Root);
