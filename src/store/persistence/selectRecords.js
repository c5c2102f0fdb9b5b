import {createLatestSelector} from '../createLatestSelector';
import {selectAllMessages} from '../messages/messageSelectors';
import {DIRECTORY_KEY, MESSAGE_KEY_PREFIX, PAIRING_KEY, SETTINGS_KEY} from './storageFormat';

/** Maps each storage key to the part of the state that it holds. */
export const selectRecords = createLatestSelector(
  [
    state => state.settings,
    state => state.pairing,
    state => state.directory.cache,
    selectAllMessages,
  ],
  (settings, pairing, directory, messages) => {
    const records = new Map([[SETTINGS_KEY, settings]]);
    if (pairing) {
      records.set(PAIRING_KEY, pairing);
    }
    if (directory) {
      records.set(DIRECTORY_KEY, directory);
    }
    messages.forEach(message => records.set(MESSAGE_KEY_PREFIX + message.localId, message));
    return records;
  },
);
