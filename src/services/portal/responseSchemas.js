import {z} from 'zod';

// The entries are validated one by one, so that a malformed entry does not reject the list.
export const directoryResponseSchema = z.object({colleagues: z.custom(Array.isArray)});

export const pairingResponseSchema = z.object({
  token: z.string().min(1),
  userId: z.string().min(1),
  userName: z.string(),
});

export const messageResponseSchema = z.object({
  messageId: z.string().min(1),
  sentAt: z.iso.datetime({offset: true}),
});

export const errorResponseSchema = z.object({
  error: z.object({code: z.string(), message: z.string().catch('')}),
});
