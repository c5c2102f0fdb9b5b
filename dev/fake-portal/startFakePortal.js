const {createFakePortalServer} = require('./createFakePortalServer');

/** Starts one fake portal on loopback. With `port` 0 the system picks a free port. */
async function startFakePortal({port = 0} = {}) {
  const {server, getPortal} = createFakePortalServer();
  const origin = await server.listen({host: '127.0.0.1', port});
  return {
    portalUrl: `${origin}/portals/main`,
    portal: getPortal('main'),
    close: () => server.close(),
  };
}

module.exports = {startFakePortal};
