import { MemoryStore, type Options } from 'express-rate-limit';
import type { Event } from 'socket.io';

import type { Acknowledgement } from '../chat/chat-event.schemas.js';
import type { Config } from '../config.js';
import { REQUEST_WINDOW_MS, TooManyRequestsError } from '../http/request-limits.js';

type EventLimiter = (userId: string, event: Event, acceptEvent: () => void) => Promise<void>;

/** Drops a user's socket events past the request limit, and acknowledges them as retryable. */
export function createEventLimiter({ maxRequestsPerMinute }: Config): EventLimiter {
  const store = new MemoryStore();
  store.init({ windowMs: REQUEST_WINDOW_MS } as Options);
  const { code, message } = new TooManyRequestsError(maxRequestsPerMinute);

  return async (userId, event, acceptEvent) => {
    const { totalHits } = await store.increment(userId);
    const acknowledge: unknown = event.at(-1);
    if (totalHits <= maxRequestsPerMinute) {
      acceptEvent();
    } else if (typeof acknowledge === 'function') {
      (acknowledge as (result: Acknowledgement) => void)({
        status: 'failed',
        error: { code, message },
      });
    }
  };
}
