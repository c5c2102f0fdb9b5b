import {truncateText} from '../../utils/truncateText';
import {PORTAL_ERROR, PortalError} from './PortalError';
import {errorResponseSchema} from './responseSchemas';

const MAX_SERVER_MESSAGE_LENGTH = 200;
const HTML_TAG_PATTERN = /<[a-z!/]/i;

const ERROR_BY_API_CODE = new Map([
  ['cloud_edition', PORTAL_ERROR.cloudEdition],
  ['delivery_unknown', PORTAL_ERROR.deliveryUnknown],
  ['expired_code', PORTAL_ERROR.expiredCode],
  ['invalid_code', PORTAL_ERROR.invalidCode],
  ['recipient_unavailable', PORTAL_ERROR.recipientUnavailable],
]);

function sanitizeServerMessage(message) {
  const text = message.replace(/\s+/g, ' ').trim();
  if (text === '' || HTML_TAG_PATTERN.test(text)) {
    return null;
  }
  return truncateText(text, MAX_SERVER_MESSAGE_LENGTH);
}

/** Converts an axios response with an error status, received for `requestUrl`, to a PortalError. */
export function createResponseError(response, requestUrl) {
  const apiError = errorResponseSchema.safeParse(response.data).data?.error;
  if (!apiError) {
    // The body is not the portal's, so the status belongs to a proxy or a login page.
    return new PortalError(PORTAL_ERROR.unexpectedResponse);
  }

  if (response.status !== 401 && response.status !== 403) {
    const code = ERROR_BY_API_CODE.get(apiError.code) ?? PORTAL_ERROR.rejected;
    return new PortalError(code, sanitizeServerMessage(apiError.message));
  }

  // iOS follows a redirect without the Authorization header, so this status is not about the token.
  const {responseURL} = response.request;
  if (responseURL && responseURL !== requestUrl) {
    return new PortalError(PORTAL_ERROR.unexpectedResponse);
  }
  return new PortalError(
    response.status === 401 ? PORTAL_ERROR.invalidToken : PORTAL_ERROR.userDeactivated,
  );
}
