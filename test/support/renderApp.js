import './setUpRendering';
import {render} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import App from '../../src/App';
import {
  createFakeDeviceServices,
  createRelaunchedServices,
} from '../fakes/createFakeDeviceServices';
import {FINAL_RESULT_DELAY_MS, WORD_INTERVAL_MS} from '../fakes/createFakeSpeechRecognizer';
import {createTestPortals, PORTAL_URL} from './createTestPortals';
import {HOLD_DURATION_MS} from './createTestStore';
import {dropPendingTimers} from './fakeClock';
import {
  advanceTime,
  applyDeviceEvent,
  fireTalkButtonEvent,
  pressButton,
  toggleSwitch,
  waitForTransition,
} from './userActions';

export {PHRASE} from './createTestStore';
export const COUNTDOWN_DURATION_MS = 3000;

const WINDOW_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, bottom: 34, left: 0, right: 0},
};

/** Renders the whole app on fake device services and in-memory portals. */
export async function renderApp({
  deviceServices = createFakeDeviceServices(),
  portals = createTestPortals(),
} = {}) {
  const services = {...deviceServices, portalClient: portals.portalClient, allowedHttpOrigins: []};
  const {unmount} = await render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await advanceTime(0);

  async function holdAndSpeak(phrase) {
    services.speechRecognizer.phrase = phrase;
    await fireTalkButtonEvent('responderGrant');
    await advanceTime(HOLD_DURATION_MS + phrase.split(' ').length * WORD_INTERVAL_MS);
  }

  async function releaseButton() {
    await fireTalkButtonEvent('responderRelease');
    await advanceTime(FINAL_RESULT_DELAY_MS);
  }

  async function dictatePhrase(phrase) {
    await holdAndSpeak(phrase);
    await releaseButton();
  }

  const scanCode = qrText => applyDeviceEvent(() => services.qrScanner.showCode(qrText));

  return {
    ...portals,
    services,
    holdAndSpeak,
    releaseButton,
    dictatePhrase,
    scanCode,
    scanPairingCode: () => scanCode(portals.portal.createQrText(PORTAL_URL)),

    /** Dictates `phrase` and lets the countdown run out. */
    async sendPhrase(phrase) {
      await dictatePhrase(phrase);
      await advanceTime(COUNTDOWN_DURATION_MS);
      await waitForTransition();
    },

    /** Kills the app and launches it again. `prepareServices` runs before the launch. */
    async relaunchApp(prepareServices) {
      await unmount();
      dropPendingTimers();
      const relaunchedServices = createRelaunchedServices(services);
      prepareServices?.(relaunchedServices);
      return renderApp({deviceServices: relaunchedServices, portals});
    },
  };
}

export async function renderDemoApp() {
  const app = await renderApp();
  await toggleSwitch('Демо без портала');
  return app;
}

export async function renderPairedApp(options) {
  const app = await renderApp(options);
  await pressButton('Сканировать QR-код');
  await app.scanPairingCode();
  return app;
}
