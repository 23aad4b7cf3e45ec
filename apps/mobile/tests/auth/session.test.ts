import { waitFor } from '@testing-library/react-native';

import { api } from '../../src/api/api.generated';
import { selectSession, selectSessionToken, signedIn, signedOut } from '../../src/auth/authSlice';
import { signOut } from '../../src/auth/authThunks';
import {
  createDeferred,
  createErrorResponse,
  createFakes,
  currentUser,
  SESSION_TOKEN,
  startAppRuntime,
} from '../support';

it('sends the session token as a bearer header', async () => {
  const fakes = createFakes();
  const { store } = await startAppRuntime(fakes);

  await store.dispatch(api.endpoints.getCurrentUser.initiate());

  expect(fakes.server.getRequests('GET /me')).toMatchObject([{ sessionToken: SESSION_TOKEN }]);
});

it('deletes the stored token after a 401', async () => {
  const fakes = createFakes();
  fakes.server.setResponse('GET /me', createErrorResponse(401, 'unauthorized'));
  const { store } = await startAppRuntime(fakes);

  await store.dispatch(api.endpoints.getCurrentUser.initiate());

  await waitFor(async () => expect(await fakes.sessionKeychain.readToken()).toBeNull());
});

it('ignores a 401 for an older token', async () => {
  const fakes = createFakes();
  const response = createDeferred();
  fakes.server.setResponse('POST /contexts/:id/retry', () => response.promise);
  const { store } = await startAppRuntime(fakes);
  const request = store.dispatch(api.endpoints.retryContext.initiate({ id: 'context-1' }));
  await waitFor(() => expect(fakes.server.getRequests('POST /contexts/:id/retry')).toHaveLength(1));
  store.dispatch(signedIn({ sessionToken: 'new-token', user: currentUser }));

  response.resolve(createErrorResponse(401, 'unauthorized'));
  await request;

  expect(selectSessionToken(store.getState())).toBe('new-token');
});

it('connects the socket with the new token after signing in again', async () => {
  const fakes = createFakes();
  const { store } = await startAppRuntime(fakes);

  store.dispatch(signedOut());
  store.dispatch(signedIn({ sessionToken: 'new-token', user: currentUser }));

  expect(fakes.socket.handshakeTokens).toEqual([SESSION_TOKEN, 'new-token']);
});

it('revokes the session on sign-out', async () => {
  const fakes = createFakes();
  const { store } = await startAppRuntime(fakes);

  await store.dispatch(signOut());

  expect(fakes.server.getRequests('DELETE /auth/session')).toMatchObject([
    { sessionToken: SESSION_TOKEN },
  ]);
});

it('disconnects the socket on sign-out', async () => {
  const fakes = createFakes();
  const { store } = await startAppRuntime(fakes);

  await store.dispatch(signOut());

  expect(fakes.socket.isConnected()).toBe(false);
});

it('signs out when the server is unreachable', async () => {
  const fakes = createFakes();
  const { store } = await startAppRuntime(fakes);
  fakes.server.setReachable(false);

  await store.dispatch(signOut());

  expect(selectSession(store.getState())).toBeNull();
});
