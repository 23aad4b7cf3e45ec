import { setTimeout as sleep } from 'node:timers/promises';

import pg from 'pg';
import type PgBoss from 'pg-boss';
import type { EntityManager } from 'typeorm';

import { closePool, createPool } from '../database/connection-pool.js';
import type { Closable } from '../run-process.js';

const RECONNECT_DELAY_MS = 1000;
/** SQLSTATE classes: invalid data, constraint violation, and syntax error or missing privilege. */
const PERMANENT_CODE_PATTERN = /^(22|23|42)/;

/**
 * Runs pg-boss's statements, and repeats them until a database outage ends. pg-boss does not await
 * the statement that completes or fails a job: its rejection would terminate the process, and the
 * job would stay active until its timeout.
 */
export function createPooledExecutor(
  databaseUrl: string,
  onError: (error: Error) => void
): PgBoss.Db & Closable & { isBusy: () => boolean } {
  const pool = createPool(databaseUrl, 3, onError);
  return {
    async executeSql(sql, values) {
      for (;;) {
        try {
          return await pool.query(sql, values);
        } catch (error) {
          if (pool.ending || isPermanentError(error)) {
            throw error;
          }
          await sleep(RECONNECT_DELAY_MS);
        }
      }
    },
    isBusy: () => pool.waitingCount > 0 || pool.idleCount < pool.totalCount,
    close: () => closePool(pool),
  };
}

export function createTransactionExecutor({ queryRunner }: EntityManager): PgBoss.Db {
  if (!queryRunner) {
    throw new Error('manager must belong to a transaction');
  }
  return {
    executeSql: async (sql, values) => ({
      rows: (await queryRunner.query(sql, values, true)).records,
    }),
  };
}

function isPermanentError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && PERMANENT_CODE_PATTERN.test(error.code ?? '');
}
