import {z} from 'zod';
import {Reason, ServiceError} from '../ServiceError.js';

const MAX_BODY_LENGTH = 1000;
// Characters that XML forbids: most control characters and lone surrogates. They are invalid in an
// XMPP stream, and a portal that removes them would store a text that a repeat cannot find.
const NON_TEXT_PATTERN = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const pairingSchema = z.object({code: z.string().trim()});
const messageSchema = z.object({
  localId: z.string().trim().pipe(z.guid()),
  recipientId: z.string().trim().min(1).max(255),
  body: z.string().transform(text => text.replace(NON_TEXT_PATTERN, ' ').trim()),
});

export function parsePairingRequest(requestBody) {
  const {data} = pairingSchema.safeParse(requestBody);
  if (!data) {
    throw new ServiceError(Reason.INVALID_CODE, 'code must be a string');
  }
  return data;
}

export function parseMessageRequest(requestBody) {
  const message = messageSchema.parse(requestBody);
  const bodyLength = Array.from(message.body).length;
  if (bodyLength < 1 || bodyLength > MAX_BODY_LENGTH) {
    throw new ServiceError(
      Reason.INVALID_BODY,
      `body must have 1 to ${MAX_BODY_LENGTH} code points, received ${bodyLength}`,
    );
  }
  return message;
}
