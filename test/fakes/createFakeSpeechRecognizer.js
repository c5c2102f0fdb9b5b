import {createEmitter} from './createEmitter';
import {createFakePermission} from './createFakePermission';

export const AUDIO_START_DELAY_MS = 50;
export const WORD_INTERVAL_MS = 200;
export const FINAL_RESULT_DELAY_MS = 50;

function createSession({phrase, hints, onAudioStart, onTranscript, onInputLevel}) {
  const words = phrase.split(' ').filter(Boolean);
  let transcript = '';
  let hasAudioStarted = false;
  let timeoutId;
  let resolveResult;

  const session = {
    hints,
    isOpen: true,
    result: new Promise(resolve => {
      resolveResult = resolve;
    }),
    // Works after the session has ended too, which simulates a late native event.
    emitTranscript(text) {
      transcript = text;
      onTranscript(text);
    },
    endSession(errorCode) {
      clearTimeout(timeoutId);
      session.isOpen = false;
      resolveResult({transcript, errorCode});
    },
    // Partial results lag behind speech, so the final result holds the whole phrase.
    stopRecognition() {
      clearTimeout(timeoutId);
      if (hasAudioStarted && phrase) {
        transcript = phrase;
      }
      timeoutId = setTimeout(() => session.endSession(null), FINAL_RESULT_DELAY_MS);
    },
    cancelRecognition: () => session.endSession(null),
  };

  function scheduleWord(wordIndex) {
    timeoutId = setTimeout(() => {
      if (wordIndex === words.length) {
        onInputLevel(0);
        return;
      }
      scheduleWord(wordIndex + 1);
      onInputLevel(Math.min(1, words[wordIndex].length / 7));
      session.emitTranscript(words.slice(0, wordIndex + 1).join(' '));
    }, WORD_INTERVAL_MS);
  }

  timeoutId = setTimeout(() => {
    hasAudioStarted = true;
    scheduleWord(0);
    onAudioStart();
  }, AUDIO_START_DELAY_MS);
  return session;
}

/** Emits `phrase` word by word in each session, or fails at the start with `startErrorCode`. */
export function createFakeSpeechRecognizer() {
  const inputLevelEmitter = createEmitter();
  const microphonePermission = createFakePermission();
  const speechPermission = createFakePermission();

  const recognizer = {
    phrase: '',
    startErrorCode: null,
    sessions: [],
    microphonePermission,
    speechPermission,

    getPermissions: async () => ({
      microphone: microphonePermission.status,
      speech: speechPermission.status,
    }),
    requestPermissions: async () => ({
      microphone: microphonePermission.requestAccess(),
      speech: speechPermission.requestAccess(),
    }),
    subscribeToInputLevel: inputLevelEmitter.addListener,
    startRecognition(options) {
      const {phrase, startErrorCode} = recognizer;
      const session = createSession({
        ...options,
        phrase,
        onInputLevel: inputLevelEmitter.emitEvent,
      });
      recognizer.sessions.push(session);
      if (startErrorCode) {
        session.endSession(startErrorCode);
      }
      return session;
    },
  };
  return recognizer;
}
