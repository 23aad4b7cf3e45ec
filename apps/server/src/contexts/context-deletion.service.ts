import { getOwnedContext } from '../authorization/context-access.js';
import { eraseAnswersCiting } from '../citations/citation-erasure.js';
import { Context, ContextTombstone } from '../database/entities/index.js';
import { runTransaction, type Transaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { NotFoundError } from '../http/errors.js';
import { deleteAudioQueue } from '../storage/storage.queues.js';
import { deleteTodos } from '../todos/todo-sync.js';
import { isUploadComplete } from '../uploads/upload-state.js';
import { announceContextChange, announceTranscriptChange } from './context-change.js';
import { lockContext } from './context-lock.js';

export function deleteContext(
  dependencies: Dependencies,
  userId: string,
  contextId: string
): Promise<void> {
  return runTransaction(dependencies, async transaction => {
    const context = await lockContext(transaction.manager, { id: contextId, ownerId: userId });
    if (!context) {
      throw new NotFoundError('context', contextId);
    }
    // The owner can discard an unfinished capture even after the membership has ended.
    if (isUploadComplete(context)) {
      await getOwnedContext(transaction.manager, userId, contextId);
    }
    await eraseContext(transaction, context);
  });
}

/** Erases a locked context. Its queued jobs find no row, and end without effect. */
export async function eraseContext(transaction: Transaction, context: Context): Promise<void> {
  const { manager } = transaction;
  await announceContextChange(transaction, context.id);
  await announceTranscriptChange(transaction, context.id);
  await eraseAnswersCiting(transaction, [context.id]);
  await deleteTodos(transaction, context.id);
  await manager.delete(Context, context.id);
  await manager.insert(ContextTombstone, { ownerId: context.ownerId, contextId: context.id });
  await transaction.enqueueJob(deleteAudioQueue, { audioKey: context.audioKey });
}
