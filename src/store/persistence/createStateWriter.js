import {selectRecords} from './selectRecords';
import {FORMAT_VERSION} from './storageFormat';

/** Writes the records that differ from the stored ones, one operation at a time. */
export function createStateWriter(keyValueStorage, getState) {
  // null until the stored state has been read, so that a failed read never leads to a write.
  let storedRecords = null;
  let lastOperation = Promise.resolve();

  function enqueueOperation(runOperation) {
    lastOperation = lastOperation.then(runOperation, runOperation);
    return lastOperation;
  }

  async function removeKeysOutside(records, keys) {
    const unusedKeys = keys.filter(key => !records.has(key));
    if (unusedKeys.length > 0) {
      await keyValueStorage.removeMany(unusedKeys);
      unusedKeys.forEach(key => storedRecords.delete(key));
    }
  }

  async function writeChangedRecords() {
    if (!storedRecords) {
      return;
    }
    const records = selectRecords(getState());
    await removeKeysOutside(records, [...storedRecords.keys()]);

    const changedKeys = [...records.keys()].filter(
      key => records.get(key) !== storedRecords.get(key),
    );
    if (changedKeys.length > 0) {
      const serializeRecord = key =>
        JSON.stringify({version: FORMAT_VERSION, data: records.get(key)});
      await keyValueStorage.setMany(
        Object.fromEntries(changedKeys.map(key => [key, serializeRecord(key)])),
      );
      changedKeys.forEach(key => storedRecords.set(key, records.get(key)));
    }
  }

  return {
    /** Declares that the current state is what the storage holds. */
    startWriting() {
      storedRecords = new Map(selectRecords(getState()));
    },

    /** Resolves once the current state is stored. The next call repeats a failed write. */
    writeChanges: () => enqueueOperation(writeChangedRecords),

    /** Removes every record that the state lacks, including damaged ones that were never loaded. */
    removeUnusedRecords: () =>
      enqueueOperation(async () => {
        const keys = await keyValueStorage.getAllKeys();
        await removeKeysOutside(selectRecords(getState()), keys);
      }),
  };
}
