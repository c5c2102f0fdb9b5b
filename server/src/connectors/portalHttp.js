import {request} from 'undici';
import {Reason, ServiceError} from '../ServiceError.js';
import {READ_TIMEOUT_MS} from './timeouts.js';

// Failures that occur before the request is written.
const CONNECT_ERROR_CODES = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'UND_ERR_CONNECT_TIMEOUT'];

/**
 * Resolves to `{status, data}`; `data` is undefined if the response has no JSON body.
 * It follows no redirect, which could take the secret and the message to another host.
 * Errors name `operation` and never `url`, which can contain a secret.
 */
export async function postJson({operation, url, headers, body, timeoutMs = READ_TIMEOUT_MS}) {
  // AbortSignal.timeout would keep every finished request in memory until its timer fires.
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), timeoutMs);
  try {
    const response = await request(url, {
      method: 'POST',
      headers: {'Content-Type': 'application/json', 'User-Agent': 'vestochka-server', ...headers},
      body: JSON.stringify(body),
      signal: abortController.signal,
    });
    return {status: response.statusCode, data: await response.body.json().catch(() => undefined)};
  } catch (error) {
    const code = abortController.signal.aborted ? `a timeout of ${timeoutMs} ms` : error.code;
    const reason = CONNECT_ERROR_CODES.includes(code)
      ? Reason.PORTAL_UNAVAILABLE
      : Reason.PORTAL_OUTCOME_UNKNOWN;
    throw new ServiceError(reason, `${operation} failed with ${code}`);
  } finally {
    clearTimeout(timer);
  }
}

/** Returns `data` as parsed by the Zod `schema`. The error leaves out `data`, which can be text. */
export function parseResult(operation, schema, data) {
  const result = schema.safeParse(data);
  if (!result.success) {
    const path = result.error.issues[0].path.join('.');
    throw new ServiceError(
      Reason.PORTAL_OUTCOME_UNKNOWN,
      `${operation} returned an unexpected result at path "${path}"`,
    );
  }
  return result.data;
}

/** A redirect or a 4xx status means that the call was not executed; any other status may follow it. */
export function getReasonForStatus(status) {
  return status >= 300 && status < 500 ? Reason.PORTAL_UNAVAILABLE : Reason.PORTAL_OUTCOME_UNKNOWN;
}
