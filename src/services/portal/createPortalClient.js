import axios from 'axios';
import {createResponseError} from './createResponseError';
import {parseColleagues} from './parseColleagues';
import {PORTAL_ERROR, PortalError} from './PortalError';
import {
  directoryResponseSchema,
  messageResponseSchema,
  pairingResponseSchema,
} from './responseSchemas';

const REQUEST_TIMEOUT_MS = 10000;

// A proxy's login page has status 200 too, so only a body that matches `schema` is a success.
function parseResponseBody(schema, responseBody) {
  const result = schema.safeParse(responseBody);
  if (!result.success) {
    throw new PortalError(PORTAL_ERROR.unexpectedResponse);
  }
  return result.data;
}

/** The calls of docs/openapi.yaml. Each rejects with a PortalError and never retries. */
export function createPortalClient(axiosOptions) {
  const httpClient = axios.create({withCredentials: false, ...axiosOptions});

  async function sendRequest({portalUrl, token}, method, path, data) {
    const url = `${portalUrl}/api/v1/${path}`;
    const headers = token ? {Authorization: `Bearer ${token}`} : {};
    // On iOS the `timeout` option of axios is an idle timer; the signal bounds the whole request.
    const abortController = new AbortController();
    const {signal} = abortController;
    const timeoutId = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await httpClient.request({url, method, data, headers, signal});
      return response.data;
    } catch (error) {
      if (error.response) {
        throw createResponseError(error.response, url);
      }
      throw new PortalError(signal.aborted ? PORTAL_ERROR.timeout : PORTAL_ERROR.unreachable);
    } finally {
      clearTimeout(timeoutId);
    }
  }

  return {
    async createPairing({portalUrl, code}) {
      const responseBody = await sendRequest({portalUrl}, 'POST', 'pairing', {code});
      return parseResponseBody(pairingResponseSchema, responseBody);
    },

    async deletePairing(credentials) {
      await sendRequest(credentials, 'DELETE', 'pairing');
    },

    async fetchColleagues(credentials) {
      const responseBody = await sendRequest(credentials, 'GET', 'colleagues');
      return parseColleagues(parseResponseBody(directoryResponseSchema, responseBody).colleagues);
    },

    async sendMessage(credentials, {localId, recipientId, body}) {
      const requestBody = {localId, recipientId, body};
      const responseBody = await sendRequest(credentials, 'POST', 'messages', requestBody);
      return parseResponseBody(messageResponseSchema, responseBody);
    },
  };
}
