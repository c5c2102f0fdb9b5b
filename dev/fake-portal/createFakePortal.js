const {randomBytes} = require('node:crypto');
const {z} = require('zod');
const {createErrorResponse} = require('./createErrorResponse');
const {PORTAL_COLLEAGUES} = require('./portalColleagues');

// Longer than the app's request timeout.
const SLOW_RESPONSE_DELAY_MS = 12000;
const MAX_BODY_LENGTH = 1000;
const DEFAULT_USER = {userId: '100', userName: 'Ольга Соколова'};

const messageSchema = z.object({
  localId: z.guid(),
  recipientId: z.string().min(1),
  body: z
    .string()
    .trim()
    .min(1)
    .refine(body => Array.from(body).length <= MAX_BODY_LENGTH),
});

function createSecret() {
  return randomBytes(16).toString('hex');
}

/** An in-memory portal that follows docs/openapi.yaml. It has no transport of its own. */
function createFakePortal() {
  const usersByCode = new Map();
  const usersByToken = new Map();

  const portal = {
    colleagues: PORTAL_COLLEAGUES,
    messages: [],
    switches: {
      slow: false,
      unreachable: false,
      unauthorized: false,
      responseLost: false,
      deliveryUnknown: false,
      directoryUnavailable: false,
      expiredCode: false,
      cloudEdition: false,
    },
    createQrText,
    handleRequest,
    revokeTokens: () => usersByToken.clear(),
  };

  function createQrText(portalUrl, user = DEFAULT_USER) {
    const code = createSecret();
    usersByCode.set(code, user);
    return JSON.stringify({type: 'vestochka-pairing', version: 1, portalUrl, code});
  }

  function createPairing(code) {
    const user = usersByCode.get(code);
    if (!user) {
      return createErrorResponse('invalid_code');
    }
    if (portal.switches.expiredCode) {
      return createErrorResponse('expired_code');
    }
    if (portal.switches.cloudEdition) {
      return createErrorResponse('cloud_edition');
    }
    const token = createSecret();
    usersByCode.delete(code);
    usersByToken.set(token, user);
    return {status: 200, body: {token, ...user}};
  }

  function listColleagues() {
    if (portal.switches.directoryUnavailable) {
      return createErrorResponse('portal_unavailable');
    }
    return {status: 200, body: {colleagues: portal.colleagues}};
  }

  function receiveMessage({userId}, requestBody) {
    const fields = messageSchema.safeParse(requestBody).data;
    if (!fields) {
      return createErrorResponse('invalid_request');
    }

    let message = portal.messages.find(
      stored => stored.userId === userId && stored.localId === fields.localId,
    );
    if (!message) {
      if (!portal.colleagues.some(({id, active}) => id === fields.recipientId && active)) {
        return createErrorResponse('recipient_unavailable');
      }
      const messageId = String(portal.messages.length + 1);
      message = {...fields, userId, messageId, sentAt: new Date().toISOString()};
      portal.messages.push(message);
    }

    if (portal.switches.responseLost) {
      return null;
    }
    if (portal.switches.deliveryUnknown) {
      return createErrorResponse('delivery_unknown');
    }
    return {status: 200, body: {messageId: message.messageId, sentAt: message.sentAt}};
  }

  function routeRequest({method, path, authorization, body}) {
    const route = `${method} ${path}`;
    if (route === 'POST /api/v1/pairing') {
      return createPairing(body?.code);
    }

    const token = authorization?.replace(/^Bearer /, '');
    const user = usersByToken.get(token);
    if (!user || portal.switches.unauthorized) {
      return createErrorResponse('invalid_token');
    }
    switch (route) {
      case 'GET /api/v1/colleagues':
        return listColleagues();
      case 'POST /api/v1/messages':
        return receiveMessage(user, body);
      case 'DELETE /api/v1/pairing':
        usersByToken.delete(token);
        return {status: 204};
      default:
        return createErrorResponse('not_found');
    }
  }

  /** Resolves to `{status, body}`, or to null when the connection drops with no response. */
  async function handleRequest(request) {
    if (portal.switches.unreachable) {
      return null;
    }
    const response = routeRequest(request);
    if (portal.switches.slow) {
      await new Promise(resolve => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
    }
    return response;
  }

  return portal;
}

module.exports = {createFakePortal};
