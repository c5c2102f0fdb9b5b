const createFastify = require('fastify');
const {createPortalState} = require('./createPortalState');
const {executeMethod, RestError} = require('./restMethods');

/** Serves on loopback the Bitrix24 webhook methods that the voice module calls, as documented. */
async function startBitrix24StandIn({port = 0} = {}) {
  const server = createFastify({forceCloseConnections: true});
  const portal = createPortalState();
  const interceptorsByMethod = new Map();

  server.setErrorHandler((error, request, reply) =>
    reply.code(error.statusCode ?? 500).send(error.body ?? {error: 'INTERNAL_SERVER_ERROR'}),
  );

  server.post('/rest/:userId/:secret/:method', async (request, reply) => {
    const webhook = portal.webhooksBySecret.get(request.params.secret);
    if (webhook?.userId !== request.params.userId) {
      throw new RestError(401, 'INVALID_CREDENTIALS');
    }
    const method = request.params.method.replace(/\.json$/, '');
    const executeCall = () => executeMethod({portal, webhook}, method, request.body);
    const intercept = interceptorsByMethod.get(method);
    interceptorsByMethod.delete(method);
    return intercept ? intercept({executeCall, request, reply}) : executeCall();
  });

  /** Answers the next call of `method` with `intercept({executeCall, request, reply})`. */
  function interceptNextCall(method, intercept) {
    interceptorsByMethod.set(method, intercept);
  }

  function failNextCall(method, statusCode, errorCode) {
    interceptNextCall(method, () => Promise.reject(new RestError(statusCode, errorCode)));
  }

  const url = await server.listen({host: '127.0.0.1', port});
  return {
    url,
    portal,
    interceptNextCall,
    failNextCall,
    createWebhookUrl: (userId, scopes) =>
      `${url}/rest/${userId}/${portal.addWebhook(userId, scopes)}/`,
    close: () => server.close(),
  };
}

module.exports = {startBitrix24StandIn};
