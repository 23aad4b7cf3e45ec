import { lockContext } from '../contexts/context-lock.js';
import { AudioChunk } from '../database/entities/index.js';
import { runTransaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { deleteAudioQueue } from './storage.queues.js';

/** Bounds one run, for which a closing worker waits. The next run continues. */
const MAX_CONTEXTS_PER_RUN = 1000;

/** Deletes the audio of contexts that have been ready for `config.audioRetentionDays`. */
export async function deleteExpiredAudio(dependencies: Dependencies): Promise<void> {
  const { config, dataSource, getNow } = dependencies;
  if (config.audioRetentionDays === null) {
    return;
  }
  const expiredContexts = await dataSource.query<{ id: string }[]>(
    `SELECT id FROM contexts context
     WHERE status = 'ready' AND ready_at <= $1::timestamptz - $2 * interval '1 day'
       AND EXISTS (SELECT FROM audio_chunks WHERE context_id = context.id)
     LIMIT $3`,
    [getNow(), config.audioRetentionDays, MAX_CONTEXTS_PER_RUN]
  );
  for (const { id } of expiredContexts) {
    await deleteAudio(dependencies, id);
  }
}

function deleteAudio(dependencies: Dependencies, contextId: string): Promise<void> {
  return runTransaction(dependencies, async transaction => {
    const context = await lockContext(transaction.manager, { id: contextId });
    if (context) {
      await transaction.manager.delete(AudioChunk, { contextId });
      await transaction.enqueueJob(deleteAudioQueue, { audioKey: context.audioKey });
      transaction.emitEvent([context.ownerId], 'cache:invalidate', { tags: ['Contexts'] });
    }
  });
}
