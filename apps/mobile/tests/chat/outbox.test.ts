import { waitFor } from '@testing-library/react-native';

import { sessionRejected, signedIn, signedOut } from '../../src/auth/authSlice';
import { selectOutboxEntries } from '../../src/chat/outbox/outboxSlice';
import type { AppDependencies } from '../../src/dependencies';
import { currentUser, otherUser, SESSION_TOKEN, startAppRuntime, stopApp } from '../support';
import { CHAT_ID, createChatFakes } from './fakeChat';

async function startOutbox(dependencies: AppDependencies) {
  const { store, services } = await startAppRuntime(dependencies);
  return {
    store,
    outbox: services.outbox,
    enqueueMessages: (...bodies: string[]) =>
      bodies.forEach(body => services.outbox.enqueueMessage({ chatId: CHAT_ID, body })),
    getQueuedBodies: () => selectOutboxEntries(store.getState()).map(entry => entry.message.body),
  };
}

it('sends queued messages in order when the server comes back', async () => {
  const fakes = createChatFakes();
  fakes.socket.setReachable(false);
  const { enqueueMessages, getQueuedBodies } = await startOutbox(fakes);
  enqueueMessages('One', 'Two', 'Three');

  fakes.socket.setReachable(true);

  await waitFor(() => expect(getQueuedBodies()).toEqual([]));
  expect(fakes.getStoredBodies()).toEqual(['One', 'Two', 'Three']);
});

it('sends queued messages in order after a restart', async () => {
  const fakes = createChatFakes();
  fakes.setOnline(false);
  const bodies = Array.from({ length: 12 }, (_, index) => `Message ${index}`);
  const { enqueueMessages } = await startOutbox(fakes);
  enqueueMessages(...bodies);
  await waitFor(() => expect(fakes.keyValueStore.getStoredText()).toContain('Message 11'));
  stopApp();

  fakes.setOnline(true);
  await startOutbox(fakes);

  await waitFor(() => expect(fakes.getStoredBodies()).toEqual(bodies));
});

it('resends the same clientId after a lost acknowledgement and a restart', async () => {
  const fakes = createChatFakes();
  fakes.socket.emitWithAck.mockImplementationOnce(async (eventName, message) => {
    await fakes.acceptMessage(eventName, message);
    throw new Error('operation has timed out');
  });
  (await startOutbox(fakes)).enqueueMessages('Hello');
  await waitFor(() => expect(fakes.storedMessages).toHaveLength(1));
  stopApp();

  await startOutbox(fakes);

  await waitFor(() => expect(fakes.socket.emitWithAck).toHaveBeenCalledTimes(2));
  expect(fakes.getStoredBodies()).toEqual(['Hello']);
});

it('sends equal texts as separate messages', async () => {
  const fakes = createChatFakes();
  const { enqueueMessages } = await startOutbox(fakes);

  enqueueMessages('ok', 'ok');

  await waitFor(() => expect(fakes.getStoredBodies()).toEqual(['ok', 'ok']));
});

it('retries a failed message before sending the next', async () => {
  const fakes = createChatFakes();
  fakes.socket.emitWithAck.mockResolvedValueOnce({
    status: 'failed',
    error: { code: 'internal_error' },
  });
  const { enqueueMessages } = await startOutbox(fakes);

  enqueueMessages('One', 'Two');

  await waitFor(() => expect(fakes.getStoredBodies()).toEqual(['One', 'Two']));
});

it('retries on a timer while the socket stays connected', async () => {
  const fakes = createChatFakes();
  fakes.socket.emitWithAck.mockRejectedValueOnce(new Error('operation has timed out'));
  const { enqueueMessages } = await startOutbox(fakes);

  enqueueMessages('One');

  await waitFor(() => expect(fakes.getStoredBodies()).toEqual(['One']));
});

it('keeps a rejected message and sends the later ones', async () => {
  const fakes = createChatFakes();
  fakes.socket.emitWithAck.mockResolvedValueOnce({
    status: 'rejected',
    error: { code: 'invalid_request' },
  });
  const { enqueueMessages, getQueuedBodies } = await startOutbox(fakes);

  enqueueMessages('One', 'Two');

  await waitFor(() => expect(getQueuedBodies()).toEqual(['One']));
  expect(fakes.getStoredBodies()).toEqual(['Two']);
});

describe.each([
  ['sign-out', signedOut()],
  ['session expiry', sessionRejected({ sessionToken: SESSION_TOKEN })],
])('after %s with a queued message', (_cause, endSession) => {
  async function queueAndEndSession() {
    const fakes = createChatFakes();
    fakes.setOnline(false);
    const app = await startOutbox(fakes);
    app.enqueueMessages('From Maya');
    app.store.dispatch(endSession);
    fakes.setOnline(true);
    return { ...app, fakes };
  }

  it('neither shows nor sends it as the next account', async () => {
    const { fakes, store, enqueueMessages, getQueuedBodies } = await queueAndEndSession();

    store.dispatch(signedIn({ sessionToken: 'other-token', user: otherUser }));
    enqueueMessages('From Theo');

    await waitFor(() => expect(getQueuedBodies()).toEqual([]));
    expect(fakes.getStoredBodies()).toEqual(['From Theo']);
  });

  it('sends it with the new token when its author signs in again', async () => {
    const { fakes, store } = await queueAndEndSession();

    store.dispatch(signedIn({ sessionToken: 'new-token', user: currentUser }));

    await waitFor(() => expect(fakes.getStoredBodies()).toEqual(['From Maya']));
    expect(fakes.socket.handshakeTokens).toEqual(['new-token']);
  });
});

it("erases a deleted account's messages and drafts", async () => {
  const fakes = createChatFakes();
  fakes.setOnline(false);
  const { outbox, enqueueMessages } = await startOutbox(fakes);
  enqueueMessages('Unsent marzipan');
  await outbox.writeDraft(currentUser.id, CHAT_ID, 'Draft marzipan');

  await outbox.eraseUserData(currentUser.id);

  expect(fakes.keyValueStore.getStoredText()).not.toContain('marzipan');
});
