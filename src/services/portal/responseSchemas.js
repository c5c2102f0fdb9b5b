import {z} from 'zod';

const nameSchema = z
  .string()
  .nullish()
  .transform(text => text?.trim() ?? '');
const optionalTextSchema = nameSchema.transform(text => text || null);

export const colleagueSchema = z
  .object({
    id: z.string().min(1),
    firstName: nameSchema,
    lastName: nameSchema,
    middleName: optionalTextSchema,
    department: optionalTextSchema,
    position: optionalTextSchema,
    active: z.boolean(),
  })
  .refine(({firstName, lastName}) => firstName !== '' || lastName !== '');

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
