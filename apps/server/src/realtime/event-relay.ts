import type { Server } from 'socket.io';

const BATCH_EVENT = 'events:batch';
/** Limits a busy process to 20 statements a second. After a quiet period, a batch leaves at once. */
const MIN_FLUSH_INTERVAL_MS = 50;

export interface RoomEvent {
  rooms: string[];
  eventName: string;
  payload: unknown;
}

export interface EventRelay {
  relayEvent: (event: RoomEvent) => void;
  flushEvents: () => void;
}

/**
 * Delivers events to this process's sockets at once, and to other processes in batches. The
 * adapter's own broadcast runs one statement per event on one connection, and makes local sockets
 * wait for it.
 */
export function createEventRelay(io: Server, isPublisherBusy: () => boolean): EventRelay {
  const pendingEvents: RoomEvent[] = [];
  let nextFlushAtMs = 0;

  function emitLocally({ rooms, eventName, payload }: RoomEvent): void {
    io.local.to(rooms).emit(eventName, payload);
  }
  function scheduleFlush(): void {
    const delayMs = Math.max(nextFlushAtMs - performance.now(), 1);
    setTimeout(() => (isPublisherBusy() ? scheduleFlush() : flushEvents()), delayMs);
  }
  function flushEvents(): void {
    if (pendingEvents.length > 0) {
      nextFlushAtMs = performance.now() + MIN_FLUSH_INTERVAL_MS;
      // As JSON, because the adapter's encoding of large payloads turns undefined into null.
      io.serverSideEmit(BATCH_EVENT, JSON.stringify(pendingEvents.splice(0)));
    }
  }
  io.on(BATCH_EVENT, (batch: string) => (JSON.parse(batch) as RoomEvent[]).forEach(emitLocally));

  return {
    relayEvent(event) {
      emitLocally(event);
      pendingEvents.push(event);
      if (pendingEvents.length === 1) {
        scheduleFlush();
      }
    },
    flushEvents,
  };
}
