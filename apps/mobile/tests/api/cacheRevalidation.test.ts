import { waitFor } from '@testing-library/react-native';

import { api, type CacheInvalidation } from '../../src/api/api.generated';
import { historyApi } from '../../src/chat/history/historyApi';
import { contextPagesApi } from '../../src/contexts/list/contextPagesApi';
import {
  createContextListItem,
  createDeferred,
  createErrorResponse,
  createFakes,
  createPage,
  startAppRuntime,
  teamWorkspace,
} from '../support';

const ROUTES = ['GET /contexts/:id', 'GET /contexts/:id/segments', 'GET /chats/:id/messages'];

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

/** Stores a list, two contexts with their transcripts, and one chat, that no screen is showing. */
async function fillCache() {
  const fakes = createFakes();
  fakes.server.setResponse('GET /contexts/:id', { title: 'Call' });
  fakes.server.setResponse('GET /contexts/:id/segments', createPage([{ text: 'marzipan' }]));
  fakes.server.setResponse('GET /chats/:id/messages', createPage([]));
  const { store } = await startAppRuntime(fakes);
  await waitFor(() => expect(fakes.socket.isConnected()).toBe(true));
  const options = { subscribe: false };
  for (const id of ['context-1', 'context-2']) {
    void store.dispatch(api.endpoints.getContext.initiate({ id }, options));
    void store.dispatch(api.endpoints.listSegments.initiate({ id }, options));
  }
  void store.dispatch(historyApi.endpoints.getMessageHistory.initiate({ id: 'chat-1' }, options));
  const filter = { workspaceId: teamWorkspace.id };
  void store.dispatch(contextPagesApi.endpoints.listContextPages.initiate(filter, options));
  await jest.advanceTimersByTimeAsync(1000);

  const countRequests = () => ROUTES.map(route => fakes.server.getRequests(route).length);
  const initialCounts = countRequests();

  async function countRefetches() {
    await jest.advanceTimersByTimeAsync(4000);
    const [contexts, transcripts, chats] = countRequests().map(
      (count, index) => count - (initialCounts[index] ?? 0)
    );
    return { contexts, transcripts, chats };
  }

  return { fakes, countRefetches };
}

it.each<[string, CacheInvalidation, object]>([
  [
    'nothing for a completed to-do',
    { tags: ['Contexts', 'Todos'] },
    { contexts: 0, transcripts: 0, chats: 0 },
  ],
  [
    'only chats for a changed citation',
    { tags: ['Chats', 'Messages'] },
    { contexts: 0, transcripts: 0, chats: 1 },
  ],
  [
    'one context for its changed transcript',
    { tags: ['Segments'], contextId: 'context-1' },
    { contexts: 1, transcripts: 1, chats: 0 },
  ],
])('refetches %s', async (_title, invalidation, expectedCounts) => {
  const { fakes, countRefetches } = await fillCache();

  fakes.socket.receiveEvent('cache:invalidate', invalidation);

  expect(await countRefetches()).toEqual(expectedCounts);
});

it('refetches no transcript of a readable context on reconnecting', async () => {
  const { fakes, countRefetches } = await fillCache();
  fakes.setOnline(false);

  fakes.setOnline(true);

  expect(await countRefetches()).toMatchObject({ transcripts: 0, chats: 1 });
});

it('refetches no context that a refetched list contains on reconnecting', async () => {
  const { fakes, countRefetches } = await fillCache();
  fakes.setOnline(false);
  fakes.server.setResponse(
    'GET /contexts',
    createPage([createContextListItem({ id: 'context-1' })])
  );

  fakes.setOnline(true);

  expect(await countRefetches()).toMatchObject({ contexts: 1 });
  expect(fakes.server.getRequests('GET /contexts/context-1')).toHaveLength(1);
});

it('refetches one stored query at a time', async () => {
  const { fakes, countRefetches } = await fillCache();
  fakes.setOnline(false);
  for (const route of ROUTES) fakes.server.setResponse(route, () => createDeferred().promise);

  fakes.setOnline(true);

  expect(Object.values(await countRefetches()).sort()).toEqual([0, 0, 1]);
});

it('evicts the transcript of a context that became unreadable while offline', async () => {
  const { fakes } = await fillCache();
  fakes.setOnline(false);
  fakes.server.setResponse('GET /contexts/:id', createErrorResponse(404, 'context_not_found'));

  fakes.setOnline(true);

  await waitFor(() => expect(fakes.keyValueStore.getStoredText()).not.toContain('marzipan'));
});
