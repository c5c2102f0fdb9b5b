const {createFakePortalServer} = require('./fake-portal/createFakePortalServer');
const {registerPreview} = require('./preview/registerPreview');

const PORT = Number(process.env.PREVIEW_PORT ?? 8081);

async function startDevServers() {
  const {server} = createFakePortalServer();
  console.log('Building the preview. The first build takes about a minute.');
  const buildBundle = await registerPreview(server);
  await server.listen({host: 'localhost', port: PORT});
  await buildBundle();
  console.log(`Preview:     http://localhost:${PORT}/`);
  console.log(`Fake portal: http://localhost:${PORT}/portals/main`);
}

startDevServers().catch(error => {
  console.error(
    error.code === 'EADDRINUSE' ? `Port ${PORT} is in use. Set PREVIEW_PORT to a free one.` : error,
  );
  process.exit(1);
});
