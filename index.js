import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { readApiUrl } from './src/device/apiUrl';
import createDeviceAdapters from './src/device/createDeviceAdapters';

const apiUrl = readApiUrl();
const deviceAdapters = createDeviceAdapters(apiUrl);

const PhoneApp = () => <App deviceAdapters={deviceAdapters} apiUrl={apiUrl} />;

AppRegistry.registerComponent(appName, () => PhoneApp);
