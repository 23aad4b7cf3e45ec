import type { Transaction } from '../database/transaction.js';

export async function endChatMembership(
  _transaction: Transaction,
  _workspaceId: string,
  _userId: string
): Promise<void> {}

export async function eraseUserMessages(
  _transaction: Transaction,
  _userId: string
): Promise<void> {}
