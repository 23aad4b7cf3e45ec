import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorResponse, createFakes, renderApp, SESSION_TOKEN, stopApp } from '../support';

const SIGN_IN_LABEL = 'Continue with your work account';

async function pressSignIn() {
  await userEvent.press(await screen.findByRole('button', { name: SIGN_IN_LABEL }));
}

it('exchanges the identity token for a session and opens Home', async () => {
  const fakes = createFakes({ isSignedIn: false });
  await renderApp(fakes);

  await pressSignIn();

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  expect(fakes.server.getRequests('POST /auth/session')).toMatchObject([
    { body: { identityToken: 'identity-token' } },
  ]);
});

it('stores the session token only in the keychain', async () => {
  const fakes = createFakes({ isSignedIn: false });
  await renderApp(fakes);

  await pressSignIn();
  await screen.findByText('No conversations yet');

  expect(await fakes.sessionKeychain.readToken()).toBe(SESSION_TOKEN);
  expect(fakes.keyValueStore.getStoredText()).not.toContain(SESSION_TOKEN);
});

it('restores the session after a restart', async () => {
  const fakes = createFakes({ isSignedIn: false });
  await renderApp(fakes);
  await pressSignIn();
  await screen.findByText('No conversations yet');

  stopApp();
  await renderApp(fakes);

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
});

it('ignores a keychain token left by an earlier installation', async () => {
  const fakes = createFakes({ isSignedIn: false });
  await fakes.sessionKeychain.writeToken(SESSION_TOKEN);

  await renderApp(fakes);

  expect(screen.getByRole('button', { name: SIGN_IN_LABEL })).toBeOnTheScreen();
});

it('shows no error when the user cancels', async () => {
  const fakes = createFakes({ isSignedIn: false });
  fakes.identityProvider.requestIdentityToken.mockResolvedValue(null);
  await renderApp(fakes);

  await pressSignIn();

  await waitFor(() => expect(screen.getByRole('button', { name: SIGN_IN_LABEL })).toBeEnabled());
  expect(screen.queryByRole('alert')).toBeNull();
});

it('shows an error when the identity provider fails', async () => {
  const fakes = createFakes({ isSignedIn: false });
  fakes.identityProvider.requestIdentityToken.mockRejectedValue(new Error('discovery failed'));
  await renderApp(fakes);

  await pressSignIn();

  expect(await screen.findByText(/Sign-in didn’t finish/)).toBeOnTheScreen();
});

it('shows an error when the server is unreachable', async () => {
  const fakes = createFakes({ isSignedIn: false });
  fakes.server.setReachable(false);
  await renderApp(fakes);

  await pressSignIn();

  expect(await screen.findByText(/Can’t reach Saidso/)).toBeOnTheScreen();
});

it('returns to Sign-in with an explanation after a 401', async () => {
  const fakes = createFakes();
  await renderApp(fakes);
  fakes.server.setResponse('GET /contexts', createErrorResponse(401, 'unauthorized'));

  act(() => fakes.socket.receiveEvent('cache:invalidate', { tags: ['Contexts'] }));

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});
