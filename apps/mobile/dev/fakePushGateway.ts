import type { PushMessage } from '../src/api/api.generated';
import type { PushGateway } from '../src/notifications/pushGateway';

export interface FakePushGateway extends PushGateway {
  emitMessage: (message: PushMessage) => void;
}

/** Emits push messages on demand, in addition to those of `realGateway`. */
export function createFakePushGateway(realGateway: PushGateway): FakePushGateway {
  const handlers = new Set<(message: PushMessage) => void>();

  return {
    register: token => realGateway.register(token),
    onMessage(handler) {
      const unsubscribe = realGateway.onMessage(handler);
      handlers.add(handler);
      return () => {
        unsubscribe();
        handlers.delete(handler);
      };
    },
    emitMessage: message => handlers.forEach(handler => handler(message)),
  };
}
