import { lockOwnedContext } from '../authorization/context-access.js';
import type { ContextView } from '../contexts/context.schemas.js';
import { getContext } from '../contexts/context.service.js';
import { runTransaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { ConflictError } from '../http/errors.js';
import { resumeProcessing } from './progress.js';

export async function retryContext(
  dependencies: Dependencies,
  userId: string,
  contextId: string
): Promise<ContextView> {
  await runTransaction(dependencies, async transaction => {
    const context = await lockOwnedContext(transaction.manager, userId, contextId);
    if (context.status !== 'failed') {
      const message = `context ${contextId} has status ${context.status}, expected failed`;
      throw new ConflictError('context_not_failed', message);
    }
    await resumeProcessing(transaction, context);
  });
  return getContext(dependencies, userId, contextId);
}
