import { once } from 'node:events';

import { createAdapter } from '@socket.io/postgres-adapter';
import type { Logger } from 'pino';
import { Server } from 'socket.io';

import { closePool } from '../database/connection-pool.js';
import { createAdapterPool } from './adapter-pool.js';
import { createEventRelay } from './event-relay.js';
import type { ServerEvents } from './event.schemas.js';

const JOB_EVENT = 'job:enqueued';

export type EmitEvent = <EventName extends keyof ServerEvents>(
  userIds: string[],
  eventName: EventName,
  payload: ServerEvents[EventName]
) => void;

/** Reaches sockets and workers in every process that shares the database. */
export interface Realtime {
  io: Server;
  emitEvent: EmitEvent;
  disconnectUser: (userId: string) => void;
  disconnectSession: (sessionId: string) => void;
  /** Lets workers fetch a new job before their next poll. */
  announceJob: (queueName: string) => void;
  onJobAnnounced: (listener: (queueName: string) => void) => void;
  close: () => Promise<void>;
}

export async function connectRealtime(databaseUrl: string, logger: Logger): Promise<Realtime> {
  const logError = (error: Error): void => logger.warn({ err: error }, 'realtime adapter error');
  const { pool, listenerEvents } = createAdapterPool(databaseUrl, logError);
  const io = new Server({
    adapter: createAdapter(pool, { errorHandler: logError }),
    serveClient: false,
  });
  await once(listenerEvents, 'listening');
  // Events sent while the listener was disconnected are lost. A client whose transport closes
  // reconnects, authenticates again and refetches.
  listenerEvents.on('listening', () => io.sockets.sockets.forEach(socket => socket.conn.close()));
  const { relayEvent, flushEvents } = createEventRelay(io, () => pool.waitingCount > 0);

  return {
    io,
    emitEvent(userIds, eventName, payload) {
      // An empty room list would broadcast to every socket.
      if (userIds.length > 0) {
        relayEvent({ rooms: userIds.map(getUserRoom), eventName, payload });
      }
    },
    disconnectUser: userId => io.in(getUserRoom(userId)).disconnectSockets(true),
    disconnectSession: sessionId => io.in(getSessionRoom(sessionId)).disconnectSockets(true),
    announceJob: queueName => io.serverSideEmit(JOB_EVENT, queueName),
    onJobAnnounced: listener => io.on(JOB_EVENT, listener),
    async close() {
      flushEvents();
      // `io.close` throws for a server that only emits and was never attached, as in a worker.
      await (io.engine ? io.close() : io.sockets.adapter.close());
      await closePool(pool);
    },
  };
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}
