import { readEnvironment, type Environment } from '../src/config.js';

/** Returns the environment with defaults that suit development and tests only. */
export function readDevEnvironment(): Environment & { DATABASE_URL: string } {
  return {
    DATABASE_URL: 'postgres://saidso:saidso@127.0.0.1:5432/saidso',
    SIGNING_SECRET: 'signing-secret-for-development-only',
    LOG_LEVEL: 'warn',
    ...readEnvironment(),
  };
}
