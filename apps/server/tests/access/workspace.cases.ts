import { createUser } from '../support/users.js';
import { createInvite, inviteMember } from '../support/workspaces.js';
import { MEMBERS, OWNER, SIGNED_IN, type AccessCases } from './access-case.js';
import { queryWorkspace, targetWorkspace } from './requests.js';
import type { Scenario } from './scenario.js';

/** Invites `removed`, whose request follows the uninvited outsider's. */
async function targetInvitation(scenario: Scenario) {
  await inviteMember(scenario, scenario.removed.handle).expect(200);
  return targetWorkspace(scenario);
}

export const workspaceCases: AccessCases = {
  listWorkspaces: { allowed: SIGNED_IN },
  createWorkspace: { allowed: SIGNED_IN, buildRequest: () => ({ body: { name: 'Contoso' } }) },
  renameWorkspace: {
    allowed: OWNER,
    buildRequest: scenario => targetWorkspace(scenario, { name: 'Contoso' }),
  },
  transferWorkspace: {
    allowed: OWNER,
    buildRequest: scenario => targetWorkspace(scenario, { newOwnerId: scenario.member.id }),
    getForeignIds: ({ member }) => ({ newOwnerId: member.id }),
  },
  deleteWorkspace: { allowed: OWNER, buildRequest: targetWorkspace },
  moveContexts: {
    allowed: OWNER,
    // Every member can write to this destination, so only the context's ownership decides.
    buildRequest: ({ context, workspace }) => ({
      body: { contextIds: [context.id], workspaceId: workspace.id },
    }),
    getForeignIds: ({ context, workspace }) => ({
      contextIds: [context.id],
      workspaceId: workspace.id,
    }),
  },

  listMembers: { allowed: MEMBERS, buildRequest: targetWorkspace },
  removeMember: {
    allowed: OWNER,
    buildRequest: ({ workspace, member }) => ({ params: { id: workspace.id, userId: member.id } }),
  },
  updateMembership: {
    allowed: MEMBERS,
    buildRequest: scenario => targetWorkspace(scenario, { agentAutoReply: true }),
  },
  leaveWorkspace: {
    allowed: ['member', 'recipient'],
    statuses: { owner: 409 },
    buildRequest: targetWorkspace,
  },

  inviteMember: {
    allowed: OWNER,
    buildRequest: scenario => targetWorkspace(scenario, { handle: scenario.outsider.handle }),
  },
  listInvitees: { allowed: OWNER, buildRequest: targetWorkspace },
  revokeInvitation: {
    allowed: OWNER,
    async buildRequest(scenario) {
      const invitee = await createUser();
      await inviteMember(scenario, invitee.handle).expect(200);
      return { params: { id: scenario.workspace.id, userId: invitee.id } };
    },
  },
  listInvitations: { allowed: SIGNED_IN },
  acceptInvitation: { allowed: ['removed'], buildRequest: targetInvitation },
  declineInvitation: { allowed: ['removed'], buildRequest: targetInvitation },

  createInvite: { allowed: OWNER, buildRequest: targetWorkspace },
  listInvites: { allowed: OWNER, buildRequest: targetWorkspace },
  revokeInvite: {
    allowed: OWNER,
    buildRequest: async scenario => ({ params: { id: (await createInvite(scenario)).id } }),
  },
  redeemInvite: {
    // The first signed-in caller redeems the single-use code.
    allowed: ['outsider'],
    buildRequest: async scenario => ({ body: { code: (await createInvite(scenario)).code } }),
  },

  listSpaces: { allowed: MEMBERS, buildRequest: queryWorkspace },
  createSpace: {
    allowed: MEMBERS,
    buildRequest: ({ workspace }) => ({ body: { workspaceId: workspace.id, name: 'Board' } }),
    getForeignIds: ({ workspace }) => ({ workspaceId: workspace.id }),
  },
  renameSpace: {
    allowed: OWNER,
    buildRequest: ({ space }) => ({ params: { id: space.id }, body: { name: 'Board' } }),
  },
  deleteSpace: { allowed: OWNER, buildRequest: ({ space }) => ({ params: { id: space.id } }) },
};
