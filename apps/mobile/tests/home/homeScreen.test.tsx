import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { RefreshControl, SectionList } from 'react-native';

import type { ContextListItem } from '../../src/api/api.generated';
import { HomeScreen } from '../../src/screens/HomeScreen';
import {
  createContextListItem,
  createDeferred,
  createErrorResponse,
  createFakes,
  createPage,
  createPagedHandler,
  getCurrentRoute,
  recordCapture,
  renderApp,
  stopApp,
} from '../support';

async function renderHome(contexts: ContextListItem[]) {
  const fakes = createFakes();
  fakes.server.setResponse('GET /contexts', createPagedHandler(contexts));
  await renderApp(fakes);
  await screen.findByText(contexts[0]?.title ?? 'No conversations yet');
  return fakes;
}

const getHome = () => within(screen.UNSAFE_getByType(HomeScreen));

it('offers one Capture button in the empty state', async () => {
  await renderHome([]);

  expect(screen.getAllByRole('button', { name: 'Capture' })).toHaveLength(1);
});

it('shows a skeleton while the first page loads', async () => {
  const fakes = createFakes();
  fakes.server.setResponse('GET /contexts', () => createDeferred().promise);

  await renderApp(fakes);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('loads the list with Retry after a server error', async () => {
  const fakes = createFakes();
  fakes.server.setResponse('GET /contexts', createErrorResponse(500, 'internal_error'));
  await renderApp(fakes);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  fakes.server.setResponse('GET /contexts', createPage([createContextListItem()]));

  await userEvent.press(retryButton);

  expect(await screen.findByText('Acme renewal pricing')).toBeOnTheScreen();
});

it('labels a ready row with its type, time, duration and privacy', async () => {
  await renderHome([createContextListItem({ isPrivate: true })]);

  expect(
    screen.getByLabelText('Acme renewal pricing, Sales call, 10:30 · 42 min, private')
  ).toBeOnTheScreen();
});

it('opens a context from its row', async () => {
  await renderHome([createContextListItem({ id: 'context-7' })]);

  await userEvent.press(screen.getByText('Acme renewal pricing'));

  expect(getCurrentRoute()).toMatchObject({ name: 'Context', params: { contextId: 'context-7' } });
});

it('opens Ask from the search field', async () => {
  await renderHome([]);

  await userEvent.press(screen.getByRole('button', { name: 'Search or ask anything' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'Ask' });
});

it('derives the progress of a processing context from its chunks', async () => {
  await renderHome([
    createContextListItem({ status: 'processing', chunkCount: 3, processedChunkCount: 2 }),
  ]);

  expect(screen.getByLabelText('Progress')).toHaveAccessibilityValue({ now: 50 });
});

it('names the cause of a failed context', async () => {
  await renderHome([createContextListItem({ status: 'failed', failureReason: 'decoding_failed' })]);

  expect(screen.getByText('Unreadable file')).toBeOnTheScreen();
});

it('reprocesses a failed context with Retry', async () => {
  const { server } = await renderHome([createContextListItem({ status: 'failed' })]);
  const processingContext = createContextListItem({ status: 'processing' });
  server.setResponse('POST /contexts/context-1/retry', () => {
    server.setResponse('GET /contexts', createPage([processingContext]));
    return processingContext;
  });

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Writing up…')).toBeOnTheScreen();
});

it('reports a Retry that did not reach the server', async () => {
  const { server } = await renderHome([createContextListItem({ status: 'failed' })]);
  server.setReachable(false);

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText(/Can’t reach Saidso/)).toBeOnTheScreen();
});

it('updates a row when the server invalidates the list', async () => {
  const { server, socket } = await renderHome([createContextListItem({ status: 'processing' })]);
  server.setResponse('GET /contexts', createPage([createContextListItem({ status: 'ready' })]));

  act(() => socket.receiveEvent('cache:invalidate', { tags: ['Contexts'] }));

  expect(await screen.findByText('Sales call')).toBeOnTheScreen();
});

it('refetches on pull to refresh', async () => {
  const { server } = await renderHome([createContextListItem()]);
  server.setResponse('GET /contexts', createPage([createContextListItem({ title: 'Renamed' })]));

  fireEvent(getHome().UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('Renamed')).toBeOnTheScreen();
});

it('shows a pending upload when the list has never loaded', async () => {
  const fakes = createFakes();
  fakes.server.setResponse('GET /contexts', createErrorResponse(500, 'internal_error'));
  await recordCapture(fakes, await renderApp(fakes));
  stopApp();
  fakes.setOnline(false);

  await renderApp(fakes);

  expect(await screen.findByText('Waiting for connection')).toBeOnTheScreen();
});

describe('paging', () => {
  const contexts = Array.from({ length: 70 }, (_, index) =>
    createContextListItem({ id: `context-${index}`, title: `Call ${index}` })
  );
  const getList = () => getHome().UNSAFE_getByType(SectionList);
  const getRows = () => getList().props.sections[0].data;

  it('appends the next 30 contexts at the end of the list', async () => {
    await renderHome(contexts);

    fireEvent(getList(), 'endReached');

    await waitFor(() => expect(getRows()).toHaveLength(60));
  });

  it('keeps every loaded page after an invalidation', async () => {
    const { server, socket } = await renderHome(contexts);
    fireEvent(getList(), 'endReached');
    await waitFor(() => expect(getRows()).toHaveLength(60));
    server.setResponse(
      'GET /contexts',
      createPagedHandler([createContextListItem({ id: 'newest', title: 'Newest' }), ...contexts])
    );

    act(() => socket.receiveEvent('cache:invalidate', { tags: ['Contexts'] }));

    await screen.findByText('Newest');
    expect(getRows()).toHaveLength(60);
  });

  it('loads the next page when the end is reached during a refetch', async () => {
    const { server, socket } = await renderHome(contexts);
    const refetch = createDeferred<void>();
    const handler = jest.fn(request =>
      refetch.promise.then(() => createPagedHandler(contexts)(request))
    );
    server.setResponse('GET /contexts', handler);
    act(() => socket.receiveEvent('cache:invalidate', { tags: ['Contexts'] }));
    await waitFor(() => expect(handler).toHaveBeenCalled());

    fireEvent(getList(), 'endReached');
    refetch.resolve();

    await waitFor(() => expect(getRows()).toHaveLength(60));
  });
});
