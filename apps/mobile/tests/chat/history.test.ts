import { waitFor } from '@testing-library/react-native';

import { historyApi, selectMessageHistory } from '../../src/chat/history/historyApi';
import { loadOlderMessages } from '../../src/chat/history/historyThunks';
import { createDeferred, createPage, startAppRuntime } from '../support';
import { CHAT_ID, createChatFakes, createMessage } from './fakeChat';

const MESSAGES_ROUTE = 'GET /chats/:id/messages';

async function openHistory(messageCount: number) {
  const fakes = createChatFakes({ messageCount });
  const { store } = await startAppRuntime(fakes);
  await store.dispatch(historyApi.endpoints.getMessageHistory.initiate({ id: CHAT_ID }));
  const getMessages = () => selectMessageHistory(store.getState(), CHAT_ID)?.items ?? [];
  const getSequences = () => getMessages().map(message => message.sequence);
  return { fakes, store, getMessages, getSequences };
}

function createDescendingRange(first: number, last: number) {
  return Array.from({ length: first - last + 1 }, (_, index) => first - index);
}

it('contains 45 missed messages and a live one, in order and once each', async () => {
  const { fakes, getSequences } = await openHistory(1);
  fakes.setOnline(false);
  fakes.storeMessages(45);

  fakes.setOnline(true);
  fakes.deliverMessage();

  await waitFor(() => expect(getSequences()).toEqual(createDescendingRange(47, 1)));
});

it('fetches the messages before a skipped sequence number', async () => {
  const { fakes, getSequences } = await openHistory(1);
  fakes.storeMessages(2);

  fakes.deliverMessage();

  await waitFor(() => expect(getSequences()).toEqual([4, 3, 2, 1]));
});

it('fetches until no gap remains after reconnecting', async () => {
  const { fakes, getSequences } = await openHistory(5);
  fakes.setOnline(false);
  fakes.storeMessages(250);

  fakes.setOnline(true);

  await waitFor(() => expect(getSequences()).toEqual(createDescendingRange(255, 1)));
});

it('adds a consecutive message without a request', async () => {
  const { fakes, getSequences } = await openHistory(1);

  fakes.deliverMessage();

  await waitFor(() => expect(getSequences()).toEqual([2, 1]));
  expect(fakes.server.getRequests(MESSAGES_ROUTE)).toHaveLength(1);
});

it('ignores a message that is delivered twice', async () => {
  const { fakes, getSequences } = await openHistory(2);

  fakes.socket.receiveEvent('message:new', createMessage(2));

  expect(getSequences()).toEqual([2, 1]);
});

it('keeps the identity of loaded messages when a new one arrives', async () => {
  const { fakes, getMessages } = await openHistory(30);
  const previousMessages = getMessages();

  fakes.deliverMessage();

  expect(getMessages().filter(message => !previousMessages.includes(message))).toHaveLength(1);
});

it('keeps a message that arrives during a refetch', async () => {
  const { fakes, getMessages } = await openHistory(1);
  const response = createDeferred();
  fakes.server.setResponse(MESSAGES_ROUTE, () => response.promise);
  fakes.socket.receiveEvent('cache:invalidate', { tags: ['Messages'] });
  fakes.deliverMessage({ body: 'Live' });

  response.resolve(createPage([createMessage(1, { body: 'Refetched' })]));

  await waitFor(() =>
    expect(getMessages()).toMatchObject([{ body: 'Live' }, { body: 'Refetched' }])
  );
});

it('refreshes the text of older pages on invalidation', async () => {
  const { fakes, store, getMessages } = await openHistory(60);
  await store.dispatch(loadOlderMessages(CHAT_ID));
  fakes.storedMessages[0] = createMessage(1, { body: 'Source removed' });

  fakes.socket.receiveEvent('cache:invalidate', { tags: ['Messages'] });

  await waitFor(() => expect(getMessages().at(-1)?.body).toBe('Source removed'));
});

it('appends an older page once when it is requested twice', async () => {
  const { store, getSequences } = await openHistory(100);

  await Promise.all([
    store.dispatch(loadOlderMessages(CHAT_ID)),
    store.dispatch(loadOlderMessages(CHAT_ID)),
  ]);

  expect(getSequences()).toEqual(createDescendingRange(100, 41));
});
