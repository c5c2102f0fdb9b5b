export const MAX_BODY_LENGTH = 1000;

/** The length as the portal counts it: Unicode code points after trimming. */
export function getBodyLength(body) {
  return Array.from(body.trim()).length;
}

/** Returns why a draft cannot be sent, or null when it can. */
export function getValidationError({recipient, body}) {
  const bodyLength = getBodyLength(body);
  if (bodyLength > MAX_BODY_LENGTH) {
    return 'bodyTooLong';
  }
  if (!recipient) {
    return 'recipientMissing';
  }
  return bodyLength === 0 ? 'bodyEmpty' : null;
}
