import type { EntityManager } from 'typeorm';

import { ContextTombstone } from '../database/entities/index.js';
import { ApiError } from '../http/errors.js';

export class ContextDeletedError extends ApiError {
  constructor(contextId: string) {
    super(410, 'context_deleted', `context ${contextId} was deleted by its owner`);
  }
}

export async function assertNotDeleted(
  manager: EntityManager,
  ownerId: string,
  contextId: string
): Promise<void> {
  if (await manager.existsBy(ContextTombstone, { ownerId, contextId })) {
    throw new ContextDeletedError(contextId);
  }
}
