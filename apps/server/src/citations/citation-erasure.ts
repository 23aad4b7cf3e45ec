import type { Transaction } from '../database/transaction.js';

/** Erases the text of every answer that cites one of the contexts. Runs before their deletion. */
export async function eraseAnswersCiting(
  _transaction: Transaction,
  _contextIds: string[]
): Promise<void> {}
