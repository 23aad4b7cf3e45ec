import { nativeModules } from './support/fakeNativeModules';

import { systemKeychain } from '../../src/native/adapters/systemKeychain';

const { getGenericPasswordForOptions, setGenericPasswordForOptions } =
  nativeModules.RNKeychainManager;

it('stores the token on this device only, readable while locked', async () => {
  await systemKeychain.writeToken('token');

  expect(setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({ accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' }),
    'session',
    'token'
  );
});

it('rejects when the keychain refuses the token', async () => {
  setGenericPasswordForOptions.mockResolvedValueOnce(false);

  await expect(systemKeychain.writeToken('token')).rejects.toThrow('refused');
});

it('reads a stored token', async () => {
  getGenericPasswordForOptions.mockResolvedValueOnce({ password: 'token' });

  await expect(systemKeychain.readToken()).resolves.toBe('token');
});

it('reads null from an empty keychain', async () => {
  await expect(systemKeychain.readToken()).resolves.toBeNull();
});
