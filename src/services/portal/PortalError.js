export const PORTAL_ERROR = {
  cloudEdition: 'cloudEdition',
  deliveryUnknown: 'deliveryUnknown',
  directoryTooLarge: 'directoryTooLarge',
  expiredCode: 'expiredCode',
  invalidCode: 'invalidCode',
  invalidToken: 'invalidToken',
  offline: 'offline',
  pairingChanged: 'pairingChanged',
  recipientUnavailable: 'recipientUnavailable',
  rejected: 'rejected',
  storageFailed: 'storageFailed',
  timeout: 'timeout',
  unexpectedResponse: 'unexpectedResponse',
  unreachable: 'unreachable',
  unsupportedVersion: 'unsupportedVersion',
  userDeactivated: 'userDeactivated',
};

/**
 * A portal call that failed or could not start. `code` is a PORTAL_ERROR value, and
 * `serverMessage` is the portal's own Russian text, if it sent any.
 * It has no `cause`, because an axios error holds the request headers and so the token.
 */
export class PortalError extends Error {
  constructor(code, serverMessage = null) {
    super(`Portal call failed with code ${code}`);
    this.name = 'PortalError';
    this.code = code;
    this.serverMessage = serverMessage;
  }
}

/** A rejection handler for a storage operation that a portal call depends on. */
export function throwStorageError() {
  throw new PortalError(PORTAL_ERROR.storageFailed);
}

/** Returns the fields of a PortalError for an action. Any other error is a defect and is rethrown. */
export function serializeError(error) {
  if (!(error instanceof PortalError)) {
    throw error;
  }
  return {code: error.code, serverMessage: error.serverMessage};
}
