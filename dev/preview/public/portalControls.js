const POLL_INTERVAL_MS = 1000;

// Tests that run in parallel each name a portal of their own.
const portalName = new URLSearchParams(window.location.search).get('portal') ?? 'main';
const switchFieldset = document.getElementById('portal-switches');
const messageList = document.getElementById('portal-messages');

async function sendRequest(method, path, body) {
  const headers = body ? {'Content-Type': 'application/json'} : {};
  const response = await fetch(`/portals/${path}`, {method, headers, body: JSON.stringify(body)});
  return response.json();
}

async function pollMessages() {
  const {messages} = await sendRequest('GET', `${portalName}/control`);
  for (const {recipient, body} of messages.slice(messageList.childElementCount)) {
    const item = document.createElement('li');
    item.textContent = `${recipient.firstName} ${recipient.lastName}: ${body}`;
    messageList.append(item);
  }
  setTimeout(pollMessages, POLL_INTERVAL_MS);
}

export async function createQrText(codeName) {
  switch (codeName) {
    case 'portal':
      return (await sendRequest('POST', `${portalName}/control/qr`)).qrText;
    case 'otherPortal':
      return (await sendRequest('POST', `${portalName}-other/control/qr`)).qrText;
    case 'newerVersion':
      return JSON.stringify({type: 'vestochka-pairing', version: 2});
    default:
      return 'WIFI:T:nopass;S:Office;;';
  }
}

export async function connectPortalControls() {
  switchFieldset.addEventListener('change', ({target}) =>
    sendRequest('PATCH', `${portalName}/control`, {switches: {[target.name]: target.checked}}),
  );
  const {switches} = await sendRequest('GET', `${portalName}/control`);
  for (const checkbox of switchFieldset.elements) {
    checkbox.checked = switches[checkbox.name];
  }
  await pollMessages();
}

export function resetPortal() {
  return sendRequest('DELETE', `${portalName}/control`);
}
