import { api } from '../../src/api/api.generated';
import { selectSessionToken, signedIn } from '../../src/auth/authSlice';
import { selectIsOffline } from '../../src/state/connectivitySlice';
import { watchState } from '../../src/state/watchState';
import {
  createDeferred,
  createErrorResponse,
  createFakes,
  currentUser,
  SESSION_TOKEN,
  startAppRuntime,
} from '../support';

const RECONNECT_INTERVAL_MS = 5000;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

it('goes offline when a request times out', async () => {
  const fakes = createFakes();
  fakes.server.setResponse('GET /me', () => createDeferred().promise);
  const { store } = await startAppRuntime(fakes);

  void store.dispatch(api.endpoints.getCurrentUser.initiate());
  await jest.advanceTimersByTimeAsync(16_000);

  expect(selectIsOffline(store.getState())).toBe(true);
});

it('goes online without user action when the server returns', async () => {
  const fakes = createFakes();
  fakes.server.setReachable(false);
  const { store } = await startAppRuntime(fakes);
  await store.dispatch(api.endpoints.getCurrentUser.initiate());

  fakes.server.setReachable(true);
  await jest.advanceTimersByTimeAsync(RECONNECT_INTERVAL_MS);

  expect(selectIsOffline(store.getState())).toBe(false);
});

it('detects an expired session after the server ends the socket', async () => {
  const fakes = createFakes();
  const { store } = await startAppRuntime(fakes);
  fakes.server.setResponse('GET /me', createErrorResponse(401, 'unauthorized'));

  fakes.socket.disconnect();
  await jest.advanceTimersByTimeAsync(RECONNECT_INTERVAL_MS);

  expect(store.getState().auth).toMatchObject({ session: null, hasExpired: true });
});

it('signs out once, and uses the new token, when a session expires during a restart', async () => {
  const fakes = createFakes();
  const { store } = await startAppRuntime(fakes);
  fakes.server.setResponse('GET /me', ({ sessionToken }) =>
    sessionToken === SESSION_TOKEN ? createErrorResponse(401, 'unauthorized') : currentUser
  );
  const sessionTokens: (string | null)[] = [];
  watchState(store, selectSessionToken, sessionToken => sessionTokens.push(sessionToken));

  fakes.socket.setReachable(false);
  fakes.server.setReachable(false);
  await jest.advanceTimersByTimeAsync(RECONNECT_INTERVAL_MS);
  fakes.server.setReachable(true);
  await jest.advanceTimersByTimeAsync(RECONNECT_INTERVAL_MS);
  fakes.socket.setReachable(true);
  store.dispatch(signedIn({ sessionToken: 'new-token', user: currentUser }));
  await jest.advanceTimersByTimeAsync(2 * RECONNECT_INTERVAL_MS);

  expect(sessionTokens).toEqual([null, 'new-token']);
  expect(fakes.socket.handshakeTokens).toEqual([SESSION_TOKEN, 'new-token']);
});

it('replaces a socket that did not report the loss of its network', async () => {
  const fakes = createFakes();
  await startAppRuntime(fakes);
  fakes.networkMonitor.setOnline(false);

  fakes.networkMonitor.setOnline(true);

  expect(fakes.socket.handshakeTokens).toHaveLength(2);
});

it('limits refetches while one route fails and another succeeds', async () => {
  const fakes = createFakes();
  const { store } = await startAppRuntime(fakes);
  fakes.server.setResponse('GET /workspaces', new Response('Bad gateway', { status: 502 }));
  fakes.server.setResponse(
    'GET /me',
    () => new Promise(resolve => setTimeout(() => resolve({}), 100))
  );

  void store.dispatch(api.endpoints.listWorkspaces.initiate());
  void store.dispatch(api.endpoints.getCurrentUser.initiate());
  await jest.advanceTimersByTimeAsync(1.5 * RECONNECT_INTERVAL_MS);

  expect(fakes.server.getRequests('GET /workspaces')).toHaveLength(3);
});
