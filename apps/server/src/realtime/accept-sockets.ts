import type { Server as HttpServer } from 'node:http';

import type { Socket } from 'socket.io';

import { authenticateSession, type Caller } from '../auth/session.service.js';
import { registerChatHandlers } from '../chat/chat.socket.js';
import { Session } from '../database/entities/index.js';
import type { Dependencies } from '../dependencies.js';
import { toApiError } from '../http/error-handler.js';
import { MAX_JSON_BYTES } from '../http/request-limits.js';
import { createEventLimiter } from './event-limiter.js';
import { getSessionRoom, getUserRoom } from './realtime.js';

/** Accepts sockets whose handshake has `auth.token`. A refusal's message is the error code. */
export function acceptSockets(dependencies: Dependencies, httpServer: HttpServer): void {
  const { io } = dependencies.realtime;
  const limitEvents = createEventLimiter(dependencies.config);
  io.attach(httpServer, { maxHttpBufferSize: MAX_JSON_BYTES });

  io.use((socket, next) => {
    authenticateSession(dependencies, socket.handshake.auth.token).then(
      caller => {
        socket.data = caller;
        next();
      },
      (error: unknown) => {
        const { status, code } = toApiError(error, dependencies.logger);
        if (status < 500) {
          next(new Error(code));
        } else {
          // A client reconnects after a closed transport, but not after a refusal.
          socket.conn.close();
        }
      }
    );
  });

  io.on('connection', socket => {
    const caller = socket.data as Caller;
    void socket.join([getUserRoom(caller.userId), getSessionRoom(caller.sessionId)]);
    socket.use((event, next) => void limitEvents(caller.userId, event, next));
    registerChatHandlers(dependencies, socket, caller);
    void disconnectIfRevoked(dependencies, socket, caller);
  });
}

/** A revocation during the handshake misses the socket, which had not joined its rooms yet. */
async function disconnectIfRevoked(
  { dataSource, logger }: Dependencies,
  socket: Socket,
  { sessionId }: Caller
): Promise<void> {
  try {
    if (!(await dataSource.manager.existsBy(Session, { id: sessionId }))) {
      socket.disconnect(true);
    }
  } catch (error) {
    logger.warn({ err: error }, 'session check of a new socket failed');
    socket.conn.close();
  }
}
