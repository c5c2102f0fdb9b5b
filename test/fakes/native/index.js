/* global jest */

// Replaces the native side of every device service. Import this module before the code under test,
// because libraries look up their native modules at import time.
import {AccessibilityInfo, AppState, NativeModules} from 'react-native';
import {createFakeAccessibilityInfo} from './createFakeAccessibilityInfo';
import {createFakeAppState} from './createFakeAppState';
import {createFakeAsyncStorageModule} from './createFakeAsyncStorageModule';
import {createFakeHapticsModule} from './createFakeHapticsModule';
import {createFakeKeychainModule} from './createFakeKeychainModule';
import {createFakeNetInfoModule} from './createFakeNetInfoModule';
import {createFakeQuickStartModule} from './createFakeQuickStartModule';
import {createFakeSpeechModule} from './createFakeSpeechModule';
import {createFakeVisionCamera} from './createFakeVisionCamera';

// Each fake has `api`, which the code under test calls; its other members are for the test.
export const nativeFakes = {
  accessibilityInfo: createFakeAccessibilityInfo(),
  appState: createFakeAppState(),
  asyncStorage: createFakeAsyncStorageModule(),
  camera: createFakeVisionCamera(),
  haptics: createFakeHapticsModule(),
  keychain: createFakeKeychainModule(),
  netInfo: createFakeNetInfoModule(),
  quickStart: createFakeQuickStartModule(),
  speech: createFakeSpeechModule(),
};

Object.assign(NativeModules, {
  QuickStartModule: nativeFakes.quickStart.api,
  RNAsyncStorage: nativeFakes.asyncStorage.api,
  RNCNetInfo: nativeFakes.netInfo.api,
  RNHapticFeedback: nativeFakes.haptics.api,
  RNKeychainManager: nativeFakes.keychain.api,
  SpeechRecognizerModule: nativeFakes.speech.api,
});
Object.assign(AccessibilityInfo, nativeFakes.accessibilityInfo.api);
Object.assign(AppState, nativeFakes.appState.api);
jest.doMock('react-native-vision-camera', () => nativeFakes.camera.api);

// Restores the initial state and drops all subscribers, so create the services after this call.
export function resetNativeFakes() {
  Object.values(nativeFakes).forEach(fake => fake.resetState());
}

resetNativeFakes();
