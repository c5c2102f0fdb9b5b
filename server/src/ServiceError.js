export const Reason = Object.freeze({
  NOT_FOUND: 'not_found',
  INVALID_REQUEST: 'invalid_request',
  INVALID_BODY: 'invalid_body',
  INVALID_CODE: 'invalid_code',
  EXPIRED_CODE: 'expired_code',
  INVALID_TOKEN: 'invalid_token',
  RATE_LIMITED: 'rate_limited',
  INTERNAL_ERROR: 'internal_error',

  MALFORMED_CREDENTIAL: 'malformed_credential',
  HOST_MISMATCH: 'host_mismatch',
  CREDENTIAL_REJECTED: 'credential_rejected',
  USER_DEACTIVATED: 'user_deactivated',
  MISSING_SCOPE: 'missing_scope',
  CLOUD_EDITION: 'cloud_edition',

  // The portal certainly did not execute the call.
  PORTAL_UNAVAILABLE: 'portal_unavailable',
  // The portal may have executed the call: a timeout, a reset connection or an unknown response.
  PORTAL_OUTCOME_UNKNOWN: 'portal_outcome_unknown',

  DIRECTORY_LOADING: 'directory_loading',
  RECIPIENT_UNAVAILABLE: 'recipient_unavailable',
  DELIVERY_UNKNOWN: 'delivery_unknown',
  // The outcome is unknown and the connector cannot read the chat.
  DELIVERY_UNVERIFIABLE: 'delivery_unverifiable',
});

/**
 * An expected failure. Routes turn `reason` into a response for the user. `message` goes to the
 * log, so it must contain no secret and no message text.
 */
export class ServiceError extends Error {
  name = 'ServiceError';

  constructor(reason, message, {retryAfterSeconds} = {}) {
    super(message);
    this.reason = reason;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function isCredentialError(error) {
  return [Reason.CREDENTIAL_REJECTED, Reason.USER_DEACTIVATED].includes(error.reason);
}
