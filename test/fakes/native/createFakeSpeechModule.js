import {createFakeEventEmitter} from './createFakeEventEmitter';

// SpeechRecognizerModule.swift. It emits nothing until the test tells it to.
export function createFakeSpeechModule() {
  const emitter = createFakeEventEmitter([
    'speechAudioCaptured',
    'speechTextRecognized',
    'speechTaskEnded',
  ]);

  function sendTaskEvent(eventName, body) {
    emitter.sendEvent(eventName, {taskId: fake.startedTasks.at(-1).taskId, ...body});
  }

  const fake = {
    api: {
      ...emitter.api,
      getPermissions: async () => fake.permissions,
      async requestPermissions() {
        fake.permissions = fake.permissionsAfterRequest;
        return fake.permissions;
      },
      startTask(taskId, hints) {
        fake.startedTasks.push({taskId, hints});
        fake.isAudioSessionActive = true;
        fake.isMicrophoneOpen = true;
      },
      endAudio() {
        fake.isMicrophoneOpen = false;
      },
      releaseResources() {
        fake.isAudioSessionActive = false;
        fake.isMicrophoneOpen = false;
      },
    },

    // `eventFields` overrides fields of the event, such as `taskId`.
    emitAudio(eventFields) {
      sendTaskEvent('speechAudioCaptured', {amplitude: 0.1, ...eventFields});
    },

    emitText(text, eventFields) {
      sendTaskEvent('speechTextRecognized', {text, isSegmentEnd: false, ...eventFields});
    },

    emitEnd(errorCode = null, eventFields) {
      sendTaskEvent('speechTaskEnded', {errorCode, ...eventFields});
    },

    resetState() {
      emitter.removeAllListeners();
      fake.permissions = {microphone: 'granted', speech: 'granted'};
      fake.permissionsAfterRequest = {microphone: 'granted', speech: 'granted'};
      fake.startedTasks = [];
      fake.isAudioSessionActive = false;
      fake.isMicrophoneOpen = false;
    },
  };
  return fake;
}
