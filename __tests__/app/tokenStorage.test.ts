import Keychain from 'react-native-keychain';
import { tokenStorage } from '../../src/platform/native/tokenStorage';

const session = { token: 'token-1', userId: 'user-1', displayName: 'Zoë 山田' };

afterEach(async () => {
  jest.restoreAllMocks();
  await tokenStorage.clearSession();
});

test('the keychain holds the latest session until it is cleared', async () => {
  expect(await tokenStorage.readSession()).toBeNull();

  await tokenStorage.writeSession({ ...session, userId: 'user-0' });
  await tokenStorage.writeSession(session);
  expect(await tokenStorage.readSession()).toEqual(session);

  await tokenStorage.clearSession();
  expect(await tokenStorage.readSession()).toBeNull();
});

test('the session is readable while the phone is locked, and never leaves the device', async () => {
  const setPassword = jest.spyOn(Keychain, 'setGenericPassword');
  await tokenStorage.writeSession(session);

  expect(setPassword.mock.lastCall[2].accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});

test('a keychain entry with a missing field is no session', async () => {
  jest
    .spyOn(Keychain, 'getGenericPassword')
    .mockResolvedValue({ password: '{"token":"token-1"}' });

  expect(await tokenStorage.readSession()).toBeNull();
});

test('a failed keychain write rejects', async () => {
  jest
    .spyOn(Keychain, 'setGenericPassword')
    .mockRejectedValue(new Error('Keystore is unavailable'));

  await expect(tokenStorage.writeSession(session)).rejects.toThrow(
    'Keystore is unavailable',
  );
});
