import { pino, type DestinationStream, type Logger } from 'pino';

import type { Config } from './config.js';

export function createLogger(level: Config['logLevel'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Copies known fields only: query errors carry `parameters` and `detail` with transcript text. */
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const code = 'code' in error ? error.code : undefined;
  // A storage error says only which key failed; its cause has the reason.
  const cause = error.cause instanceof Error ? serializeError(error.cause) : undefined;
  return { type: error.name, message: error.message, code, stack: error.stack, cause };
}
