import type { ServerEvents } from '../../src/api/api.generated';
import type { SocketClient } from '../../src/api/socketClient';
import { createEmitter } from './emitter';

export function createFakeSocket() {
  const connectionChanges = createEmitter<boolean>();
  const serverEvents = createEmitter<{ eventName: string; payload: unknown }>();
  const handshakeTokens: (string | null)[] = [];
  let getSessionToken: (() => string | null) | null = null;
  let isReachable = true;
  let isConnected = false;

  function updateConnection() {
    const shouldConnect = isReachable && getSessionToken !== null;
    if (shouldConnect === isConnected) return;
    isConnected = shouldConnect;
    if (isConnected) handshakeTokens.push(getSessionToken?.() ?? null);
    connectionChanges.emit(isConnected);
  }

  const client = {
    connect(getToken) {
      getSessionToken = getToken;
      updateConnection();
    },
    disconnect() {
      getSessionToken = null;
      updateConnection();
    },
    isConnected: () => isConnected,
    onConnectionChange: connectionChanges.subscribe,
    onEvent: (eventName, listener) =>
      serverEvents.subscribe(event => {
        if (event.eventName === eventName) listener(event.payload as never);
      }),
    emitEvent: jest.fn(),
    emitWithAck: jest.fn().mockRejectedValue(new Error('emitWithAck has no fake implementation')),
  } satisfies SocketClient;

  return {
    ...client,
    handshakeTokens,
    /** Delivers an event from the server. */
    receiveEvent<Name extends keyof ServerEvents>(eventName: Name, payload: ServerEvents[Name]) {
      serverEvents.emit({ eventName, payload });
    },
    setReachable(value: boolean) {
      isReachable = value;
      updateConnection();
    },
  };
}
