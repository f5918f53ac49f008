import {AppRegistry} from 'react-native';

import App from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './app/services/native/createNativeServices';

// Created outside React: a notification tap can arrive before any screen exists.
const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
