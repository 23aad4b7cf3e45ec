import { act, screen, waitFor } from '@testing-library/react-native';

import { api } from '../../src/api/api.generated';
import { selectSessionToken, signedIn, signedOut } from '../../src/auth/authSlice';
import { signOut } from '../../src/auth/authThunks';
import { contextPagesApi } from '../../src/contexts/list/contextPagesApi';
import type { AppStore } from '../../src/state/store';
import {
  createContextListItem,
  createDeferred,
  createErrorResponse,
  createFakes,
  createPage,
  createPagedHandler,
  otherUser,
  recordCapture,
  renderApp,
  SESSION_TOKEN,
  startAppRuntime,
  stopApp,
  teamWorkspace,
  type Fakes,
} from '../support';

const TITLE = 'Acme renewal pricing';

const loadSegments = (store: AppStore) =>
  store.dispatch(api.endpoints.listSegments.initiate({ id: 'context-1' }, { subscribe: false }));

async function renderWithCachedList() {
  const fakes = createFakes();
  fakes.server.setResponse('GET /contexts', createPage([createContextListItem({ title: TITLE })]));
  const { store } = await renderApp(fakes);
  await waitFor(() => expect(fakes.keyValueStore.getStoredText()).toContain(TITLE));
  return { fakes, store };
}

it('opens a list from the cache, marked Offline, after an offline restart', async () => {
  const { fakes } = await renderWithCachedList();
  stopApp();
  fakes.setOnline(false);

  await renderApp(fakes);

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

it('shows the cached list while a slow request is pending', async () => {
  const { fakes } = await renderWithCachedList();
  stopApp();
  fakes.server.setResponse('GET /contexts', () => createDeferred().promise);

  await renderApp(fakes);

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

it('marks a list Offline when the network is up and the server is down', async () => {
  const { fakes } = await renderWithCachedList();
  stopApp();
  fakes.server.setReachable(false);

  await renderApp(fakes);

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

it('refetches the visible list on reconnecting', async () => {
  const { fakes } = await renderWithCachedList();
  act(() => fakes.setOnline(false));
  fakes.server.setResponse(
    'GET /contexts',
    createPage([createContextListItem({ title: 'Renamed' })])
  );

  act(() => fakes.setOnline(true));

  expect(await screen.findByText('Renamed')).toBeOnTheScreen();
});

describe('with a cached transcript that is no longer readable', () => {
  async function cacheUnreadableTranscript() {
    const fakes = createFakes();
    fakes.server.setResponse('GET /contexts/:id/segments', createPage([{ text: 'marzipan' }]));
    await loadSegments((await startAppRuntime(fakes)).store);
    await waitFor(() => expect(fakes.keyValueStore.getStoredText()).toContain('marzipan'));
    fakes.server.setResponse(
      'GET /contexts/:id/segments',
      createErrorResponse(404, 'context_not_found')
    );
    return fakes;
  }

  it('evicts it on the next connection', async () => {
    const fakes = await cacheUnreadableTranscript();
    stopApp();

    await startAppRuntime(fakes);

    await waitFor(() => expect(fakes.keyValueStore.getStoredText()).not.toContain('marzipan'));
  });

  it('evicts it when the server invalidates transcripts', async () => {
    const fakes = await cacheUnreadableTranscript();

    fakes.socket.receiveEvent('cache:invalidate', { tags: ['Segments'] });

    await waitFor(() => expect(fakes.keyValueStore.getStoredText()).not.toContain('marzipan'));
  });
});

it('clears the cache on sign-out', async () => {
  const { fakes, store } = await renderWithCachedList();

  await store.dispatch(signOut());

  await waitFor(() => expect(fakes.keyValueStore.getStoredText()).not.toContain(TITLE));
});

it('discards a slow response that was requested by the previous user', async () => {
  const fakes = createFakes();
  const slowResponse = createDeferred();
  fakes.server.setResponse('GET /contexts', ({ sessionToken }) =>
    sessionToken === SESSION_TOKEN ? slowResponse.promise : createPage([])
  );
  const { store } = await renderApp(fakes);
  await waitFor(() => expect(fakes.server.getRequests('GET /contexts')).not.toHaveLength(0));

  act(() => void store.dispatch(signedOut()));
  act(() => void store.dispatch(signedIn({ sessionToken: 'other-token', user: otherUser })));
  slowResponse.resolve(createPage([createContextListItem({ title: TITLE })]));

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  expect(fakes.keyValueStore.getStoredText()).not.toContain(TITLE);
});

describe('with 500 contexts and a 4 h transcript cached', () => {
  const contexts = Array.from({ length: 500 }, (_, index) =>
    createContextListItem({ id: `context-${index}`, title: `Call ${index} ${'語'.repeat(110)}` })
  );
  const segments = Array.from({ length: 3000 }, (_, index) => ({ index, text: '語'.repeat(250) }));

  async function fillCache(fakes: Fakes) {
    fakes.server.setResponse('GET /contexts', createPagedHandler(contexts));
    fakes.server.setResponse('GET /contexts/:id/segments', createPage(segments));
    const { store } = await startAppRuntime(fakes);
    await store.dispatch(api.endpoints.listWorkspaces.initiate());
    const loadNextPage = contextPagesApi.endpoints.listContextPages.initiate(
      { workspaceId: teamWorkspace.id },
      { direction: 'forward' }
    );
    let hasNextPage = true;
    while (hasNextPage) ({ hasNextPage } = await store.dispatch(loadNextPage));
    await loadSegments(store);
    await waitFor(() => expect(fakes.keyValueStore.getStoredText()).toContain('Call 99'));
    stopApp();
  }

  it('shows the list on an offline start', async () => {
    const fakes = createFakes();
    await fillCache(fakes);
    fakes.setOnline(false);

    await renderApp(fakes);

    expect(await screen.findByText(/^Call 0 /)).toBeOnTheScreen();
  });

  it('keeps the session on an offline start', async () => {
    const fakes = createFakes();
    await fillCache(fakes);
    fakes.setOnline(false);

    const { store } = await startAppRuntime(fakes);

    expect(selectSessionToken(store.getState())).toBe(SESSION_TOKEN);
  });

  it('keeps the upload queue on an offline start', async () => {
    const fakes = createFakes();
    await recordCapture(fakes, await renderApp(fakes));
    stopApp();
    await fillCache(fakes);
    fakes.setOnline(false);

    await renderApp(fakes);

    expect(await screen.findByText('Waiting for connection')).toBeOnTheScreen();
  });

  it('stores no value that Android would refuse to read', async () => {
    const fakes = createFakes();

    await fillCache(fakes);

    const keys = await fakes.keyValueStore.getAllKeys();
    await expect(Promise.all(keys.map(fakes.keyValueStore.getItem))).resolves.toHaveLength(
      keys.length
    );
  });
});
