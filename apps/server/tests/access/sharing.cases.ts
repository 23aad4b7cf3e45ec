import { listApprovals, listInbox } from '../support/sharing.js';
import { MEMBERS, OWNER, READERS, type AccessCases } from './access-case.js';
import { queryWorkspace, targetContext } from './requests.js';
import type { Scenario } from './scenario.js';

async function targetPendingRequest({ owner, workspace }: Scenario) {
  const [approval] = await listApprovals(owner, workspace);
  return { params: { id: approval?.id } };
}

export const sharingCases: AccessCases = {
  listTopicShares: { allowed: MEMBERS, buildRequest: queryWorkspace },
  createTopicShare: {
    allowed: ['owner', 'recipient'],
    statuses: { member: 400 },
    buildRequest: ({ workspace, member }) => ({
      body: { workspaceId: workspace.id, recipientId: member.id, topic: 'Roadmap' },
    }),
    getForeignIds: ({ workspace, member }) => ({
      workspaceId: workspace.id,
      recipientId: member.id,
    }),
  },
  updateTopicShare: {
    allowed: OWNER,
    buildRequest: ({ topicShare }) => ({ params: { id: topicShare.id }, body: { active: false } }),
  },
  deleteTopicShare: {
    allowed: OWNER,
    buildRequest: ({ topicShare }) => ({ params: { id: topicShare.id } }),
  },

  listApprovals: { allowed: MEMBERS, buildRequest: queryWorkspace },
  approveShareRequest: { allowed: OWNER, buildRequest: targetPendingRequest },
  declineShareRequest: { allowed: OWNER, buildRequest: targetPendingRequest },
  revokeShareRequest: {
    allowed: OWNER,
    async buildRequest({ recipient, workspace }) {
      const [inboxItem] = await listInbox(recipient, workspace);
      return { params: { id: inboxItem?.id } };
    },
  },
  listContextShares: { allowed: OWNER, buildRequest: targetContext },
  shareContext: {
    allowed: OWNER,
    buildRequest: scenario => targetContext(scenario, { recipientId: scenario.member.id }),
    getForeignIds: ({ member }) => ({ recipientId: member.id }),
  },

  listInbox: { allowed: MEMBERS, buildRequest: queryWorkspace },
  markContextRead: { allowed: READERS, buildRequest: targetContext },
  getSharingCounts: { allowed: MEMBERS, buildRequest: queryWorkspace },
};
