import { createHash, randomUUID } from 'node:crypto';

import { api } from '../../apps/mobile/src/api/api.generated';
import { startRealtimeService } from '../../apps/mobile/src/api/realtimeService';
import { createSocketClient, type SocketClient } from '../../apps/mobile/src/api/socketClient';
import { signedIn } from '../../apps/mobile/src/auth/authSlice';
import { startChatEventService } from '../../apps/mobile/src/chat/chatEventService';
import { historyApi, selectMessageHistory } from '../../apps/mobile/src/chat/history/historyApi';
import { startOutboxService } from '../../apps/mobile/src/chat/outbox/outboxService';
import type { AppDependencies } from '../../apps/mobile/src/dependencies';
import { createAppStore } from '../../apps/mobile/src/state/store';
import type { TestUser } from './api';

interface HeadlessChatOptions {
  user: TestUser;
  chatId: string;
  serverUrl: string;
  /** Decides which sent or received messages are followed by a disconnection. */
  seed: string;
}

const DISCONNECTION_PROBABILITY = 0.02;

/** Runs the app's store, outbox and chat services in Node.js, with random socket disconnections. */
export async function startHeadlessChat({ user, chatId, serverUrl, seed }: HeadlessChatOptions) {
  const { socket, getDisconnectionCount } = createUnreliableSocket(serverUrl, user, seed);
  const dependencies = createDependencies(serverUrl, socket);
  const store = createAppStore(dependencies);
  const context = { store, dependencies };
  const outbox = startOutboxService(context);
  const services = [outbox, startChatEventService(context), startRealtimeService(context)];
  store.dispatch(signedIn({ sessionToken: user.sessionToken, user: await user.api.get('/me') }));
  await store.dispatch(historyApi.endpoints.getMessageHistory.initiate({ id: chatId }));

  return {
    getDisconnectionCount,
    enqueueMessage: (body: string) => outbox.enqueueMessage({ chatId, body }),
    /** Oldest first. */
    getBodies: () =>
      (selectMessageHistory(store.getState(), chatId)?.items ?? [])
        .map(({ body }) => body)
        .reverse(),
    stop() {
      services.forEach(service => service.dispose());
      store.dispatch(api.util.resetApiState());
    },
  };
}

function createUnreliableSocket(serverUrl: string, { sessionToken }: TestUser, seed: string) {
  const client = createSocketClient(serverUrl);
  let drawCount = 0;
  let disconnectionCount = 0;

  function disconnectAtRandom() {
    drawCount += 1;
    const draw = createHash('sha256').update(`${seed}/${drawCount}`).digest().readUInt16BE();
    if (draw / 2 ** 16 >= DISCONNECTION_PROBABILITY) return;
    disconnectionCount += 1;
    client.disconnect();
    client.connect(() => sessionToken);
  }

  client.onEvent('message:new', disconnectAtRandom);
  const socket: SocketClient = {
    ...client,
    emitWithAck(eventName, payload) {
      const acknowledgement = client.emitWithAck(eventName, payload);
      disconnectAtRandom();
      return acknowledgement;
    },
  };
  return { socket, getDisconnectionCount: () => disconnectionCount };
}

function createDependencies(serverUrl: string, socket: SocketClient) {
  const storedValues = new Map<string, string>();
  const dependencies: Partial<AppDependencies> = {
    serverUrl,
    socket,
    fetch,
    clock: { getTimeMs: Date.now },
    generateId: randomUUID,
    reportError: console.error,
    appLifecycle: { isForeground: () => true, subscribe: () => () => undefined },
    networkMonitor: { subscribe: () => () => undefined },
    keyValueStore: {
      getItem: key => Promise.resolve(storedValues.get(key) ?? null),
      setItem: (key, value) => Promise.resolve(void storedValues.set(key, value)),
      removeItem: key => Promise.resolve(void storedValues.delete(key)),
      getAllKeys: () => Promise.resolve([...storedValues.keys()]),
    },
  };
  return dependencies as AppDependencies;
}
