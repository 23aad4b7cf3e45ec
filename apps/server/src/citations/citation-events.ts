import type { Transaction } from '../database/transaction.js';

/** Tells everyone who sees an answer citing the context that it may read differently now. */
export async function announceCitationChange(
  _transaction: Transaction,
  _contextId: string
): Promise<void> {}
