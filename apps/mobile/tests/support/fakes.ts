import { createFakePushGateway } from '../../dev/fakePushGateway';
import { SESSION_USER_KEY } from '../../src/auth/sessionService';
import { createSocketPushGateway } from '../../src/notifications/pushGateway';
import { createFakeDevice } from './fakeDevice';
import { createFakeServer } from './fakeServer';
import { createFakeSocket } from './fakeSocket';
import {
  createPage,
  currentUser,
  NOW,
  personalWorkspace,
  SESSION_TOKEN,
  teamWorkspace,
} from './fixtures';

export type Fakes = ReturnType<typeof createFakes>;

/** In-memory `AppDependencies`. By default `currentUser` is signed in to `teamWorkspace`. */
export function createFakes({ isSignedIn = true } = {}) {
  const device = createFakeDevice();
  const socket = createFakeSocket();
  const server = createFakeServer();
  let idCount = 0;

  server.setResponse('POST /auth/session', { sessionToken: SESSION_TOKEN, user: currentUser });
  server.setResponse('DELETE /auth/session');
  server.setResponse('GET /me', currentUser);
  server.setResponse('GET /invitations', createPage([]));
  server.setResponse('GET /sharing-counts', { pendingCount: 0, unreadCount: 0 });
  server.setResponse('GET /workspaces', createPage([personalWorkspace, teamWorkspace]));
  server.setResponse('GET /contexts', createPage([]));
  server.setResponse('GET /spaces', createPage([]));
  server.setResponse('GET /chats', createPage([]));
  server.setResponse('GET /chats/unread-count', { unreadCount: 0 });

  if (isSignedIn) {
    void device.sessionKeychain.writeToken(SESSION_TOKEN);
    device.keyValueStore.values.set(SESSION_USER_KEY, JSON.stringify(currentUser));
  }

  return {
    ...device,
    server,
    socket,
    pushGateway: createFakePushGateway(createSocketPushGateway(socket)),
    serverUrl: 'https://saidso.test',
    fetch: server.fetch,
    clock: { getTimeMs: jest.fn(() => Date.parse(NOW)) },
    generateId: () => `generated-id-${++idCount}`,
    reportError: jest.fn(),
    /** Connects or disconnects the network, the server and the socket together. */
    setOnline(isOnline: boolean) {
      server.setReachable(isOnline);
      device.networkMonitor.setOnline(isOnline);
      socket.setReachable(isOnline);
    },
  };
}
