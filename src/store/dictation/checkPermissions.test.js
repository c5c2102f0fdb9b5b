import {createFakeSpeechRecognizer} from '../../../test/fakes/createFakeSpeechRecognizer';
import {checkPermissions} from './checkPermissions';

const GRANTED = {status: 'granted'};
const DENIED = {status: 'denied'};
const ALLOWED_AT_PROMPT = {status: 'undetermined', promptAnswer: 'granted'};
const DENIED_AT_PROMPT = {status: 'undetermined', promptAnswer: 'denied'};

test.each([
  [GRANTED, GRANTED, null],
  [DENIED, GRANTED, 'microphoneDenied'],
  [GRANTED, DENIED, 'speechDenied'],
  [ALLOWED_AT_PROMPT, ALLOWED_AT_PROMPT, 'permissionsGranted'],
  [DENIED_AT_PROMPT, ALLOWED_AT_PROMPT, 'microphoneDenied'],
  [ALLOWED_AT_PROMPT, DENIED_AT_PROMPT, 'speechDenied'],
])('microphone %j and speech %j give %s', async (microphone, speech, expectedReason) => {
  const speechRecognizer = createFakeSpeechRecognizer();
  Object.assign(speechRecognizer.microphonePermission, microphone);
  Object.assign(speechRecognizer.speechPermission, speech);

  expect(await checkPermissions(speechRecognizer)).toBe(expectedReason);
});
