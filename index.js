import {AppRegistry} from 'react-native';

import {createNativeServices} from 'services/native';

import {App} from './App';
import {name as appName} from './app.json';

const services = createNativeServices();

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
