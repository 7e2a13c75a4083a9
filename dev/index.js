import { AppRegistry } from 'react-native';
import App from '../App';
import { name as appName } from '../app.json';
import standInAdapters from './standIns';

const rootTag = document.getElementById('root');

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  rootTag,
  initialProps: {
    deviceAdapters: standInAdapters,
    apiUrl: rootTag.dataset.apiUrl,
  },
});
