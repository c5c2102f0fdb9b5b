/** AsyncStorage over `entries`, an object with string values. */
export function createFakeKeyValueStorage(entries = {}) {
  return {
    entries,
    getAllKeys: async () => Object.keys(entries),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, entries[key] ?? null])),
    async setMany(newEntries) {
      Object.assign(entries, newEntries);
    },
    async removeMany(keys) {
      keys.forEach(key => delete entries[key]);
    },
  };
}

/** The Keychain over `keychain`, an object that holds the token in its `token` property. */
export function createFakeTokenStorage(keychain = {}) {
  return {
    keychain,
    readToken: async () => keychain.token ?? null,
    async writeToken(token) {
      keychain.token = token;
    },
    async deleteToken() {
      delete keychain.token;
    },
  };
}
