import type { RequestHandler } from 'express';
import { rateLimit, type ClientRateLimitInfo, type Store } from 'express-rate-limit';

import { RateLimitCounter } from '../database/entities/index.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from './errors.js';
import { getCaller } from './route.js';

export const RATE_LIMIT_WINDOW_MS = 15 * 60_000;

interface RateLimitOptions {
  action: string;
  limit: number;
  /** Counts only refused requests, which limits guessing without limiting use. */
  skipSuccessfulRequests?: boolean;
}

/** Limits an action per signed-in user. The counters are in PostgreSQL, so processes share them. */
export function createRateLimiter(
  dependencies: Dependencies,
  { action, ...options }: RateLimitOptions
): RequestHandler {
  const message = `${action} exceeds the limit of ${options.limit} per ${RATE_LIMIT_WINDOW_MS} ms`;
  return rateLimit({
    ...options,
    windowMs: RATE_LIMIT_WINDOW_MS,
    store: createCounterStore(dependencies, action),
    keyGenerator: (_request, response) => getCaller(response).userId,
    handler: (_request, _response, next) => next(new ApiError(429, 'rate_limited', message)),
  });
}

function createCounterStore({ dataSource, getNow, logger }: Dependencies, action: string): Store {
  return {
    prefix: action,
    async increment(userId) {
      const now = getNow();
      const [counter] = await dataSource.query<[ClientRateLimitInfo]>(
        `INSERT INTO rate_limit_counters AS counter (user_id, action, hit_count, resets_at)
         VALUES ($1, $2, 1, $4)
         ON CONFLICT (user_id, action) DO UPDATE SET
           hit_count = CASE WHEN counter.resets_at > $3 THEN counter.hit_count + 1 ELSE 1 END,
           resets_at = CASE WHEN counter.resets_at > $3 THEN counter.resets_at ELSE $4 END
         RETURNING hit_count AS "totalHits", resets_at AS "resetTime"`,
        [userId, action, now, new Date(now.getTime() + RATE_LIMIT_WINDOW_MS)]
      );
      return counter;
    },
    async decrement(userId) {
      // This runs after the response, where a rejection would be unhandled.
      await dataSource.manager
        .decrement(RateLimitCounter, { userId, action }, 'hitCount', 1)
        .catch((error: unknown) => logger.warn({ err: error }, 'rate limit decrement failed'));
    },
    async resetKey(userId) {
      await dataSource.manager.delete(RateLimitCounter, { userId, action });
    },
  };
}
