import {z} from 'zod';
import {Reason, ServiceError} from '../../ServiceError.js';
import {formatFullName} from '../colleagues.js';
import {DIRECTORY_TIMEOUT_MS, SEND_TIMEOUT_MS} from '../timeouts.js';
import {getLastMessageId, readMessagesAfter} from './chatHistory.js';
import {matchesSentBody, neutralizeMarkup} from './chatText.js';
import {parseWebhook} from './parseWebhook.js';
import {createRestClient} from './restClient.js';
import {findActiveEmployee, listEmployees} from './users.js';

// Any one scope of each group is sufficient.
const REQUIRED_SCOPE_GROUPS = [['im'], ['department'], ['user_brief', 'user_basic', 'user']];
// Other dialog ids, such as chat5 and sg5, address group chats.
const USER_ID_PATTERN = /^[1-9]\d*$/;

const appInfoSchema = z.object({SCOPE: z.array(z.string()), LICENSE: z.string()});
// The profile of an inactive user is [].
const profileSchema = z.union([z.object({ID: z.string()}), z.tuple([])]);

export function createBitrix24Connector({BITRIX24_URL: portalUrl}) {
  async function getAppInfo(credential) {
    const client = createRestClient(portalUrl, credential);
    return (await client.callMethod('app.info', {}, appInfoSchema)).result;
  }

  async function requireScopes(credential) {
    const {SCOPE: scopes} = await getAppInfo(credential);
    const missingGroup = REQUIRED_SCOPE_GROUPS.find(
      group => !group.some(scope => scopes.includes(scope)),
    );
    if (missingGroup) {
      throw new ServiceError(Reason.MISSING_SCOPE, `webhook lacks the scope ${missingGroup[0]}`);
    }
  }

  return {
    parseCredential({webhook = ''}) {
      return parseWebhook(webhook, portalUrl);
    },

    async authenticateUser(credential) {
      const {userId} = credential;
      const client = createRestClient(portalUrl, credential);
      const {result: profile} = await client.callMethod('profile', {}, profileSchema);
      if (profile.ID !== userId) {
        throw new ServiceError(Reason.USER_DEACTIVATED, `User ${userId} is inactive`);
      }
      await requireScopes(credential);
      const user = await findActiveEmployee(client, userId);
      if (!user) {
        throw new ServiceError(Reason.USER_DEACTIVATED, `User ${userId} is not an employee`);
      }
      return {userName: formatFullName({firstName: user.NAME, lastName: user.LAST_NAME}) || userId};
    },

    async getEdition(credential) {
      const {LICENSE: license} = await getAppInfo(credential);
      return license.endsWith('_selfhosted') ? 'on-premise' : 'cloud';
    },

    listColleagues(credential) {
      return listEmployees(createRestClient(portalUrl, credential, DIRECTORY_TIMEOUT_MS));
    },

    async checkRecipient(credential, recipientId) {
      const client = createRestClient(portalUrl, credential);
      if (!USER_ID_PATTERN.test(recipientId) || !(await findActiveEmployee(client, recipientId))) {
        throw new ServiceError(
          Reason.RECIPIENT_UNAVAILABLE,
          'recipientId is not the id of an active employee',
        );
      }
      return {chatCursor: String(await getLastMessageId(client, recipientId))};
    },

    async sendMessage(credential, {recipientId, body}) {
      const client = createRestClient(portalUrl, credential, SEND_TIMEOUT_MS);
      const parameters = {
        DIALOG_ID: recipientId,
        MESSAGE: neutralizeMarkup(body),
        URL_PREVIEW: 'N',
      };
      const {result} = await client.callMethod('im.message.add', parameters, z.int().positive());
      return {portalMessageId: String(result)};
    },

    async findSentMessage(credential, {recipientId, body}, {chatCursor, excludedIds}) {
      const client = createRestClient(portalUrl, credential);
      for await (const message of readMessagesAfter(client, recipientId, Number(chatCursor))) {
        const id = String(message.id);
        const isFromSender = String(message.author_id) === credential.userId;
        if (isFromSender && !excludedIds.includes(id) && matchesSentBody(message.text, body)) {
          return id;
        }
      }
      return null;
    },
  };
}
