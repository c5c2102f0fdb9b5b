import {MAX_HINT_COUNT} from '../../speechLimits';
import {createSpeechModuleClient} from './createSpeechModuleClient';
import {startRecognitionSession} from './startRecognitionSession';

const MIN_LEVEL_DECIBELS = -45;
const MAX_LEVEL_DECIBELS = -15;

function getInputLevel(amplitude) {
  const decibels = 20 * Math.log10(amplitude);
  const level = (decibels - MIN_LEVEL_DECIBELS) / (MAX_LEVEL_DECIBELS - MIN_LEVEL_DECIBELS);
  return Math.min(1, Math.max(0, level));
}

// Recognizes Russian speech on the device, one session at a time.
export function createSpeechRecognizer() {
  const client = createSpeechModuleClient();
  const levelListeners = new Set();
  let latestSession = null;

  function publishInputLevel(amplitude) {
    const level = getInputLevel(amplitude);
    levelListeners.forEach(listener => listener(level));
  }

  return {
    getPermissions: client.getPermissions,
    requestPermissions: client.requestPermissions,

    startRecognition({hints, onAudioStart, onTranscript}) {
      latestSession?.interruptRecognition();
      latestSession = startRecognitionSession(client, {
        hints: hints.slice(0, MAX_HINT_COUNT),
        onAmplitude: publishInputLevel,
        onAudioStart,
        onTranscript,
      });
      const {result, stopRecognition, cancelRecognition} = latestSession;
      return {result, stopRecognition, cancelRecognition};
    },

    subscribeToInputLevel(listener) {
      levelListeners.add(listener);
      return () => {
        levelListeners.delete(listener);
      };
    },
  };
}
