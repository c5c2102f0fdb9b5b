import {startBitrix24StandIn} from '../../../dev/bitrix24-stand-in/startBitrix24StandIn.js';
import {createDeployment} from './createDeployment.js';

/** Starts the Bitrix24 stand-in and one instance of the voice module for one test. */
export async function startFixture(testContext, settings) {
  const standIn = await startBitrix24StandIn();
  testContext.after(standIn.close);
  const deployment = await createDeployment({
    CONNECTOR: 'bitrix24',
    BITRIX24_URL: standIn.url,
    ...settings,
  });
  testContext.after(deployment.close);
  const instance = await deployment.startInstance();
  const createForm = (userId = '100') => ({webhook: standIn.createWebhookUrl(userId)});

  return {
    ...deployment,
    standIn,
    portal: standIn.portal,
    url: instance.url,
    createForm,
    createSession: userId => instance.createSession(createForm(userId)),
    pairPhone: userId => instance.pairPhone(createForm(userId)),
    getChatTexts: () => standIn.portal.messages.map(message => message.text),

    /** Moves the stored timestamps back by `interval`, a PostgreSQL interval. */
    advanceDatabaseTime: interval =>
      deployment.database.executeQuery(`
        UPDATE credentials SET verified_at = verified_at - interval '${interval}';
        UPDATE sessions SET expires_at = expires_at - interval '${interval}';
        UPDATE pairing_codes SET expires_at = expires_at - interval '${interval}';
        UPDATE deliveries SET attempted_at = attempted_at - interval '${interval}';
        UPDATE rate_limits SET expire = expire - extract(epoch FROM interval '${interval}') * 1000;
      `),

    /** Resolves, once the portal has posted the next message, to a function that lets it respond. */
    delayNextSendResponse: () =>
      new Promise(resolve => {
        standIn.interceptNextCall('im.message.add', ({executeCall}) => {
          const response = executeCall();
          return new Promise(sendResponse => resolve(() => sendResponse(response)));
        });
      }),

    /** The portal posts the next message, and the connection closes before it responds. */
    dropNextSendResponse() {
      standIn.interceptNextCall('im.message.add', ({executeCall, reply}) => {
        executeCall();
        reply.hijack().raw.destroy();
      });
    },
  };
}

/** Also pairs `phone` as user 100, Ольга Соколова. */
export async function startPairedFixture(testContext) {
  const fixture = await startFixture(testContext);
  return {...fixture, phone: await fixture.pairPhone()};
}
