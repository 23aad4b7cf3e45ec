import type { Socket } from 'socket.io';

import type { Caller } from '../auth/session.service.js';
import type { Dependencies } from '../dependencies.js';

export function registerChatHandlers(
  _dependencies: Dependencies,
  _socket: Socket,
  _caller: Caller
): void {}
