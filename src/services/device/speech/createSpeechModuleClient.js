import {NativeEventEmitter, NativeModules} from 'react-native';

// Calls the Swift module, and routes its events to the handlers of the current task.
export function createSpeechModuleClient() {
  const {SpeechRecognizerModule} = NativeModules;
  const emitter = new NativeEventEmitter(SpeechRecognizerModule);
  let currentTaskId = 0;
  let currentHandlers = null;

  // Events of a replaced task can still be queued when the next task starts.
  function getHandlers(taskId) {
    return taskId === currentTaskId ? currentHandlers : null;
  }

  emitter.addListener('speechAudioCaptured', ({taskId, amplitude}) => {
    getHandlers(taskId)?.onAudio(amplitude);
  });
  emitter.addListener('speechTextRecognized', ({taskId, text, isSegmentEnd}) => {
    getHandlers(taskId)?.onText({text, isSegmentEnd});
  });
  emitter.addListener('speechTaskEnded', ({taskId, errorCode}) => {
    getHandlers(taskId)?.onEnd(errorCode);
  });

  return {
    getPermissions: () => SpeechRecognizerModule.getPermissions(),
    requestPermissions: () => SpeechRecognizerModule.requestPermissions(),
    endAudio: () => SpeechRecognizerModule.endAudio(),

    startTask(hints, handlers) {
      currentTaskId += 1;
      currentHandlers = handlers;
      SpeechRecognizerModule.startTask(currentTaskId, hints);
    },

    releaseResources() {
      currentHandlers = null;
      SpeechRecognizerModule.releaseResources();
    },
  };
}
