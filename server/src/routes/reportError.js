import {ZodError} from 'zod';
import {Reason, ServiceError} from '../ServiceError.js';

function toServiceError(error, request) {
  if (error instanceof ServiceError) {
    return error;
  }
  if (error instanceof ZodError) {
    const fieldNames = error.issues.map(issue => issue.path.join('.')).join(', ');
    return new ServiceError(Reason.INVALID_REQUEST, `Invalid fields: ${fieldNames}`);
  }
  // Fastify and its plugins reject a malformed or oversized body and an invalid CSRF token.
  return error.statusCode < 500 ? new ServiceError(Reason.INVALID_REQUEST, error.code) : null;
}

/** Logs any error of a request and returns it as a ServiceError. */
export function reportError(error, request) {
  const serviceError = toServiceError(error, request);
  if (serviceError) {
    request.log.warn({err: serviceError}, 'Request failed');
    return serviceError;
  }
  request.log.error({err: error}, 'Request failed');
  return new ServiceError(Reason.INTERNAL_ERROR, error.message);
}
