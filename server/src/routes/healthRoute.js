export async function registerHealthRoute(app, {services}) {
  app.get('/health', async (request, reply) => {
    const isAvailable = await services.maintenance.isDatabaseAvailable();
    return reply.code(isAvailable ? 200 : 503).send({status: isAvailable ? 'ok' : 'unavailable'});
  });
}
