export const DRAFT_STATUS = {
  idle: 'idle',
  startingRecognition: 'startingRecognition',
  listening: 'listening',
  resolving: 'resolving',
  selectingRecipient: 'selectingRecipient',
  notFound: 'notFound',
  emptyBody: 'emptyBody',
  countdown: 'countdown',
  paused: 'paused',
  editing: 'editing',
};

// Why listening ended.
export const STOP_REASON = {
  user: 'user',
  silence: 'silence',
  interrupted: 'interrupted',
  timeLimit: 'timeLimit',
};

// Why a draft waits for the user instead of counting down.
export const PAUSE_REASON = {
  appInactive: 'appInactive',
  interrupted: 'interrupted',
  noCommand: 'noCommand',
  restored: 'restored',
  screenReader: 'screenReader',
  timeLimit: 'timeLimit',
  unconfirmed: 'unconfirmed',
  user: 'user',
};

// Why listening produced no draft. A SPEECH_ERROR value is such a reason too.
export const ABORT_REASON = {
  holdTooShort: 'holdTooShort',
  microphoneDenied: 'microphoneDenied',
  nothingHeard: 'nothingHeard',
  permissionsGranted: 'permissionsGranted',
  speechDenied: 'speechDenied',
};
