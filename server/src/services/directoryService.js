import {isCredentialError, Reason} from '../ServiceError.js';

const CACHE_LIFETIME_MS = 5 * 60 * 1000;

/** All employees see the same directory, so they share one cache entry and one download. */
export function createDirectoryService({connector, credentials, log}) {
  let cache = {json: null, expiresAt: 0};
  let activeDownload = null;

  async function downloadDirectory(account) {
    const colleagues = await credentials.runWithCredential(account, connector.listColleagues);
    const json = Buffer.from(JSON.stringify({colleagues}));
    cache = {json, expiresAt: Date.now() + CACHE_LIFETIME_MS};
    return json;
  }

  async function getDirectoryJson(account) {
    if (Date.now() < cache.expiresAt) {
      return cache.json;
    }
    if (!activeDownload) {
      activeDownload = downloadDirectory(account).finally(() => {
        activeDownload = null;
      });
      return activeDownload;
    }
    try {
      return await activeDownload;
    } catch (error) {
      // The download used another request's credential, whose rejection must not unpair this phone.
      if (isCredentialError(error) || error.reason === Reason.MISSING_SCOPE) {
        return getDirectoryJson(account);
      }
      throw error;
    }
  }

  return {
    getDirectoryJson,

    /** A large directory takes longer to download than a phone waits for it. */
    prefetchDirectory(account) {
      getDirectoryJson(account).catch(error => log.warn({err: error}, 'Directory prefetch failed'));
    },
  };
}
