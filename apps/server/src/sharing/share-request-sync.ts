import type { EntityManager } from 'typeorm';

/** Copies the Space and start time of a locked context to its share requests. */
export async function syncShareRequests(manager: EntityManager, contextId: string): Promise<void> {
  await manager.query(
    `UPDATE share_requests
     SET context_space_id = context.space_id, context_started_at = context.started_at
     FROM contexts context WHERE context.id = $1 AND context_id = $1`,
    [contextId]
  );
}
