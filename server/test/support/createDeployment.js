import {randomBytes} from 'node:crypto';
import {buildApp} from '../../src/buildApp.js';
import {parseConfig} from '../../src/config.js';
import {createPairedClient} from './apiClient.js';
import {createTestDatabase} from './createTestDatabase.js';
import {createPageClient} from './pageClient.js';
import {startServerProcess} from './serverProcess.js';

/** A new database and the instances of the voice module that share it. */
export async function createDeployment(settings) {
  const database = await createTestDatabase();
  const instances = [];
  const environment = {
    DATABASE_URL: database.url,
    PUBLIC_URL: 'https://portal.example.ru/voice',
    ENCRYPTION_KEY: randomBytes(32).toString('hex'),
    PORT: '0',
    ...settings,
  };

  function addInstance({origin, ...controls}) {
    const url = origin + new URL(environment.PUBLIC_URL).pathname.replace(/\/$/, '');

    async function createSession(form) {
      const page = createPageClient(url);
      const {status} = await page.submitSignIn(form);
      if (status !== 303) {
        throw new Error(`Sign-in failed with status ${status}`);
      }
      return page;
    }

    async function pairPhone(form) {
      const page = await createSession(form);
      return createPairedClient(url, (await page.readQrPayload()).code);
    }

    instances.push(controls);
    return {url, createSession, pairPhone, ...controls};
  }

  return {
    database,
    environment,

    async startInstance() {
      const app = buildApp(parseConfig({...environment, LOG_LEVEL: 'silent'}));
      const origin = await app.listen({host: '127.0.0.1', port: Number(environment.PORT)});
      return addInstance({origin, close: () => app.close()});
    },

    async startProcess() {
      return addInstance(await startServerProcess(environment));
    },

    async close() {
      await Promise.all(instances.map(instance => instance.close()));
      await database.close();
    },
  };
}
