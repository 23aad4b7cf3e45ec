import { io } from 'socket.io-client';

import type { Unsubscribe } from '../native/subscription';
import type { ClientEvents, ServerEvents } from './api.generated';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

export interface SocketClient {
  /** Connects, and reconnects after a network failure. Each handshake calls `getSessionToken`. */
  connect(getSessionToken: () => string | null): void;
  disconnect(): void;
  isConnected(): boolean;
  /** `listener` receives false after a disconnection and after each failed handshake. */
  onConnectionChange(listener: (isConnected: boolean) => void): Unsubscribe;
  onEvent<Name extends keyof ServerEvents>(
    eventName: Name,
    listener: (payload: ServerEvents[Name]) => void
  ): Unsubscribe;
  /** Drops the event while disconnected. */
  emitEvent<Name extends keyof ClientEvents>(eventName: Name, payload: ClientEvents[Name]): void;
  /** Resolves to the server's acknowledgement. Rejects while disconnected, and on timeout. */
  emitWithAck<Name extends keyof ClientEvents>(
    eventName: Name,
    payload: ClientEvents[Name]
  ): Promise<unknown>;
}

export function createSocketClient(serverUrl: string): SocketClient {
  // WebSocket alone needs no sticky sessions in front of several API processes.
  const socket = io(serverUrl, { autoConnect: false, transports: ['websocket'] });

  return {
    connect(getSessionToken) {
      socket.auth = sendCredentials => sendCredentials({ token: getSessionToken() });
      if (!socket.active) socket.connect();
    },
    disconnect() {
      socket.disconnect();
      // Socket.IO would send buffered events on the next connection, which may be another user's.
      socket.sendBuffer = [];
    },
    isConnected: () => socket.connected,
    onConnectionChange(listener) {
      const eventNames = ['connect', 'disconnect', 'connect_error'];
      const notifyListener = (): void => listener(socket.connected);
      eventNames.forEach(eventName => socket.on(eventName, notifyListener));
      return () => eventNames.forEach(eventName => socket.off(eventName, notifyListener));
    },
    onEvent(eventName, listener) {
      socket.on<string>(eventName, listener);
      return () => socket.off<string>(eventName, listener);
    },
    emitEvent(eventName, payload) {
      if (socket.connected) socket.emit<string>(eventName, payload);
    },
    async emitWithAck(eventName, payload): Promise<unknown> {
      if (!socket.connected) throw new Error(`Cannot emit ${eventName}: socket is disconnected`);
      return socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck<string>(eventName, payload);
    },
  };
}
