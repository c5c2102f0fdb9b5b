import {Reason} from '../ServiceError.js';
import {requireOnPremiseEdition} from './requireOnPremiseEdition.js';
import {generateToken, hashToken} from './secrets.js';

export const SESSION_LIFETIME_SECONDS = 30 * 60;

/** Sessions of the voice page. */
export function createSessionService({connector, repositories, credentials, rateLimits}) {
  // An attempt is counted before the portal is called, so parallel guesses cannot exceed a limit.
  // Only a rejected credential stays counted: a portal outage must not lock employees out.
  async function authenticateWithRateLimit(credential, ipAddress) {
    await rateLimits.signInByUser.countRequest(credential.userId);
    await rateLimits.signInByAddress.countRequest(ipAddress);
    const refundAttempt = async () => {
      await rateLimits.signInByUser.refundRequest(credential.userId);
      await rateLimits.signInByAddress.refundRequest(ipAddress);
    };

    const user = await connector.authenticateUser(credential).catch(async error => {
      if (error.reason !== Reason.CREDENTIAL_REJECTED) {
        await refundAttempt();
      }
      throw error;
    });
    await refundAttempt();
    return user;
  }

  return {
    /** Returns the token of the new session. */
    async createSession(form, ipAddress) {
      const credential = connector.parseCredential(form);
      const {userName} = await authenticateWithRateLimit(credential, ipAddress);
      requireOnPremiseEdition(await connector.getEdition(credential));

      const token = generateToken();
      await repositories.sessions.insertWithCredential({
        tokenHash: hashToken(token),
        userId: credential.userId,
        userName,
        encryptedSecret: credentials.encryptCredential(credential),
        lifetimeSeconds: SESSION_LIFETIME_SECONDS,
      });
      return token;
    },

    findAccount(token) {
      return repositories.sessions.findAccount(hashToken(token));
    },

    deleteSession(token) {
      return repositories.sessions.deleteByTokenHash(hashToken(token));
    },
  };
}
