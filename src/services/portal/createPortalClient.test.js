import {createTestPortals, PORTAL_URL} from '../../../test/support/createTestPortals';

const CREDENTIALS = {portalUrl: PORTAL_URL, token: 'token-1'};
const MESSAGE = {
  localId: 'message-1',
  recipientId: '1',
  body: 'привет',
  transcript: 'Скажи Ивану привет',
};
const SUCCESS_BODY = {messageId: '7', sentAt: '2027-01-15T09:00:00.000Z'};

function sendWithResponse(response) {
  const {overrideResponse, portalClient} = createTestPortals();
  overrideResponse(response);
  return portalClient.sendMessage(CREDENTIALS, MESSAGE);
}

function createErrorBody(code, message = 'Ошибка.') {
  return {error: {code, message}};
}

test('posts the bearer token and only the three fields of the contract', async () => {
  const {overrideResponse, portalClient, requests} = createTestPortals();
  overrideResponse({status: 200, body: SUCCESS_BODY});

  await portalClient.sendMessage(CREDENTIALS, MESSAGE);

  expect(requests).toEqual([
    {
      method: 'POST',
      url: 'https://portal.example.ru/voice/api/v1/messages',
      path: '/api/v1/messages',
      authorization: 'Bearer token-1',
      body: {localId: 'message-1', recipientId: '1', body: 'привет'},
    },
  ]);
});

test('ignores unknown fields of a success body', async () => {
  await expect(
    sendWithResponse({status: 201, body: {...SUCCESS_BODY, chatId: 3}}),
  ).resolves.toEqual(SUCCESS_BODY);
});

test.each([
  ['no response', null, 'unreachable'],
  ['a login page with status 200', {status: 200, body: '<html>Вход</html>'}, 'unexpectedResponse'],
  ['other JSON with status 200', {status: 200, body: {ok: true}}, 'unexpectedResponse'],
  ['an HTML page with status 401', {status: 401, body: '<html>401</html>'}, 'unexpectedResponse'],
  ['an HTML page with status 403', {status: 403, body: '<html>403</html>'}, 'unexpectedResponse'],
  [
    'a redirected 401',
    {
      status: 401,
      body: createErrorBody('invalid_token'),
      responseURL: `${PORTAL_URL}/api/v1/messages/`,
    },
    'unexpectedResponse',
  ],
  ["the portal's 401", {status: 401, body: createErrorBody('invalid_token')}, 'invalidToken'],
  ["the portal's 403", {status: 403, body: createErrorBody('user_deactivated')}, 'userDeactivated'],
  ['delivery_unknown', {status: 409, body: createErrorBody('delivery_unknown')}, 'deliveryUnknown'],
  ['an unknown error code', {status: 400, body: createErrorBody('constructor')}, 'rejected'],
])('classifies %s', async (description, response, expectedCode) => {
  await expect(sendWithResponse(response)).rejects.toMatchObject({code: expectedCode});
});

test.each([
  ['keeps plain text', 'Слишком много\nзапросов.', 'Слишком много запросов.'],
  ['shortens long text', 'я'.repeat(5000), `${'я'.repeat(199)}…`],
  ['drops HTML', '<h1>Bad Gateway</h1>', null],
  ['drops blank text', ' ', null],
])('%s in a server message', async (description, message, expectedMessage) => {
  const response = {status: 429, body: createErrorBody('rate_limited', message)};

  await expect(sendWithResponse(response)).rejects.toMatchObject({serverMessage: expectedMessage});
});
