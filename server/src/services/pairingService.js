import {isCredentialError, Reason, ServiceError} from '../ServiceError.js';
import {requireOnPremiseEdition} from './requireOnPremiseEdition.js';
import {generateToken, hashToken} from './secrets.js';

const CODE_LIFETIME_SECONDS = 5 * 60;

export function createPairingService({config, connector, repositories, credentials, rateLimits}) {
  async function verifyCodeOwner(account) {
    try {
      await credentials.verifyAccount(account);
      requireOnPremiseEdition(await credentials.runWithCredential(account, connector.getEdition));
    } catch (error) {
      // 401 and 403 end an existing pairing, and this phone has none yet.
      throw isCredentialError(error) ? new ServiceError(Reason.INVALID_CODE, error.message) : error;
    }
  }

  return {
    async issueCode({credentialId}) {
      const code = generateToken();
      const id = await repositories.pairingCodes.replaceCode({
        codeHash: hashToken(code),
        credentialId,
        lifetimeSeconds: CODE_LIFETIME_SECONDS,
      });
      const payload = {type: 'vestochka-pairing', version: 1, portalUrl: config.PUBLIC_URL, code};
      return {id, qrText: JSON.stringify(payload), lifetimeSeconds: CODE_LIFETIME_SECONDS};
    },

    /** Returns 'active', 'redeemed' or 'expired'. */
    async getCodeStatus({credentialId}, codeId) {
      return (await repositories.pairingCodes.findStatus(codeId, credentialId)) ?? 'expired';
    },

    async redeemCode(code, ipAddress) {
      await rateLimits.pairingByAddress.countRequest(ipAddress);
      const {status, account} = (await repositories.pairingCodes.findByHash(hashToken(code))) ?? {};
      if (status === 'expired') {
        throw new ServiceError(Reason.EXPIRED_CODE, 'code has expired');
      }
      if (status !== 'active') {
        throw new ServiceError(Reason.INVALID_CODE, 'code is unknown or already redeemed');
      }

      // The portal is called first, so that its outage leaves the code valid.
      await verifyCodeOwner(account);
      const token = generateToken();
      if (!(await repositories.pairingCodes.redeemCode(hashToken(code), hashToken(token)))) {
        throw new ServiceError(Reason.INVALID_CODE, 'code was redeemed by a concurrent request');
      }
      return {token, userId: account.userId, userName: account.userName};
    },

    async authenticateToken(token) {
      const account = await repositories.pairings.findAccount(hashToken(token));
      if (!account) {
        throw new ServiceError(Reason.INVALID_TOKEN, 'token is missing, unknown or revoked');
      }
      return account;
    },

    listPairings({userId}) {
      return repositories.pairings.listByUserId(userId);
    },

    revokePairing({userId}, pairingId) {
      return repositories.pairings.deleteById(pairingId, userId);
    },
  };
}
