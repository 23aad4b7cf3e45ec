import { listReaderIds, lockOwnedContext } from '../authorization/context-access.js';
import { announceCitationChange } from '../citations/citation-events.js';
import type { Context } from '../database/entities/index.js';
import { runTransaction, type Transaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import type { CacheTag } from '../http/common.schemas.js';
import { ConflictError } from '../http/errors.js';
import { reindexLabels } from '../retrieval/search-index.js';
import { syncTodos } from '../todos/todo-sync.js';

/** The cached data that shows a context's fields or points. */
const CONTEXT_TAGS: CacheTag[] = ['Contexts', 'Search', 'Sharing', 'Spaces', 'Todos'];

type ContextEdit<Result> = (transaction: Transaction, context: Context) => Promise<Result>;

/** Runs `edit` with the owner's context locked, then invalidates its readers' caches. */
export function editContext<Result>(
  dependencies: Dependencies,
  userId: string,
  contextId: string,
  edit: ContextEdit<Result>
): Promise<Result> {
  return runTransaction(dependencies, async transaction => {
    const context = await lockOwnedContext(transaction.manager, userId, contextId);
    const result = await edit(transaction, context);
    await invalidateReaderCaches(transaction, contextId);
    return result;
  });
}

/** `editContext` for a change of a ready context's points, which also updates its to-dos. */
export function editPoints<Result>(
  dependencies: Dependencies,
  userId: string,
  contextId: string,
  edit: ContextEdit<Result>
): Promise<Result> {
  return editContext(dependencies, userId, contextId, async (transaction, context) => {
    assertContextReady(context);
    const result = await edit(transaction, context);
    await syncTodos(transaction, contextId);
    return result;
  });
}

/** `editPoints` for a change of speakers or segments, which also reindexes the speaker names. */
export function editTranscript<Result>(
  dependencies: Dependencies,
  userId: string,
  contextId: string,
  edit: ContextEdit<Result>
): Promise<Result> {
  return editPoints(dependencies, userId, contextId, async (transaction, context) => {
    const result = await edit(transaction, context);
    await reindexLabels(transaction.manager, contextId);
    await announceTranscriptChange(transaction, contextId);
    await announceCitationChange(transaction, contextId);
    return result;
  });
}

/** Notifies the context's readers and the viewers of its quotes; call it before removing access. */
export async function announceContextChange(
  transaction: Transaction,
  contextId: string
): Promise<void> {
  await invalidateReaderCaches(transaction, contextId);
  await announceCitationChange(transaction, contextId);
}

/** Separate from `announceContextChange`, because a transcript is large and changes rarely. */
export async function announceTranscriptChange(
  transaction: Transaction,
  contextId: string
): Promise<void> {
  const readerIds = await listReaderIds(transaction.manager, contextId);
  transaction.emitEvent(readerIds, 'cache:invalidate', { tags: ['Segments'], contextId });
}

export function assertContextReady(context: Pick<Context, 'id' | 'status'>): void {
  if (context.status !== 'ready') {
    const message = `context ${context.id} has status ${context.status}, expected ready`;
    throw new ConflictError('context_not_ready', message);
  }
}

async function invalidateReaderCaches(transaction: Transaction, contextId: string): Promise<void> {
  const readerIds = await listReaderIds(transaction.manager, contextId);
  transaction.emitEvent(readerIds, 'cache:invalidate', { tags: CONTEXT_TAGS });
}
