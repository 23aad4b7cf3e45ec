import type { Unsubscribe } from '../subscription';

export interface BufferedEmitter<Event> {
  emit: (event: Event) => void;
  subscribe: (listener: (event: Event) => void) => Unsubscribe;
}

/** Keeps the latest event emitted without a listener, and delivers it to the next subscriber. */
export function createBufferedEmitter<Event>(): BufferedEmitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  let pendingEvent: Event | undefined;

  function emitEvent(event: Event): void {
    pendingEvent = listeners.size === 0 ? event : undefined;
    listeners.forEach(listener => listener(event));
  }

  return {
    emit: emitEvent,
    subscribe(listener) {
      listeners.add(listener);
      if (pendingEvent !== undefined) emitEvent(pendingEvent);
      return () => listeners.delete(listener);
    },
  };
}
