import type { RequestHandler } from 'express';
import { rateLimit, type Options } from 'express-rate-limit';

import type { Config } from '../config.js';
import { ApiError } from './errors.js';
import { getCaller } from './route.js';

export const MAX_JSON_BYTES = 256 * 1024;
export const REQUEST_WINDOW_MS = 60_000;

export class TooManyRequestsError extends ApiError {
  constructor(limit: number) {
    super(429, 'too_many_requests', `request rate exceeds the limit of ${limit} per minute`);
  }
}

export function createUserRequestLimiter(config: Config): RequestHandler {
  return createRequestLimiter(config.maxRequestsPerMinute, {
    keyGenerator: (_request, response) => getCaller(response).userId,
  });
}

/** Counts by client address, which depends on `config.trustedProxyCount`. */
export function createSignInLimiter(config: Config): RequestHandler {
  return createRequestLimiter(config.maxSignInsPerMinute);
}

/** Each process counts in its own memory, so that a request costs no database write. */
function createRequestLimiter(limit: number, options: Partial<Options> = {}): RequestHandler {
  return rateLimit({
    ...options,
    limit,
    windowMs: REQUEST_WINDOW_MS,
    skip: () => limit === Infinity,
    handler: (_request, _response, next) => next(new TooManyRequestsError(limit)),
  });
}
