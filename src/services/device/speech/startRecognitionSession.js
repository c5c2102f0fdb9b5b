import {SPEECH_ERROR} from '../../speechError';
import {createTranscriptAccumulator} from './createTranscriptAccumulator';

// Users release the button while they are still saying the last word.
const TRAILING_CAPTURE_MS = 300;
// iOS does not always deliver a final result after the audio ends.
const FINAL_RESULT_TIMEOUT_MS = 1000;
const FIRST_BUFFER_TIMEOUT_MS = 2000;

// The microphone can be busy for about two seconds after Siri, a cold launch or a route change.
const RETRY_WINDOW_MS = 2500;
const RETRY_DELAY_MS = 200;
const RETRYABLE_ERRORS = [
  SPEECH_ERROR.interrupted,
  SPEECH_ERROR.microphoneUnavailable,
  SPEECH_ERROR.recognitionFailed,
];

// Runs one dictation: starts native tasks until one works, and resolves `result` exactly once.
export function startRecognitionSession(client, {hints, onAmplitude, onAudioStart, onTranscript}) {
  const retryDeadline = Date.now() + RETRY_WINDOW_MS;
  const accumulator = createTranscriptAccumulator();
  let status = 'starting'; // 'starting' | 'capturing' | 'stopping' | 'finished'
  let transcript = '';
  let hasAudioStarted = false;
  let retriedErrorCode = null;
  let timeoutId;
  let resolveResult;
  const result = new Promise(resolve => {
    resolveResult = resolve;
  });

  function replaceTimeout(callback, delayMs) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(callback, delayMs);
  }

  function startTask() {
    replaceTimeout(() => handleEnd(SPEECH_ERROR.microphoneUnavailable), FIRST_BUFFER_TIMEOUT_MS);
    client.startTask(hints, {onAudio: handleAudio, onText: handleText, onEnd: handleEnd});
  }

  function handleAudio(amplitude) {
    if (status === 'starting') {
      status = 'capturing';
      clearTimeout(timeoutId);
    }
    onAmplitude(amplitude);
    if (!hasAudioStarted) {
      hasAudioStarted = true;
      onAudioStart();
    }
  }

  function handleText(recognitionResult) {
    const nextTranscript = accumulator.addResult(recognitionResult);
    if (nextTranscript !== transcript) {
      transcript = nextTranscript;
      onTranscript(transcript);
    }
  }

  function canRetryAfter(errorCode) {
    if (errorCode === SPEECH_ERROR.onDeviceUnavailable) {
      // The first read of supportsOnDeviceRecognition in a process can be a false negative.
      return retriedErrorCode === null;
    }
    return RETRYABLE_ERRORS.includes(errorCode) && Date.now() < retryDeadline;
  }

  function handleEnd(errorCode) {
    if (status === 'stopping') {
      finishSession(errorCode);
    } else if (transcript !== '') {
      // A restart would drop the words spoken in between without the user noticing.
      finishSession(SPEECH_ERROR.interrupted);
    } else if (canRetryAfter(errorCode)) {
      status = 'starting';
      retriedErrorCode = errorCode;
      replaceTimeout(startTask, RETRY_DELAY_MS);
    } else {
      finishSession(errorCode);
    }
  }

  function endAudio() {
    replaceTimeout(() => finishSession(null), FINAL_RESULT_TIMEOUT_MS);
    client.endAudio();
  }

  function finishSession(errorCode) {
    if (status === 'finished') {
      return;
    }
    status = 'finished';
    clearTimeout(timeoutId);
    client.releaseResources();
    resolveResult({transcript, errorCode});
    onAmplitude(0);
  }

  function stopRecognition() {
    if (status === 'starting') {
      finishSession(retriedErrorCode);
    } else if (status === 'capturing') {
      status = 'stopping';
      replaceTimeout(endAudio, TRAILING_CAPTURE_MS);
    }
  }

  startTask();

  return {
    result,
    stopRecognition,
    cancelRecognition: () => finishSession(null),
    interruptRecognition: () => finishSession(transcript === '' ? null : SPEECH_ERROR.interrupted),
  };
}
