import {parseJson} from '../../utils/parseJson';
import {belongsToSender} from '../pairing/sender';
import {
  DIRECTORY_KEY,
  directorySchema,
  FORMAT_VERSION,
  MESSAGE_KEY_PREFIX,
  messageSchema,
  PAIRING_KEY,
  pairingSchema,
  SETTINGS_KEY,
  settingsSchema,
} from './storageFormat';

/** The storage was written by a later release. */
export class UnsupportedFormatError extends Error {}

/** Reads every record and skips the damaged ones. Rejects if the storage cannot be read. */
export async function readStoredState(keyValueStorage) {
  const keys = await keyValueStorage.getAllKeys();
  const textsByKey = await keyValueStorage.getMany(keys);

  function parseRecord(key, schema) {
    const record = parseJson(textsByKey[key]);
    if (record?.version > FORMAT_VERSION) {
      throw new UnsupportedFormatError(
        `Record ${key} has version ${record.version}, expected at most ${FORMAT_VERSION}`,
      );
    }
    return schema.safeParse(record?.data).data ?? null;
  }

  const pairing = parseRecord(PAIRING_KEY, pairingSchema);
  const directory = parseRecord(DIRECTORY_KEY, directorySchema);
  return {
    settings: parseRecord(SETTINGS_KEY, settingsSchema),
    pairing,
    directory: directory && belongsToSender(directory, pairing) ? directory : null,
    messages: keys
      .filter(key => key.startsWith(MESSAGE_KEY_PREFIX))
      .map(key => parseRecord(key, messageSchema))
      .filter(Boolean),
  };
}
