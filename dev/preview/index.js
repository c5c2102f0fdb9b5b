// The entry point of the preview: the real app with stand-ins for the device.
import {AppRegistry} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {name as appName} from '../../app.json';
import App from '../../src/App';
import {createPortalClient} from '../../src/services/portal/createPortalClient';
import {createFakeDeviceServices} from '../../test/fakes/createFakeDeviceServices';
import {suppressClicksAfterDrags} from './suppressClicksAfterDrags';

// The phone's storage lasts as long as the browser tab, so a reload acts as a relaunch.
const storedData = JSON.parse(sessionStorage.getItem('phone')) ?? {
  storageEntries: {},
  keychain: {},
};
window.addEventListener('pagehide', () =>
  sessionStorage.setItem('phone', JSON.stringify(storedData)),
);

const services = {
  ...createFakeDeviceServices(storedData),
  portalClient: createPortalClient(),
  allowedHttpOrigins: [window.location.origin],
};

// The control panel, in the parent page, configures the stand-ins and chooses the device.
const {insets} = window.parent.connectPhone(services);

const Root = () => (
  <SafeAreaInsetsContext value={insets}>
    <App services={services} />
  </SafeAreaInsetsContext>
);

suppressClicksAfterDrags();
AppRegistry.registerComponent(appName, () => Root);
AppRegistry.runApplication(appName, {rootTag: document.getElementById('root')});
