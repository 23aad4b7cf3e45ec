import { updateContext } from '../../src/contexts/context-update.service.js';
import { ShareRequest, type Context } from '../../src/database/entities/index.js';
import type { Dependencies } from '../../src/dependencies.js';
import { decideShareRequest, shareContext } from '../../src/sharing/share-request.service.js';
import { markContextRead } from '../../src/sharing/sharing-lists.service.js';
import { matchesTopic } from '../../src/sharing/topic-matching.service.js';
import { createTopicShare } from '../../src/sharing/topic-share.service.js';
import type { TestHandle } from '../test-accounts.js';
import { freezeClock } from './frozen-clock.js';
import type { GetSeededContext } from './seed-conversations.js';
import type { SeededTeam } from './seed-team.js';

type ShareState = 'pending' | 'unread' | 'read';

/** The owner of each conversation shares the topic, which raises that conversation's request. */
const SHARES: [conversationName: string, topic: string, recipient: TestHandle, ShareState][] = [
  ['roadmap-review', 'Roadmap', 'theo', 'pending'],
  ['acme-discovery-call', 'Acme', 'priya', 'read'],
  ['acme-renewal-call', 'Acme', 'priya', 'pending'],
  ['roadmap-planning', 'Roadmap', 'maya', 'read'],
  ['brightwell-pilot-call', 'Brightwell', 'maya', 'unread'],
  ['roadmap-planning', 'Roadmap', 'theo', 'read'],
  ['onboarding-design-review', 'Onboarding', 'theo', 'unread'],
  ['board-metrics-preparation', 'Board', 'jonas', 'pending'],
  ['search-outage-review', 'Outage', 'jonas', 'unread'],
  ['single-sign-on-review', 'Acme', 'jonas', 'pending'],
  ['acme-procurement-call', 'Acme', 'priya', 'unread'],
  ['harbor-demo-call', 'Harbor Logistics', 'priya', 'pending'],
];

/** These conversations are sent alone, without a topic share. */
const DIRECT_SHARES: [conversationName: string, recipient: TestHandle][] = [
  ['acme-discovery-call', 'theo'],
  ['acme-discovery-call', 'jonas'],
  ['theo-one-to-one', 'theo'],
  ['board-metrics-preparation', 'theo'],
  ['roadmap-review', 'jonas'],
  ['backend-technical-interview', 'priya'],
];
const APPROVAL_DELAY_MS = 15 * 60_000;

export async function seedSharing(
  dependencies: Dependencies,
  { users }: SeededTeam,
  getContext: GetSeededContext
): Promise<void> {
  for (const [conversationName, topic, recipient, state] of SHARES) {
    const context = await getContext(conversationName);
    const recipientId = users[recipient].id;
    const request = await raiseShareRequest(dependencies, context, topic, recipientId);
    if (state !== 'pending') {
      await decideShareRequest(
        freezeAtApproval(dependencies, context),
        context.ownerId,
        request.id,
        'approve'
      );
    }
    if (state === 'read') {
      await markContextRead(dependencies, recipientId, context.id);
    }
  }
  for (const [conversationName, recipient] of DIRECT_SHARES) {
    const context = await getContext(conversationName);
    const recipientId = users[recipient].id;
    await shareContext(
      freezeAtApproval(dependencies, context),
      context.ownerId,
      context.id,
      recipientId
    );
    await markContextRead(dependencies, recipientId, context.id);
  }
}

function freezeAtApproval(dependencies: Dependencies, { startedAt }: Context): Dependencies {
  return freezeClock(dependencies, startedAt.getTime() + APPROVAL_DELAY_MS);
}

/** Shares the topic and saves the context's tags, adding the topic if the summarizer omitted it. */
async function raiseShareRequest(
  dependencies: Dependencies,
  context: Context,
  topic: string,
  recipientId: string
): Promise<ShareRequest> {
  const { id: contextId, ownerId, workspaceId } = context;
  await createTopicShare(dependencies, ownerId, { workspaceId, recipientId, topic });
  const topicTags = matchesTopic(context, topic)
    ? context.topicTags
    : [topic, ...context.topicTags];
  await updateContext(dependencies, ownerId, contextId, { topicTags });
  return dependencies.dataSource.manager.findOneByOrFail(ShareRequest, { contextId, recipientId });
}
