import {z} from 'zod';
import {Reason, ServiceError} from '../../ServiceError.js';
import {getReasonForStatus, parseResult, postJson} from '../portalHttp.js';

// Bitrix24 also answers 401 and 403 for faults of the portal, so only the error code can show
// that a webhook is invalid.
const REASONS_BY_ERROR_CODE = new Map([
  ['INVALID_CREDENTIALS', Reason.CREDENTIAL_REJECTED],
  ['invalid_token', Reason.CREDENTIAL_REJECTED],
  ['expired_token', Reason.CREDENTIAL_REJECTED],
  ['insufficient_scope', Reason.MISSING_SCOPE],
  ['QUERY_LIMIT_EXCEEDED', Reason.RATE_LIMITED],
  ['OPERATION_TIME_LIMIT', Reason.RATE_LIMITED],
  ['USER_ID_EMPTY', Reason.RECIPIENT_UNAVAILABLE],
  ['USER_NOT_FOUND', Reason.RECIPIENT_UNAVAILABLE],
  ['CHAT_ID', Reason.RECIPIENT_UNAVAILABLE],
  ['CHAT_ID_EMPTY', Reason.RECIPIENT_UNAVAILABLE],
  ['CANCELED', Reason.RECIPIENT_UNAVAILABLE],
  ['ACCESS_ERROR', Reason.RECIPIENT_UNAVAILABLE],
  ['ACCESS_DENIED', Reason.PORTAL_UNAVAILABLE],
  ['ERROR_METHOD_NOT_FOUND', Reason.PORTAL_UNAVAILABLE],
  ['INVALID_REQUEST', Reason.PORTAL_UNAVAILABLE],
  ['MESSAGE_EMPTY', Reason.PORTAL_UNAVAILABLE],
  ['NO_AUTH_FOUND', Reason.PORTAL_UNAVAILABLE],
  ['OVERLOAD_LIMIT', Reason.PORTAL_UNAVAILABLE],
  ['PARAMS_ERROR', Reason.PORTAL_UNAVAILABLE],
  ['PORTAL_DELETED', Reason.PORTAL_UNAVAILABLE],
  ['WRONG_AUTH_TYPE', Reason.PORTAL_UNAVAILABLE],
  ['user_access_error', Reason.PORTAL_UNAVAILABLE],
]);

// PHP encodes an empty map as [].
const createMapSchema = valueSchema => z.union([z.record(z.string(), valueSchema), z.tuple([])]);

const batchSchema = z.object({
  result: createMapSchema(z.unknown()),
  result_error: createMapSchema(z.object({error: z.coerce.string()})),
});

function getReason(status, errorCode) {
  if (errorCode === undefined) {
    return getReasonForStatus(status);
  }
  // An undocumented code can be a PHP exception that was thrown after the message was saved.
  return REASONS_BY_ERROR_CODE.get(errorCode) ?? Reason.PORTAL_OUTCOME_UNKNOWN;
}

function createRestError(method, status, errorCode) {
  return new ServiceError(
    getReason(status, errorCode),
    `${method} failed with status ${status} and error code ${errorCode}`,
  );
}

/** Calls the REST API of the portal at `portalUrl` as the owner of the webhook. */
export function createRestClient(portalUrl, {userId, secret}, timeoutMs) {
  async function callMethod(method, parameters, resultSchema) {
    const {status, data} = await postJson({
      operation: method,
      url: `${portalUrl}/rest/${userId}/${secret}/${method}.json`,
      body: parameters,
      timeoutMs,
    });
    if (status !== 200 || data?.error !== undefined) {
      throw createRestError(method, status, data?.error);
    }
    return {result: parseResult(method, resultSchema, data?.result), total: data.total ?? 0};
  }

  /** Calls `method` once for each of at most 50 query strings, in one request. */
  async function callBatch(method, queries, resultSchema) {
    const commands = Object.fromEntries(
      queries.map((query, index) => [`call${index}`, `${method}?${query}`]),
    );
    const {result: batch} = await callMethod('batch', {halt: 1, cmd: commands}, batchSchema);
    const [failure] = Object.values(batch.result_error);
    if (failure) {
      throw createRestError(method, 200, failure.error);
    }
    return Object.keys(commands).map(key => parseResult(method, resultSchema, batch.result[key]));
  }

  return {callMethod, callBatch};
}
