import {resetNativeFakes} from '../../../test/fakes/native';
import {createKeyValueStorage} from './createKeyValueStorage';

beforeEach(resetNativeFakes);

test('reads the values that an earlier launch stored', async () => {
  await createKeyValueStorage().setMany({feed: '[]', settings: '{}'});

  const values = await createKeyValueStorage().getMany(['feed', 'settings']);

  expect(values).toEqual({feed: '[]', settings: '{}'});
});

test('reads a missing key as null', async () => {
  expect(await createKeyValueStorage().getMany(['feed'])).toEqual({feed: null});
});

test('removes only the given keys', async () => {
  const storage = createKeyValueStorage();
  await storage.setMany({feed: '[]', settings: '{}'});

  await storage.removeMany(['feed']);

  expect(await storage.getMany(['feed', 'settings'])).toEqual({feed: null, settings: '{}'});
});

test('lists the stored keys', async () => {
  const storage = createKeyValueStorage();
  await storage.setMany({feed: '[]', settings: '{}'});

  expect(await storage.getAllKeys()).toEqual(['feed', 'settings']);
});
