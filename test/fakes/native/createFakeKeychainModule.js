// The native module of react-native-keychain. `items` maps a service name to its stored item.
export function createFakeKeychainModule() {
  const fake = {
    api: {
      async getGenericPasswordForOptions({service}) {
        if (fake.readError) {
          throw fake.readError;
        }
        return fake.items.get(service) ?? false;
      },
      async setGenericPasswordForOptions({service, accessible}, username, password) {
        fake.items.set(service, {username, password, accessible});
        return {service, storage: 'keychain'};
      },
      async resetGenericPasswordForOptions({service}) {
        fake.items.delete(service);
        return true;
      },
    },

    resetState() {
      fake.items = new Map();
      fake.readError = null;
    },
  };
  return fake;
}
