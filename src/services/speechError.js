// The codes with which a recognition session can end. The Swift module reports the same strings.
export const SPEECH_ERROR = {
  interrupted: 'interrupted',
  microphoneUnavailable: 'microphoneUnavailable',
  onDeviceUnavailable: 'onDeviceUnavailable',
  permissionDenied: 'permissionDenied',
  recognitionFailed: 'recognitionFailed',
};
