import {randomUUID} from 'node:crypto';
import {assertDocumentedResponse} from './openApi.js';

export function createMessage(overrides) {
  return {localId: randomUUID(), recipientId: '1', body: 'встреча в три', ...overrides};
}

/** Returns, for example, '200' or '401 invalid_token'. */
export function getOutcome({status, body}) {
  return body?.error ? `${status} ${body.error.code}` : String(status);
}

/** A client of the portal API that checks every response against the contract. */
export function createApiClient(portalUrl, token) {
  async function sendRequest(method, path, {json, text = JSON.stringify(json), headers} = {}) {
    const response = await fetch(portalUrl + path, {
      method,
      body: text,
      redirect: 'manual',
      headers: {
        ...(token && {Authorization: `Bearer ${token}`}),
        ...(text && {'Content-Type': 'application/json'}),
        ...headers,
      },
    });
    const body = response.status === 204 ? undefined : await response.json();
    const result = {status: response.status, headers: response.headers, body};
    assertDocumentedResponse(method, path, result);
    return result;
  }

  return {
    token,
    sendRequest,
    createPairing: (code, headers) =>
      sendRequest('POST', '/api/v1/pairing', {json: {code}, headers}),
    deletePairing: () => sendRequest('DELETE', '/api/v1/pairing'),
    listColleagues: () => sendRequest('GET', '/api/v1/colleagues'),
    sendMessage: (json = createMessage()) => sendRequest('POST', '/api/v1/messages', {json}),
  };
}

/** Redeems `code` and returns a client that holds the token. */
export async function createPairedClient(portalUrl, code) {
  const response = await createApiClient(portalUrl).createPairing(code);
  if (response.status !== 200) {
    throw new Error(`Pairing failed with ${getOutcome(response)}`);
  }
  return createApiClient(portalUrl, response.body.token);
}
