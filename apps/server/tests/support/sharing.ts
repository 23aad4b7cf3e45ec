import type { Approval, InboxItem, TopicShareView } from '../../src/sharing/sharing.schemas.js';
import { createReadyContext } from './contexts.js';
import { listItems } from './lists.js';
import { createTeam, type TestUser } from './users.js';

interface TopicShareOptions {
  owner: TestUser;
  recipient: TestUser;
  workspace: { id: string };
  topic?: string;
}

export async function createTopicShare({
  owner,
  recipient,
  workspace,
  topic = 'Acme',
}: TopicShareOptions): Promise<TopicShareView> {
  const body = { workspaceId: workspace.id, recipientId: recipient.id, topic };
  return (await owner.api.post('/topic-shares').send(body).expect(200)).body;
}

/** A team whose `owner` has a context tagged "Acme" that awaits approval for `recipient`. */
export async function createPendingShare() {
  const team = await createTeam();
  const topicShare = await createTopicShare(team);
  const context = await createReadyContext({ ...team, topicTags: ['Acme'] });
  const [approval] = await listApprovals(team.owner, team.workspace);
  const sendDecision = (decision: 'approve' | 'decline' | 'revoke') =>
    team.owner.api.post(`/share-requests/${approval?.id}/${decision}`);
  return { ...team, topicShare, context, sendDecision };
}

export function listApprovals(user: TestUser, workspace: { id: string }): Promise<Approval[]> {
  return listItems(user, '/share-requests', workspace);
}

export function listInbox(user: TestUser, workspace: { id: string }): Promise<InboxItem[]> {
  return listItems(user, '/inbox', workspace);
}
