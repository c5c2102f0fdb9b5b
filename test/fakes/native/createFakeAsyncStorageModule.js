// The native module of AsyncStorage, with one database in `values`.
export function createFakeAsyncStorageModule() {
  const values = new Map();

  return {
    api: {
      getKeys: async () => [...values.keys()],
      async getValues(databaseName, keys) {
        return keys.map(key => ({key, value: values.get(key) ?? null}));
      },
      async setValues(databaseName, entries) {
        entries.forEach(({key, value}) => values.set(key, value));
        return entries;
      },
      async removeValues(databaseName, keys) {
        keys.forEach(key => values.delete(key));
      },
    },

    values,
    resetState: () => values.clear(),
  };
}
