import {Reason, ServiceError} from '../../ServiceError.js';

// Finds the webhook in pasted text, with or without a scheme, a method, a query or quotes.
const WEBHOOK_PATTERN =
  /(?<host>[\p{L}\d._-]+)(?::\d+)?(?:\/[\w.-]+)*?\/rest\/(?:api\/)?(?<userId>[1-9]\d{0,9})\/(?<secret>[a-z\d]+)/iu;
const MAX_TEXT_LENGTH = 500;

/** Returns the webhook's user id and secret. The pasted host is compared but never called. */
export function parseWebhook(text, portalUrl) {
  const match = WEBHOOK_PATTERN.exec(text.trim().slice(0, MAX_TEXT_LENGTH));
  if (!match) {
    throw new ServiceError(Reason.MALFORMED_CREDENTIAL, 'webhook has no /rest/<id>/<secret> path');
  }
  const {host, userId, secret} = match.groups;
  if (URL.parse(`https://${host}`)?.hostname !== new URL(portalUrl).hostname) {
    throw new ServiceError(Reason.HOST_MISMATCH, 'webhook host differs from that of BITRIX24_URL');
  }
  return {userId, secret};
}
