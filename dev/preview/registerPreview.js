const path = require('node:path');
const fastifyStatic = require('@fastify/static');
const Metro = require('metro');
const {createPreviewMetroConfig} = require('./createPreviewMetroConfig');

// The same URL as in public/phone.html.
const BUNDLE_URL = '/dev/preview/index.bundle?platform=web';
const ICON_PACKAGE_PATH = require.resolve('@react-native-vector-icons/ionicons/package.json');
const STATIC_DIRECTORIES = [
  path.join(__dirname, 'public'),
  path.join(__dirname, '../../assets'),
  path.join(path.dirname(ICON_PACKAGE_PATH), 'fonts'),
];

/** Serves the preview's pages and bundle. Resolves to a function that builds the bundle. */
async function registerPreview(server) {
  const metroConfig = await createPreviewMetroConfig();
  const {middleware} = await Metro.createConnectMiddleware(metroConfig, {watch: true});

  server.register(fastifyStatic, {root: STATIC_DIRECTORIES});
  server.get('/dev/preview/*', (request, reply) => {
    reply.hijack();
    middleware(request.raw, reply.raw, () => reply.raw.writeHead(404).end());
  });

  return async () => {
    const response = await fetch(server.listeningOrigin + BUNDLE_URL);
    if (!response.ok) {
      throw new Error(`The preview bundle failed to build: ${(await response.json()).message}`);
    }
    await response.body.cancel();
  };
}

module.exports = {registerPreview};
