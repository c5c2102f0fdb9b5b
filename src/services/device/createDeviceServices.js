import {createPortalClient} from '../portal/createPortalClient';
import {createAppLifecycle} from './createAppLifecycle';
import {createHaptics} from './createHaptics';
import {createKeyValueStorage} from './createKeyValueStorage';
import {createNetworkMonitor} from './createNetworkMonitor';
import {createQrScanner} from './createQrScanner';
import {createQuickStart} from './createQuickStart';
import {createScreenReader} from './createScreenReader';
import {createSystemSettings} from './createSystemSettings';
import {createTokenStorage} from './createTokenStorage';
import {createSpeechRecognizer} from './speech/createSpeechRecognizer';

// Builds the services that the app uses on an iPhone.
export function createDeviceServices() {
  return {
    allowedHttpOrigins: [],
    appLifecycle: createAppLifecycle(),
    haptics: createHaptics(),
    keyValueStorage: createKeyValueStorage(),
    networkMonitor: createNetworkMonitor(),
    portalClient: createPortalClient(),
    qrScanner: createQrScanner(),
    quickStart: createQuickStart(),
    screenReader: createScreenReader(),
    speechRecognizer: createSpeechRecognizer(),
    systemSettings: createSystemSettings(),
    tokenStorage: createTokenStorage(),
  };
}
