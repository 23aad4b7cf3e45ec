import { assertWorkspaceMember } from '../authorization/workspace-access.js';
import { announceContextChange } from '../contexts/context-change.js';
import { Context } from '../database/entities/index.js';
import type { Transaction } from '../database/transaction.js';

export type ImportedFields = Pick<
  Context,
  'ownerId' | 'workspaceId' | 'startedAt' | 'timeZone' | 'title'
>;

export async function insertImportedContext(
  transaction: Transaction,
  fields: ImportedFields & Partial<Context>
): Promise<Context> {
  const { manager } = transaction;
  // The membership can end during a long upload.
  await assertWorkspaceMember(manager, fields.ownerId, fields.workspaceId);
  const { id } = await manager.save(manager.create(Context, { ...fields, status: 'processing' }));
  await announceContextChange(transaction, id);
  return manager.findOneByOrFail(Context, { id });
}
