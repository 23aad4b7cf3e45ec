import type { Server as HttpServer } from 'node:http';

import { authenticateSession, type Caller } from '../auth/session.service.js';
import { registerChatHandlers } from '../chat/chat.socket.js';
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
  });
}
