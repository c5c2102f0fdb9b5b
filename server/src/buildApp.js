import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import {createConnector} from './connectors/createConnector.js';
import {createLoggingOptions} from './logging.js';
import {createRepositories} from './repositories/createRepositories.js';
import {applyMigrations, createPool} from './repositories/database.js';
import {registerApiRoutes} from './routes/apiRoutes.js';
import {registerAssetRoutes} from './routes/assetRoutes.js';
import {registerHealthRoute} from './routes/healthRoute.js';
import {registerVoicePage} from './routes/voicePage.js';
import {createServices} from './services/createServices.js';

// 1000 code points take at most 12,000 bytes as JSON escapes.
const BODY_LIMIT_BYTES = 16 * 1024;
const PRUNE_INTERVAL_MS = 10 * 60 * 1000;

const HELMET_OPTIONS = {
  // HSTS would apply to the whole portal host, so it is left to the reverse proxy.
  strictTransportSecurity: false,
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
};

/** Builds the server. It connects to the database and applies migrations on `listen`. */
export function buildApp(config) {
  const app = Fastify({
    ...createLoggingOptions(config.LOG_LEVEL),
    bodyLimit: BODY_LIMIT_BYTES,
    // The default of 10 s also covers the onReady hook, where a migration may take longer.
    pluginTimeout: 0,
    trustProxy: 'loopback',
  });
  const pool = createPool(config.DATABASE_URL, app.log);
  const services = createServices({
    config,
    connector: createConnector(config),
    repositories: createRepositories(pool),
    log: app.log,
  });

  let pruneTimer;
  app.addHook('onReady', async () => {
    await applyMigrations(config.DATABASE_URL, app.log);
    await services.credentials.verifyEncryptionKey();
    await services.maintenance.pruneExpiredRows();
    pruneTimer = setInterval(services.maintenance.pruneExpiredRows, PRUNE_INTERVAL_MS);
  });
  app.addHook('onClose', async () => {
    clearInterval(pruneTimer);
    await services.deliveries.waitForActiveDeliveries();
    await pool.end();
  });

  app.decorateRequest('account', null);
  app.addHook('onRequest', async (request, reply) => {
    reply.header('Cache-Control', 'no-store');
  });
  // A keep-alive connection that was busy when shutdown began would otherwise delay it.
  app.addHook('onSend', async (request, reply) => {
    if (!app.server.listening) {
      reply.header('Connection', 'close');
    }
  });
  app.register(helmet, HELMET_OPTIONS);

  const prefix = new URL(config.PUBLIC_URL).pathname.replace(/\/$/, '');
  app.register(registerApiRoutes, {prefix: `${prefix}/api`, services});
  app.register(registerAssetRoutes, {prefix: `${prefix}/assets`});
  app.register(registerHealthRoute, {prefix, services});
  app.register(registerVoicePage, {prefix, services, config});
  return app;
}
