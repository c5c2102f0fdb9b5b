import compress from '@fastify/compress';
import {Reason} from '../ServiceError.js';
import {addResponseTimeout} from './addResponseTimeout.js';
import {getApiError} from './apiErrors.js';
import {reportError} from './reportError.js';
import {parseMessageRequest, parsePairingRequest} from './requestBodies.js';

function sendError(reply, {reason, retryAfterSeconds}) {
  const {statusCode, code, message} = getApiError(reason);
  if (retryAfterSeconds) {
    reply.header('Retry-After', retryAfterSeconds);
  }
  return reply.code(statusCode).send({error: {code, message}});
}

/** The calls of docs/openapi.yaml. */
export async function registerApiRoutes(api, {services}) {
  const {credentials, deliveries, directory, pairings} = services;

  await api.register(compress, {encodings: ['gzip'], globalDecompression: false});
  api.setErrorHandler((error, request, reply) => sendError(reply, reportError(error, request)));
  api.setNotFoundHandler((request, reply) => sendError(reply, {reason: Reason.NOT_FOUND}));

  async function authenticatePhone(request) {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    request.account = await pairings.authenticateToken(token);
    return request.account;
  }

  async function createPairing(request) {
    return pairings.redeemCode(parsePairingRequest(request.body).code, request.ip);
  }

  // The account is not verified, so that a phone can unpair while the portal is down.
  async function deletePairing(request, reply) {
    const account = await authenticatePhone(request);
    await pairings.revokePairing(account, account.pairingId);
    reply.code(204);
  }

  async function listColleagues(request, reply) {
    const account = await authenticatePhone(request);
    await credentials.verifyAccount(account);
    reply.type('application/json; charset=utf-8');
    return directory.getDirectoryJson(account);
  }

  async function sendMessage(request) {
    const account = await authenticatePhone(request);
    await credentials.verifyAccount(account);
    return deliveries.deliverMessage(account, parseMessageRequest(request.body));
  }

  api.post('/v1/pairing', addResponseTimeout(Reason.PORTAL_UNAVAILABLE, createPairing));
  api.delete('/v1/pairing', addResponseTimeout(Reason.PORTAL_UNAVAILABLE, deletePairing));
  api.get('/v1/colleagues', addResponseTimeout(Reason.DIRECTORY_LOADING, listColleagues));
  api.post('/v1/messages', addResponseTimeout(Reason.DELIVERY_UNKNOWN, sendMessage));
}
