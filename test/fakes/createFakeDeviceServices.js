import {createEmitter} from './createEmitter';
import {createFakeQrScanner} from './createFakeQrScanner';
import {createFakeSpeechRecognizer} from './createFakeSpeechRecognizer';
import {createFakeKeyValueStorage, createFakeTokenStorage} from './fakeStorage';

function createObservable(initialValue) {
  const {addListener, emitEvent} = createEmitter();
  let value = initialValue;
  return {
    addListener,
    getValue: () => value,
    setValue(newValue) {
      value = newValue;
      emitEvent(newValue);
    },
  };
}

function createFakeQuickStart() {
  const {addListener, emitEvent} = createEmitter();
  let isRequestPending = false;
  return {
    runShortcut() {
      isRequestPending = true;
      emitEvent();
    },
    subscribeToRequests: addListener,
    async consumePendingRequest() {
      const wasRequestPending = isRequestPending;
      isRequestPending = false;
      return wasRequestPending;
    },
  };
}

/**
 * A fake of each device service, with extra members that drive it or record its calls.
 * `storageEntries` and `keychain` hold the data that survives a relaunch.
 */
export function createFakeDeviceServices({storageEntries, keychain} = {}) {
  const connectionState = createObservable(true);
  const activeState = createObservable(true);
  const screenReaderState = createObservable(false);
  const settingsOpenCount = createObservable(0);
  const announcements = [];
  const playedFeedback = [];

  return {
    speechRecognizer: createFakeSpeechRecognizer(),
    quickStart: createFakeQuickStart(),
    qrScanner: createFakeQrScanner(),
    tokenStorage: createFakeTokenStorage(keychain),
    keyValueStorage: createFakeKeyValueStorage(storageEntries),
    networkMonitor: {
      setConnected: connectionState.setValue,
      isConnected: async () => connectionState.getValue(),
      subscribeToConnection: connectionState.addListener,
    },
    appLifecycle: {
      setActive: activeState.setValue,
      isActive: activeState.getValue,
      subscribeToActiveState: activeState.addListener,
    },
    screenReader: {
      announcements,
      setEnabled: screenReaderState.setValue,
      isEnabled: async () => screenReaderState.getValue(),
      subscribeToEnabledState: screenReaderState.addListener,
      announceText: text => announcements.push(text),
    },
    systemSettings: {
      getOpenCount: settingsOpenCount.getValue,
      subscribeToOpenCount: settingsOpenCount.addListener,
      openAppSettings: () => settingsOpenCount.setValue(settingsOpenCount.getValue() + 1),
    },
    haptics: {playedFeedback, playFeedback: name => playedFeedback.push(name)},
  };
}

/** The services of a new process, which shares only a copy of the stored data with `services`. */
export function createRelaunchedServices({keyValueStorage, tokenStorage}) {
  return createFakeDeviceServices({
    storageEntries: {...keyValueStorage.entries},
    keychain: {...tokenStorage.keychain},
  });
}
