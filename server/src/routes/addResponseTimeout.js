import pTimeout from 'p-timeout';
import {ServiceError} from '../ServiceError.js';
import {reportError} from './reportError.js';

// The app stops waiting after 10 s, and the API responds within 8 s.
const RESPONSE_TIMEOUT_MS = 7500;

/**
 * Wraps a route handler so that a late request fails with `timeoutReason`. The handler keeps running.
 * Fastify's `handlerTimeout` does not fire for a request with a body:
 * https://github.com/fastify/fastify/pull/6725
 */
export function addResponseTimeout(timeoutReason, handleRequest) {
  return (request, reply) => {
    const result = handleRequest(request, reply);
    return pTimeout(result, {
      milliseconds: RESPONSE_TIMEOUT_MS,
      fallback() {
        result.catch(error => reportError(error, request));
        throw new ServiceError(timeoutReason, `No result after ${RESPONSE_TIMEOUT_MS} ms`);
      },
    });
  };
}
