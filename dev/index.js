import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import App from '../App';
import { name as appName } from '../app.json';
import standInAdapters from './standIns';

// A phone detaches inactive screens by default.
enableScreens();

const rootTag = document.getElementById('root');

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  rootTag,
  initialProps: {
    deviceAdapters: standInAdapters,
    apiUrl: rootTag.dataset.apiUrl,
  },
});
