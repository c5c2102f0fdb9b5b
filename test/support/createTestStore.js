import {launchApp} from '../../src/store/app/launchApp';
import {subscribeToDevice} from '../../src/store/app/subscribeToDevice';
import {createAppStore} from '../../src/store/createAppStore';
import {releaseHold, startListening} from '../../src/store/dictation/dictationThunks';
import {selectDraft} from '../../src/store/draft/draftSelectors';
import {sendDraft} from '../../src/store/draft/draftThunks';
import {selectAllMessages} from '../../src/store/messages/messageSelectors';
import {handleScannedCode} from '../../src/store/pairing/pairingThunks';
import {createFakeDeviceServices} from '../fakes/createFakeDeviceServices';
import {FINAL_RESULT_DELAY_MS} from '../fakes/createFakeSpeechRecognizer';

export const PHRASE = 'Скажи Ивану Петрову, что встреча в три';
export const HOLD_DURATION_MS = 500;

function waitRealTime(durationMs) {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/**
 * Launches the real store on fake device services. `serviceOverrides` must have `portalClient`.
 * Under fake timers, `advanceTime(durationMs)` must advance them.
 */
export async function createTestStore({advanceTime = waitRealTime, ...serviceOverrides}) {
  const services = {...createFakeDeviceServices(), allowedHttpOrigins: [], ...serviceOverrides};
  const {dispatch, getState, subscribe} = createAppStore(services);
  dispatch(subscribeToDevice());
  await dispatch(launchApp());

  const getMessages = () => selectAllMessages(getState());

  /** Starts listening and lets the recogniser emit the first words of `phrase`. */
  async function startSpeaking(phrase, {isHandsFree = false} = {}) {
    services.speechRecognizer.phrase = phrase;
    dispatch(startListening({isHandsFree}));
    await advanceTime(HOLD_DURATION_MS);
  }

  /** Holds the button, says `phrase` and releases. */
  async function dictatePhrase(phrase) {
    await startSpeaking(phrase);
    dispatch(releaseHold());
    await advanceTime(FINAL_RESULT_DELAY_MS);
  }

  /** Dictates `phrase`, presses Send now, and resolves to the message with its delivery result. */
  async function sendPhrase(phrase) {
    await dictatePhrase(phrase);
    await dispatch(sendDraft());
    return getMessages()[0];
  }

  return {
    services,
    dispatch,
    getState,
    subscribe,
    getDraft: () => selectDraft(getState()),
    getMessages,
    scanCode: qrText => dispatch(handleScannedCode(qrText)),
    startSpeaking,
    dictatePhrase,
    sendPhrase,
  };
}
