import type { Transaction } from '../database/transaction.js';

/** Erases the text of every answer that cites one of the contexts. Runs before their deletion. */
export async function eraseAnswersCiting(
  { manager }: Transaction,
  contextIds: string[]
): Promise<void> {
  await manager.query(
    `UPDATE answers SET content = NULL
     WHERE id IN (SELECT answer_id FROM citations WHERE context_id = ANY ($1))`,
    [contextIds]
  );
}
