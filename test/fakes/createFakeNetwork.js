import {AxiosError} from 'axios';

function waitForAbort(signal) {
  return new Promise(resolve => signal.addEventListener('abort', () => resolve(null)));
}

/**
 * An axios adapter that delivers requests in memory, so that tests can use fake timers.
 * `hostsByUrl` maps a base URL to an object with the `handleRequest` of the fake portal.
 * A response may also have `responseURL`, which simulates a redirect.
 */
export function createFakeNetwork(hostsByUrl) {
  const requests = [];

  async function sendRequest(config) {
    const baseUrl = Object.keys(hostsByUrl).find(url => config.url.startsWith(`${url}/`));
    const request = {
      url: config.url,
      method: config.method.toUpperCase(),
      path: config.url.slice(baseUrl?.length),
      authorization: config.headers.get('Authorization'),
      body: config.data && JSON.parse(config.data),
    };
    requests.push(request);

    const hostResponse = await Promise.race([
      hostsByUrl[baseUrl]?.handleRequest(request),
      waitForAbort(config.signal),
    ]);
    if (!hostResponse) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }

    const {status, body, responseURL = config.url} = hostResponse;
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    const response = {status, data, config, headers: {}, request: {responseURL}};
    if (!config.validateStatus(status)) {
      throw new AxiosError(`Status ${status}`, undefined, config, response.request, response);
    }
    return response;
  }

  return {hostsByUrl, requests, adapter: sendRequest};
}
