import { readEnvironment, type Environment } from '../src/config.js';

/** Test clients sign in hundreds of users from one address. */
export const DISABLED_RATE_LIMITS = { MAX_REQUESTS_PER_MINUTE: '0', MAX_SIGN_INS_PER_MINUTE: '0' };

/** Returns the environment with defaults that suit development and tests only. */
export function readDevEnvironment(): Environment & { DATABASE_URL: string } {
  return {
    DATABASE_URL: 'postgres://saidso:saidso@127.0.0.1:5432/saidso',
    SIGNING_SECRET: 'signing-secret-for-development-only',
    LOG_LEVEL: 'warn',
    ...DISABLED_RATE_LIMITS,
    ...readEnvironment(),
  };
}
