import {nativeFakes, resetNativeFakes} from '../../../test/fakes/native';
import {createTokenStorage} from './createTokenStorage';

beforeEach(resetNativeFakes);

test('reads null when no token is stored', async () => {
  expect(await createTokenStorage().readToken()).toBeNull();
});

test('reads the token that an earlier launch stored', async () => {
  await createTokenStorage().writeToken('token-1');

  expect(await createTokenStorage().readToken()).toBe('token-1');
});

test('stores the token for this device only', async () => {
  await createTokenStorage().writeToken('token-1');

  expect(nativeFakes.keychain.items.get('ru.vestochka.portal').accessible).toBe(
    'AccessibleWhenUnlockedThisDeviceOnly',
  );
});

test('deletes the token', async () => {
  const tokenStorage = createTokenStorage();
  await tokenStorage.writeToken('token-1');

  await tokenStorage.deleteToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

test('rejects when the Keychain cannot be read', async () => {
  nativeFakes.keychain.readError = new Error('User interaction is not allowed.');

  await expect(createTokenStorage().readToken()).rejects.toThrow(
    'User interaction is not allowed.',
  );
});
