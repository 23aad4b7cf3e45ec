import type { PushMessage } from '../api/api.generated';
import type { SocketClient } from '../api/socketClient';
import type { Unsubscribe } from '../native/subscription';

export interface PushGateway {
  /** Subscribes this device to the push messages of the session that `token` identifies. */
  register(token: string): void;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}

/** Receives push messages through the app's own socket, so only while the app is running. */
export function createSocketPushGateway(socket: SocketClient): PushGateway {
  return {
    register: token => socket.connect(() => token),
    onMessage: handler => socket.onEvent('notification:new', handler),
  };
}
