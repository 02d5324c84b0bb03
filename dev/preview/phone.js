// The preview's entry point: hands the browser stand-ins to App.
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import App from '../../src/App';
import { createBrowserDevice } from '../fakes/browser/createBrowserDevice';
import { API_PATH } from './proxyPaths.mjs';
import { startStatusBar } from './statusBar';

const device = createBrowserDevice(`${window.location.origin}${API_PATH}`);
// The host page's controls and the end-to-end tests drive the phone through this object.
window.device = device;
startStatusBar(document.getElementById('status-bar'), device);

AppRegistry.registerComponent(appName, () => App);
device.loadFiles().then(() =>
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: { services: device.services },
  }),
);
