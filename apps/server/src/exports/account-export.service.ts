import type { EntityManager } from 'typeorm';

import { buildReadableCondition } from '../authorization/context-access.js';
import { resolveAnswers } from '../citations/answer-view.js';
import { contextSchema } from '../contexts/context.schemas.js';
import { getContext } from '../contexts/context.service.js';
import { AskTurn, Message, TopicShare, User, VoiceProfile } from '../database/entities/index.js';
import type { Dependencies } from '../dependencies.js';
import { listSegments } from '../segments/segment.service.js';
import { listWorkspaces } from '../workspaces/workspace.service.js';

/** Yields `{ account, contexts }` as JSON text, with one context in memory at a time. */
export async function* streamAccountJson(
  dependencies: Dependencies,
  userId: string
): AsyncGenerator<string> {
  const { manager } = dependencies.dataSource;
  const account = {
    user: await manager.findOneByOrFail(User, { id: userId }),
    voiceProfile: await manager.findOneBy(VoiceProfile, { userId }),
    workspaces: (await listWorkspaces(dependencies, userId)).items,
    topicShares: await manager.findBy(TopicShare, { ownerId: userId }),
    askTurns: await listAskTurns(manager, userId),
    messages: await manager.find(Message, {
      select: { id: true, chatId: true, body: true, createdAt: true },
      where: { authorId: userId, isAgent: false },
      order: { createdAt: 'ASC' },
    }),
  };
  yield `{"account":${JSON.stringify(account, null, 2)},\n"contexts":[`;

  for (const [index, { id }] of (await listOwnContexts(manager, userId)).entries()) {
    const context = contextSchema.parse(await getContext(dependencies, userId, id));
    const { items: segments } = await listSegments(dependencies, userId, id);
    yield `${index > 0 ? ',' : ''}\n${JSON.stringify({ ...context, segments })}`;
  }
  yield '\n]}\n';
}

async function listAskTurns(manager: EntityManager, userId: string): Promise<object[]> {
  const turns = await manager.find(AskTurn, { where: { userId }, order: { createdAt: 'ASC' } });
  const getAnswer = await resolveAnswers(
    manager,
    userId,
    turns.map(turn => turn.answerId)
  );
  return turns.map(({ answerId, ...turn }) => ({ ...turn, answer: getAnswer(answerId) }));
}

function listOwnContexts(manager: EntityManager, userId: string): Promise<{ id: string }[]> {
  return manager.query(
    `SELECT context.id FROM contexts context
     WHERE context.owner_id = $1 AND ${buildReadableCondition('context', '$1')}
     ORDER BY context.started_at`,
    [userId]
  );
}
