import { buildPersonColumns } from '../auth/person-sql.js';
import {
  assertMemberWhenEmpty,
  assertWorkspaceMember,
  buildMemberCondition,
  isWorkspaceMember,
} from '../authorization/workspace-access.js';
import { Membership } from '../database/entities/index.js';
import { runTransaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { ConflictError, NotFoundError } from '../http/errors.js';
import type { Page } from '../http/pagination.js';
import { createMemberPage, type MemberPageQuery, type MemberSortKey } from './member-paging.js';
import type { Member, MembershipChanges } from './member.schemas.js';
import { endMembership } from './membership-lifecycle.js';
import { announceWorkspaceChange } from './workspace-events.js';
import { lockOwnedTeamWorkspace, lockWorkspace } from './workspace-locks.js';

class OwnerCannotLeaveError extends ConflictError {
  constructor(workspaceId: string) {
    super('owner_cannot_leave', `the owner cannot leave workspace ${workspaceId}`);
  }
}

export async function listMembers(
  { dataSource }: Dependencies,
  userId: string,
  workspaceId: string,
  { before, limit }: MemberPageQuery
): Promise<Page<Member>> {
  const rows = await dataSource.query<(Member & MemberSortKey)[]>(
    `SELECT * FROM (
       SELECT ${buildPersonColumns('person')}, membership.role,
         membership.agent_auto_reply AS "agentAutoReply", (membership.role <> 'owner')::integer AS rank
       FROM memberships membership JOIN users person ON person.id = membership.user_id
       WHERE membership.workspace_id = $2 AND membership.status = 'active'
         AND ${buildMemberCondition('$2', '$1')}
     ) member
     WHERE $3::integer IS NULL OR (rank, "displayName", id) > ($3, $4, $5)
     ORDER BY rank, "displayName", id
     LIMIT $6`,
    [userId, workspaceId, before?.rank, before?.displayName, before?.id, limit + 1]
  );
  await assertMemberWhenEmpty(dataSource.manager, userId, workspaceId, rows);
  return createMemberPage(rows, limit);
}

export function updateMembership(
  dependencies: Dependencies,
  userId: string,
  workspaceId: string,
  changes: MembershipChanges
): Promise<void> {
  return runTransaction(dependencies, async transaction => {
    const ownMembership = { workspaceId, userId, status: 'active' } as const;
    const { affected } = await transaction.manager.update(Membership, ownMembership, changes);
    if (affected === 0) {
      throw new NotFoundError('workspace', workspaceId);
    }
    await announceWorkspaceChange(transaction, workspaceId, ['Members', 'Chats']);
  });
}

export async function removeMember(
  dependencies: Dependencies,
  userId: string,
  workspaceId: string,
  memberId: string
): Promise<void> {
  await runTransaction(dependencies, async transaction => {
    await lockOwnedTeamWorkspace(transaction.manager, userId, workspaceId);
    if (memberId === userId) {
      throw new OwnerCannotLeaveError(workspaceId);
    }
    if (!(await isWorkspaceMember(transaction.manager, memberId, workspaceId))) {
      throw new NotFoundError('member', memberId);
    }
    await endMembership(transaction, workspaceId, memberId);
  });
  dependencies.realtime.disconnectUser(memberId);
}

export async function leaveWorkspace(
  dependencies: Dependencies,
  userId: string,
  workspaceId: string
): Promise<void> {
  await runTransaction(dependencies, async transaction => {
    await lockWorkspace(transaction.manager, workspaceId);
    const { role } = await assertWorkspaceMember(transaction.manager, userId, workspaceId);
    if (role === 'owner') {
      throw new OwnerCannotLeaveError(workspaceId);
    }
    await endMembership(transaction, workspaceId, userId);
  });
  dependencies.realtime.disconnectUser(userId);
}
