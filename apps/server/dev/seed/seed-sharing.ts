import { Context, ShareRequest } from '../../src/database/entities/index.js';
import { runTransaction } from '../../src/database/transaction.js';
import type { Dependencies } from '../../src/dependencies.js';
import { decideShareRequest } from '../../src/sharing/share-request.service.js';
import { markContextRead } from '../../src/sharing/sharing-lists.service.js';
import {
  createMatchingShareRequests,
  matchesTopic,
} from '../../src/sharing/topic-matching.service.js';
import { createTopicShare } from '../../src/sharing/topic-share.service.js';
import type { TestHandle } from '../test-accounts.js';
import type { SeededTeam } from './seed-team.js';

interface SeededShare {
  owner: TestHandle;
  recipient: TestHandle;
  topic: string;
  /** The state of the request for the owner's latest context on the topic. */
  state: 'pending' | 'unread' | 'read';
}

const SHARES: SeededShare[] = [
  { owner: 'maya', recipient: 'theo', topic: 'Roadmap', state: 'pending' },
  { owner: 'maya', recipient: 'priya', topic: 'Acme', state: 'pending' },
  { owner: 'priya', recipient: 'maya', topic: 'Roadmap', state: 'read' },
  { owner: 'jonas', recipient: 'maya', topic: 'Brightwell', state: 'unread' },
];

export async function seedSharing(dependencies: Dependencies, team: SeededTeam): Promise<void> {
  for (const share of SHARES) {
    await seedShare(dependencies, team, share);
  }
}

async function seedShare(
  dependencies: Dependencies,
  { users, workspace: { id: workspaceId } }: SeededTeam,
  { owner, recipient, topic, state }: SeededShare
): Promise<void> {
  const { manager } = dependencies.dataSource;
  const ownerId = users[owner].id;
  const recipientId = users[recipient].id;
  await createTopicShare(dependencies, ownerId, { workspaceId, recipientId, topic });

  const contexts = await manager.find(Context, {
    where: { ownerId, workspaceId },
    order: { startedAt: 'DESC' },
  });
  const context = contexts.find(candidate => matchesTopic(candidate, topic));
  if (!context) {
    dependencies.logger.warn({ owner, topic }, 'no seeded context has a tag that matches topic');
    return;
  }
  await runTransaction(dependencies, transaction =>
    createMatchingShareRequests(transaction, context)
  );
  if (state !== 'pending') {
    const request = await manager.findOneByOrFail(ShareRequest, {
      contextId: context.id,
      recipientId,
    });
    await decideShareRequest(dependencies, ownerId, request.id, 'approve');
  }
  if (state === 'read') {
    await markContextRead(dependencies, recipientId, context.id);
  }
}
