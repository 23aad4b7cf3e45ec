import { authorize } from 'react-native-app-auth';

import { createOpenIdProvider } from '../../src/native/adapters/openIdProvider';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));

const authorizeMock = authorize as jest.Mock;
const CLIENT = { issuer: 'https://login.example.com', clientId: 'saidso-mobile' };
const provider = createOpenIdProvider(CLIENT);

it('returns the identity token of a PKCE authorization', async () => {
  authorizeMock.mockResolvedValueOnce({ idToken: 'identity-token' });

  const identityToken = await provider.requestIdentityToken();

  expect(identityToken).toBe('identity-token');
  expect(authorizeMock).toHaveBeenCalledWith(expect.objectContaining({ ...CLIENT, usePKCE: true }));
});

it.each([
  ['Android', 'User cancelled flow'],
  ['iOS', 'The operation couldn’t be completed. (org.openid.appauth.general error -3.)'],
])('resolves to null when the user cancels on %s', async (_platform, message) => {
  authorizeMock.mockRejectedValueOnce(new Error(message));

  await expect(provider.requestIdentityToken()).resolves.toBeNull();
});

it('rejects when the provider is unreachable', async () => {
  authorizeMock.mockRejectedValueOnce(new Error('Network error'));

  await expect(provider.requestIdentityToken()).rejects.toThrow('Network error');
});
