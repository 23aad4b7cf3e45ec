import { In, type EntityManager } from 'typeorm';

import { iterateOwnedContexts } from '../authorization/context-access.js';
import { resolveAnswers } from '../citations/answer-view.js';
import { contextSchema } from '../contexts/context.schemas.js';
import { getContext } from '../contexts/context.service.js';
import { AskTurn, Message, TopicShare, User, VoiceProfile } from '../database/entities/index.js';
import type { Dependencies } from '../dependencies.js';
import { listSegments } from '../segments/segment.service.js';
import { listWorkspaces } from '../workspaces/workspace.service.js';

const ROWS_PER_BATCH = 500;
const OLDEST_FIRST = { createdAt: 'ASC', id: 'ASC' } as const;

/** Yields the user's data as JSON text, with one context or one batch of rows in memory at a time. */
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
  };
  yield `{"account":${JSON.stringify(account, null, 2)}`;
  yield* streamArrayProperty('askTurns', iterateAskTurns(manager, userId));
  yield* streamArrayProperty('messages', iterateTypedMessages(manager, userId));
  yield* streamArrayProperty('contexts', iterateContexts(dependencies, userId));
  yield '}\n';
}

async function* streamArrayProperty(
  name: string,
  items: AsyncIterable<object>
): AsyncGenerator<string> {
  yield `,\n"${name}":[`;
  let separator = '\n';
  for await (const item of items) {
    yield separator + JSON.stringify(item);
    separator = ',\n';
  }
  yield '\n]';
}

async function* iterateAskTurns(manager: EntityManager, userId: string): AsyncGenerator<object> {
  const keys = await manager.find(AskTurn, {
    select: { id: true },
    where: { userId },
    order: OLDEST_FIRST,
  });
  for (const ids of splitIntoIdBatches(keys)) {
    const turns = await manager.find(AskTurn, { where: { id: In(ids) }, order: OLDEST_FIRST });
    const answerIds = turns.map(turn => turn.answerId);
    const getAnswer = await resolveAnswers(manager, userId, answerIds);
    yield* turns.map(({ answerId, ...turn }) => ({ ...turn, answer: getAnswer(answerId) }));
  }
}

async function* iterateTypedMessages(
  manager: EntityManager,
  userId: string
): AsyncGenerator<object> {
  const keys = await manager.find(Message, {
    select: { id: true },
    where: { authorId: userId, isAgent: false },
    order: OLDEST_FIRST,
  });
  for (const ids of splitIntoIdBatches(keys)) {
    yield* await manager.find(Message, {
      select: { id: true, chatId: true, body: true, createdAt: true },
      where: { id: In(ids) },
      order: OLDEST_FIRST,
    });
  }
}

async function* iterateContexts(
  dependencies: Dependencies,
  userId: string
): AsyncGenerator<object> {
  for await (const { id } of iterateOwnedContexts(dependencies.dataSource.manager, userId)) {
    const context = contextSchema.parse(await getContext(dependencies, userId, id));
    const { items: segments } = await listSegments(dependencies, userId, id);
    yield { ...context, segments };
  }
}

function* splitIntoIdBatches(rows: { id: string }[]): Generator<string[]> {
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_BATCH) {
    yield rows.slice(offset, offset + ROWS_PER_BATCH).map(row => row.id);
  }
}
