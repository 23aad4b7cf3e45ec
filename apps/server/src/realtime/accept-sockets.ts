import type { Server as HttpServer } from 'node:http';

import { authenticateSession, type Caller } from '../auth/session.service.js';
import { registerChatHandlers } from '../chat/chat.socket.js';
import type { Dependencies } from '../dependencies.js';
import { toApiError } from '../http/error-handler.js';
import { getSessionRoom, getUserRoom } from './realtime.js';

/** Accepts sockets whose handshake has `auth.token`. A refusal's message is the error code. */
export function acceptSockets(dependencies: Dependencies, httpServer: HttpServer): void {
  const { io } = dependencies.realtime;
  io.attach(httpServer);

  io.use((socket, next) => {
    authenticateSession(dependencies, socket.handshake.auth.token).then(
      caller => {
        socket.data = caller;
        next();
      },
      (error: unknown) => next(new Error(toApiError(error, dependencies.logger).code))
    );
  });

  io.on('connection', socket => {
    const caller = socket.data as Caller;
    void socket.join([getUserRoom(caller.userId), getSessionRoom(caller.sessionId)]);
    registerChatHandlers(dependencies, socket, caller);
  });
}
