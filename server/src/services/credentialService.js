import {isCredentialError} from '../ServiceError.js';
import {decryptSecret, deriveKey, encryptSecret} from './secrets.js';

// A dismissed employee must lose access within five minutes.
const VERIFICATION_INTERVAL_SECONDS = 4 * 60;

export function createCredentialService({config, connector, repositories}) {
  const key = deriveKey(config.ENCRYPTION_KEY, 'portal credentials');

  /** Runs `callConnector` as the employee. A rejected credential is deleted with its pairings. */
  async function runWithCredential(account, callConnector) {
    try {
      return await callConnector({userId: account.userId, secret: decryptSecret(key, account)});
    } catch (error) {
      if (isCredentialError(error)) {
        await repositories.credentials.deleteById(account.credentialId);
      }
      throw error;
    }
  }

  return {
    runWithCredential,

    encryptCredential(credential) {
      return encryptSecret(key, credential);
    },

    /** Throws unless the portal has recently confirmed the employee. */
    async verifyAccount(account) {
      if (account.secondsSinceVerification >= VERIFICATION_INTERVAL_SECONDS) {
        const {userName} = await runWithCredential(account, connector.authenticateUser);
        await repositories.credentials.markVerified(account.credentialId, userName);
      }
    },

    async verifyEncryptionKey() {
      const account = await repositories.credentials.findLatestAccount();
      if (!account) {
        return;
      }
      try {
        decryptSecret(key, account);
      } catch (cause) {
        throw new Error('ENCRYPTION_KEY does not decrypt the credentials in this database', {
          cause,
        });
      }
    },
  };
}
