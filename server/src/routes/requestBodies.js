import {z} from 'zod';
import {Reason, ServiceError} from '../ServiceError.js';

const MAX_BODY_LENGTH = 1000;

const pairingSchema = z.object({code: z.string().trim()});
const messageSchema = z.object({
  localId: z.string().trim().pipe(z.guid()),
  recipientId: z.string().trim().min(1).max(255),
  body: z.string().trim(),
});

export function parsePairingRequest(requestBody) {
  const {data} = pairingSchema.safeParse(requestBody);
  if (!data) {
    throw new ServiceError(Reason.INVALID_CODE, 'code must be a string');
  }
  return data;
}

export function parseMessageRequest(requestBody) {
  const {localId, recipientId, body} = messageSchema.parse(requestBody);
  const bodyLength = Array.from(body).length;
  if (bodyLength < 1 || bodyLength > MAX_BODY_LENGTH) {
    throw new ServiceError(
      Reason.INVALID_BODY,
      `body must have 1 to ${MAX_BODY_LENGTH} code points, received ${bodyLength}`,
    );
  }
  // The JSON parsers of portals reject a lone surrogate.
  return {localId, recipientId, body: body.toWellFormed()};
}
