import closeWithGrace from 'close-with-grace';
import {buildApp} from './buildApp.js';
import {parseConfig} from './config.js';
import {SEND_TIMEOUT_MS} from './connectors/timeouts.js';

const SHUTDOWN_TIMEOUT_MS = SEND_TIMEOUT_MS + 10_000;

try {
  const config = parseConfig(process.env);
  const app = buildApp(config);
  closeWithGrace({delay: SHUTDOWN_TIMEOUT_MS, logger: app.log}, async ({err, signal}) => {
    if (err) {
      app.log.error({err}, 'Uncaught error');
    }
    app.log.info({signal}, 'Shutting down');
    await app.close();
  });
  await app.listen({host: '127.0.0.1', port: config.PORT});
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
