import {decodeQrSvg} from './decodeQrSvg.js';

/** A client of the voice page that keeps cookies and the latest CSRF token, as a browser does. */
export function createPageClient(pageUrl, headers = {}) {
  const cookies = new Map();
  let csrfToken;

  async function sendRequest(path, options) {
    const response = await fetch(pageUrl + path, {
      redirect: 'manual',
      headers: {Cookie: [...cookies].map(pair => pair.join('=')).join('; '), ...headers},
      ...options,
    });
    for (const cookie of response.headers.getSetCookie()) {
      cookies.set(...cookie.split(/[=;]/, 2));
    }
    const html = await response.text();
    csrfToken = /name="_csrf" value="(.+?)"/.exec(html)?.[1] ?? csrfToken;
    return {status: response.status, headers: response.headers, html};
  }

  const openPage = (path = '/') => sendRequest(path);

  function submitForm(path, fields) {
    const body = new URLSearchParams({_csrf: csrfToken, ...fields});
    return sendRequest(path, {method: 'POST', body});
  }

  return {
    cookies,
    openPage,
    submitForm,

    async submitSignIn(fields) {
      await openPage();
      return submitForm('/', fields);
    },

    async readQrPayload() {
      return JSON.parse(decodeQrSvg((await openPage()).html));
    },

    async listRevokePaths() {
      return (await openPage()).html.match(/\/phones\/[\w-]+\/revoke/g) ?? [];
    },
  };
}
