import {createQrText} from './portalControls.js';

const DEVICES = {
  '375x667': {width: 375, height: 667, top: 20, bottom: 0},
  '390x844': {width: 390, height: 844, top: 47, bottom: 34},
  '440x956': {width: 440, height: 956, top: 62, bottom: 34},
};
const PERMISSION_OPTIONS = {
  Granted: {status: 'granted'},
  Denied: {status: 'denied'},
  'Ask, then allow': {status: 'undetermined', promptAnswer: 'granted'},
  'Ask, then deny': {status: 'undetermined', promptAnswer: 'denied'},
};
const QR_FRAME_DELAYS_MS = [0, 30, 60, 90];

const panel = document.getElementById('panel');
const phoneFrame = document.getElementById('phone');
const fields = panel.elements;

function applyPermission(permission, field) {
  Object.assign(permission, PERMISSION_OPTIONS[field.value]);
}

// Maps the name of a form field to a function that applies it to the stand-ins.
function createFieldHandlers(services) {
  const {appLifecycle, networkMonitor, qrScanner, screenReader, speechRecognizer} = services;
  return {
    phrase: ({value}) => Object.assign(speechRecognizer, {phrase: value.trim()}),
    speechError: ({value}) => Object.assign(speechRecognizer, {startErrorCode: value || null}),
    microphonePermission: field => applyPermission(speechRecognizer.microphonePermission, field),
    speechPermission: field => applyPermission(speechRecognizer.speechPermission, field),
    cameraPermission: field => applyPermission(qrScanner.cameraPermission, field),
    offline: ({checked}) => networkMonitor.setConnected(!checked),
    background: ({checked}) => appLifecycle.setActive(!checked),
    screenReader: ({checked}) => screenReader.setEnabled(checked),
    appearance: ({value}) => phoneFrame.style.setProperty('color-scheme', value),
  };
}

function applyField(field) {
  if (window.phoneServices) {
    createFieldHandlers(window.phoneServices)[field.name]?.(field);
  }
}

// The preview's entry point calls this before it renders the app.
function connectPhone(services) {
  window.phoneServices = services;
  [...fields].forEach(applyField);
  services.systemSettings.subscribeToOpenCount(() => {
    fields.systemEvent.value = 'The app opened the iPhone’s Settings. Change the access above.';
  });
  const {top, bottom} = DEVICES[fields.device.value];
  return {insets: {top, bottom, left: 0, right: 0}};
}

function launchPhone() {
  const {width, height, top, bottom} = DEVICES[fields.device.value];
  phoneFrame.parentElement.style.setProperty('--inset-top', `${top}px`);
  phoneFrame.parentElement.style.setProperty('--inset-bottom', `${bottom}px`);
  Object.assign(phoneFrame, {width, height, src: '/phone.html'});
}

async function showQrCode(codeName) {
  const qrText = await createQrText(codeName);
  QR_FRAME_DELAYS_MS.forEach(delayMs =>
    setTimeout(() => window.phoneServices.qrScanner.showCode(qrText), delayMs),
  );
}

function handleClick({target: {id, dataset}}) {
  if ('phrase' in dataset) {
    fields.phrase.value = dataset.phrase;
    applyField(fields.phrase);
  } else if ('qr' in dataset) {
    showQrCode(dataset.qr);
  } else if (id === 'quick-start') {
    window.phoneServices.quickStart.runShortcut();
  } else if (id === 'relaunch') {
    launchPhone();
  }
}

export function connectPhoneControls() {
  for (const select of panel.querySelectorAll('[data-permission]')) {
    select.append(...Object.keys(PERMISSION_OPTIONS).map(label => new Option(label)));
  }
  panel.addEventListener('input', ({target}) => applyField(target));
  panel.addEventListener('click', handleClick);
  fields.device.addEventListener('change', launchPhone);
  fields.device.value =
    new URLSearchParams(window.location.search).get('device') ?? fields.device.value;

  window.connectPhone = connectPhone;
  launchPhone();
}

export async function resetPhone() {
  const {keyValueStorage, tokenStorage} = window.phoneServices;
  await keyValueStorage.removeMany(await keyValueStorage.getAllKeys());
  await tokenStorage.deleteToken();
}
