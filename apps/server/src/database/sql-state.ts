import pg from 'pg';
import { QueryFailedError } from 'typeorm';

const SQL_STATES = { uniqueViolation: '23505', deadlockDetected: '40P01' };

export function hasSqlState(error: unknown, stateName: keyof typeof SQL_STATES): boolean {
  const cause: unknown = error instanceof QueryFailedError && error.driverError;
  return cause instanceof pg.DatabaseError && cause.code === SQL_STATES[stateName];
}
