import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { deviceServices } from './src/services/device';

const Root = () => <App services={deviceServices} />;

AppRegistry.registerComponent(appName, () => Root);
