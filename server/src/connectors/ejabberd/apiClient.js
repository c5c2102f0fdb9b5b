import {z} from 'zod';
import {ServiceError} from '../../ServiceError.js';
import {getReasonForStatus, parseResult, postJson} from '../portalHttp.js';

const EMPTY_VCARD_ERRORS = ['error_no_vcard_found', 'error_no_value_found_in_vcard'];

// A command reports success as 0 and failure as 1.
const successSchema = z.literal([0, 1]).transform(resultCode => resultCode === 0);
const userNamesSchema = z.array(z.string());
const vcardFieldSchema = z.object({content: z.string()});

/** Calls mod_http_api as the service account, so a 401 or 403 says nothing about an employee. */
export function createApiClient(config) {
  const host = config.EJABBERD_DOMAIN;
  const basicCredential = `${config.EJABBERD_API_USER}:${config.EJABBERD_API_PASSWORD}`;
  const headers = {Authorization: `Basic ${Buffer.from(basicCredential).toString('base64')}`};

  async function postCommand(command, body, timeoutMs) {
    const url = `${config.EJABBERD_API_URL}/${command}`;
    return {command, ...(await postJson({operation: command, url, headers, body, timeoutMs}))};
  }

  function parseResponse({command, status, data}, schema) {
    if (status !== 200) {
      throw new ServiceError(getReasonForStatus(status), `${command} failed with status ${status}`);
    }
    return parseResult(command, schema, data);
  }

  return {
    async hasAccount(user) {
      return parseResponse(await postCommand('check_account', {user, host}), successSchema);
    },

    async isPasswordValid(user, password) {
      const response = await postCommand('check_password', {user, host, password});
      return parseResponse(response, successSchema);
    },

    async listUserNames() {
      return parseResponse(await postCommand('registered_users', {host}), userNamesSchema);
    },

    /** Resolves to null for an empty field. */
    async getVcardField(user, name, subname) {
      const command = subname ? 'get_vcard2' : 'get_vcard';
      const response = await postCommand(command, {user, host, name, subname});
      return EMPTY_VCARD_ERRORS.includes(response.data)
        ? null
        : parseResponse(response, vcardFieldSchema).content;
    },

    async sendChatMessage({sender, recipient, body}, timeoutMs) {
      const addresses = {from: `${sender}@${host}`, to: `${recipient}@${host}`};
      const message = {type: 'chat', ...addresses, subject: '', body};
      parseResponse(await postCommand('send_message', message, timeoutMs), z.literal(0));
    },
  };
}
