// Must be the first import: other modules read the polyfilled globals when they load.
import './device/native/polyfills';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { registerHeadlessTask } from './device/native/background-fetch';
import { createNativeServices } from './device/native/create-native-services';
import { runHeadlessSync } from './services/sync/background-sync';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerHeadlessTask(signal => runHeadlessSync(services, signal));
