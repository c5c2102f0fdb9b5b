const createFastify = require('fastify');
const {createErrorResponse} = require('./createErrorResponse');
const {createFakePortal} = require('./createFakePortal');

function sendResponse(reply, {status, body}) {
  return reply.code(status).header('Cache-Control', 'no-store').send(body);
}

const API_ROUTE_OPTIONS = {
  errorHandler: (error, request, reply) =>
    sendResponse(
      reply,
      createErrorResponse(error.statusCode < 500 ? 'invalid_request' : 'portal_unavailable'),
    ),
};

/**
 * Serves fake portals over HTTP. Each `/portals/NAME` is an independent portal, created on first
 * use, with the API under `/api` and its switches and state under `/control`.
 */
function createFakePortalServer() {
  const server = createFastify({forceCloseConnections: true, bodyLimit: 32 * 1024 * 1024});
  const portalsByName = new Map();

  function getPortal(portalName) {
    if (!portalsByName.has(portalName)) {
      portalsByName.set(portalName, createFakePortal());
    }
    return portalsByName.get(portalName);
  }

  server.all('/portals/:portalName/api/*', API_ROUTE_OPTIONS, async (request, reply) => {
    const response = await getPortal(request.params.portalName).handleRequest({
      method: request.method,
      path: `/api/${request.params['*']}`,
      authorization: request.headers.authorization,
      body: request.body,
    });
    if (!response) {
      request.socket.destroy();
      return reply.hijack();
    }
    return sendResponse(reply, response);
  });

  server.get('/portals/:portalName/control', request => {
    const {switches, messages, colleagues} = getPortal(request.params.portalName);
    const addRecipient = message => ({
      ...message,
      recipient: colleagues.find(({id}) => id === message.recipientId),
    });
    return {switches, messages: messages.map(addRecipient)};
  });

  server.patch('/portals/:portalName/control', request => {
    const portal = getPortal(request.params.portalName);
    Object.assign(portal.switches, request.body.switches);
    portal.colleagues = request.body.colleagues ?? portal.colleagues;
    return {};
  });

  server.delete('/portals/:portalName/control', request => {
    portalsByName.delete(request.params.portalName);
    return {};
  });

  server.post('/portals/:portalName/control/qr', request => {
    const {portalName} = request.params;
    const portalUrl = `http://${request.host}/portals/${portalName}`;
    return {qrText: getPortal(portalName).createQrText(portalUrl)};
  });

  return {server, getPortal};
}

module.exports = {createFakePortalServer};
