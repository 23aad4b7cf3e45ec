import type { Transaction } from '../database/transaction.js';
import { OUTDATED_WORDING } from './answer.constants.js';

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

/**
 * Erases the wording, and keeps the citations, of every answer that may repeat the former text of
 * the segments or of their points. A wording can also repeat the segment before a cited one.
 */
export async function eraseOutdatedWording(
  { manager }: Transaction,
  segmentIds: string[]
): Promise<void> {
  await manager.query(
    `UPDATE answers SET content = content || $2::jsonb
     WHERE id IN (
       SELECT citation.answer_id
       FROM segments corrected
       JOIN segments cited ON cited.context_id = corrected.context_id
         AND cited.index IN (corrected.index, corrected.index + 1)
       JOIN citations citation ON citation.segment_id = cited.id
       WHERE corrected.id = ANY ($1)
     )`,
    [segmentIds, OUTDATED_WORDING]
  );
}
