import pMap from 'p-map';
import {Reason, ServiceError} from '../../ServiceError.js';
import {createColleague, formatFullName, hasName} from '../colleagues.js';
import {SEND_TIMEOUT_MS} from '../timeouts.js';
import {createApiClient} from './apiClient.js';
import {isValidUserName, parseLogin} from './parseLogin.js';

const VCARD_CONCURRENCY = 8;

/** Has no `findSentMessage`, because no public API command reads the message archive. */
export function createEjabberdConnector(config) {
  const client = createApiClient(config);

  const isServiceAccount = user => `${user}@${config.EJABBERD_DOMAIN}` === config.EJABBERD_API_USER;

  async function readName(user) {
    return {
      firstName: await client.getVcardField(user, 'N', 'GIVEN'),
      lastName: await client.getVcardField(user, 'N', 'FAMILY'),
    };
  }

  async function readColleague(user) {
    return createColleague({
      id: user,
      ...(await readName(user)),
      middleName: await client.getVcardField(user, 'N', 'MIDDLE'),
      department: await client.getVcardField(user, 'ORG', 'ORGUNIT'),
      position: await client.getVcardField(user, 'TITLE'),
      active: true,
    });
  }

  return {
    parseCredential({login = '', password = ''}) {
      const userId = parseLogin(login, config.EJABBERD_DOMAIN);
      if (password === '') {
        throw new ServiceError(Reason.MALFORMED_CREDENTIAL, 'password is empty');
      }
      return {userId, secret: password};
    },

    // The password is checked again for a paired phone, because ban_account only replaces it.
    async authenticateUser({userId, secret}) {
      if (isServiceAccount(userId) || !(await client.isPasswordValid(userId, secret))) {
        throw new ServiceError(Reason.CREDENTIAL_REJECTED, 'login or password is invalid');
      }
      return {userName: formatFullName(await readName(userId)) || userId};
    },

    async getEdition() {
      return 'on-premise';
    },

    async listColleagues() {
      const users = (await client.listUserNames()).filter(user => !isServiceAccount(user));
      const colleagues = await pMap(users, readColleague, {concurrency: VCARD_CONCURRENCY});
      return colleagues.filter(hasName);
    },

    // send_message reports success for a recipient that does not exist.
    async checkRecipient(credential, recipientId) {
      const isEmployeeName = isValidUserName(recipientId) && !isServiceAccount(recipientId);
      if (!isEmployeeName || !(await client.hasAccount(recipientId))) {
        throw new ServiceError(Reason.RECIPIENT_UNAVAILABLE, 'recipientId has no chat account');
      }
      return {chatCursor: null};
    },

    async sendMessage({userId}, {recipientId, body}) {
      await client.sendChatMessage({sender: userId, recipient: recipientId, body}, SEND_TIMEOUT_MS);
      return {portalMessageId: null};
    },
  };
}
