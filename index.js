// React Native's own URL misreads hosts, and the app validates the portal's address with it.
import 'react-native-url-polyfill/auto';
import {AppRegistry} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {name as appName} from './app.json';
import App from './src/App';
import {createDeviceServices} from './src/services/device/createDeviceServices';

const services = createDeviceServices();
const Root = () => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <App services={services} />
  </SafeAreaProvider>
);

AppRegistry.registerComponent(appName, () => Root);
