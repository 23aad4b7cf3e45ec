import { describe, expect, it, vi } from 'vitest';

import { runTransaction, type Transaction } from '../../src/database/transaction.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function raiseDeadlock({ manager }: Transaction) {
  return manager.query('DO $$ BEGIN RAISE deadlock_detected; END $$');
}

describe('a transaction that a deadlock aborts', () => {
  it('runs again, and emits only the events of the committed attempt', async () => {
    const realtime = { ...server.dependencies.realtime, emitEvent: vi.fn() };
    let attemptCount = 0;

    await runTransaction({ ...server.dependencies, realtime }, async transaction => {
      attemptCount += 1;
      transaction.emitEvent([`user-${attemptCount}`], 'cache:invalidate', { tags: [] });
      if (attemptCount === 1) await raiseDeadlock(transaction);
    });

    expect(realtime.emitEvent.mock.calls).toEqual([[['user-2'], 'cache:invalidate', { tags: [] }]]);
  });

  it('fails when every attempt is aborted', async () => {
    const result = runTransaction(server.dependencies, raiseDeadlock);

    await expect(result).rejects.toThrow('deadlock_detected');
  });
});
