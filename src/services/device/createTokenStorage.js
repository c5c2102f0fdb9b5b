import * as Keychain from 'react-native-keychain';

const KEYCHAIN_SERVICE = 'ru.vestochka.portal';
const KEYCHAIN_ACCOUNT = 'token';

// Keeps the portal token in the Keychain, where a backup cannot carry it to another phone.
export function createTokenStorage() {
  return {
    async readToken() {
      const credentials = await Keychain.getGenericPassword({service: KEYCHAIN_SERVICE});
      return credentials ? credentials.password : null;
    },

    async writeToken(token) {
      await Keychain.setGenericPassword(KEYCHAIN_ACCOUNT, token, {
        service: KEYCHAIN_SERVICE,
        accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      });
    },

    async deleteToken() {
      await Keychain.resetGenericPassword({service: KEYCHAIN_SERVICE});
    },
  };
}
