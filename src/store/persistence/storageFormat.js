import {z} from 'zod';
import {filterValidColleagues} from '../../services/portal/parseColleagues';
import {MESSAGE_STATUS} from '../messages/messageStatus';
import {COUNTDOWN_SECONDS_OPTIONS} from '../settings/settingsSlice';

// Each record is the JSON of `{version, data}`. A change to a schema below needs a new version,
// a migration in readStoredState.js and a fixture in test/fixtures/.
export const FORMAT_VERSION = 1;

export const SETTINGS_KEY = 'settings';
export const PAIRING_KEY = 'pairing';
export const DIRECTORY_KEY = 'directory';
// Each message is a record of its own, so a write is small and damage stays in one message.
export const MESSAGE_KEY_PREFIX = 'message:';

const timeSchema = z.iso.datetime({offset: true});
const nullableTextSchema = z.string().nullable();

export const settingsSchema = z.object({
  countdownSeconds: z.literal(COUNTDOWN_SECONDS_OPTIONS),
  demoMode: z.boolean(),
});

export const pairingSchema = z.object({
  portalUrl: z.url(),
  userId: z.string(),
  userName: z.string(),
  pairedAt: timeSchema,
  revocationCode: nullableTextSchema,
});

export const directorySchema = z.object({
  portalUrl: z.string(),
  userId: z.string(),
  fetchedAt: timeSchema,
  colleagues: z.custom(Array.isArray).transform(filterValidColleagues),
});

export const messageSchema = z.object({
  localId: z.string(),
  portalUrl: nullableTextSchema,
  userId: nullableTextSchema,
  recipientId: z.string(),
  recipientName: z.string(),
  recipientDepartment: nullableTextSchema,
  body: z.string(),
  transcript: z.string(),
  status: z.enum(MESSAGE_STATUS),
  createdAt: timeSchema,
  sentAt: timeSchema.nullable(),
  error: nullableTextSchema,
  serverMessage: nullableTextSchema,
  mayHaveArrived: z.boolean(),
  demo: z.boolean(),
});
