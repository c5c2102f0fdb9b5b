import {createAsyncStorage} from '@react-native-async-storage/async-storage';

const DATABASE_NAME = 'vestochka';

// Stores strings in SQLite. Each call is one transaction; concurrent calls run in any order.
export function createKeyValueStorage() {
  const storage = createAsyncStorage(DATABASE_NAME);

  return {
    getAllKeys: () => storage.getAllKeys(),
    getMany: keys => storage.getMany(keys),
    setMany: entries => storage.setMany(entries),
    removeMany: keys => storage.removeMany(keys),
  };
}
