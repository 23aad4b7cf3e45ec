import type { TestUser } from './users.js';

interface OwnedWorkspace {
  owner: TestUser;
  workspace: { id: string };
}

export function inviteMember({ owner, workspace }: OwnedWorkspace, handle: string) {
  return owner.api.post(`/workspaces/${workspace.id}/invitees`).send({ handle });
}

export async function createInvite({
  owner,
  workspace,
}: OwnedWorkspace): Promise<{ id: string; code: string }> {
  return (await owner.api.post(`/workspaces/${workspace.id}/invites`).expect(200)).body;
}

export function redeemInvite(user: TestUser, code: string) {
  return user.api.post('/invite-redemptions').send({ code });
}

export function removeMember({ owner, workspace }: OwnedWorkspace, member: TestUser) {
  return owner.api.delete(`/workspaces/${workspace.id}/members/${member.id}`);
}

export function moveContexts(
  owner: TestUser,
  contexts: { id: string }[],
  destination: { id: string }
) {
  const contextIds = contexts.map(context => context.id);
  return owner.api.post('/context-moves').send({ contextIds, workspaceId: destination.id });
}
