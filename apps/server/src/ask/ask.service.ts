import { DateTime } from 'luxon';
import type { EntityManager } from 'typeorm';

import { assertMemberWhenEmpty, buildMemberCondition } from '../authorization/workspace-access.js';
import { rateAnswer, storeAnswer } from '../citations/answer-store.js';
import { resolveAnswersWithFollowUps, type ResolvedAnswer } from '../citations/answer-view.js';
import type { Rating } from '../citations/answer.constants.js';
import { AskTurn } from '../database/entities/index.js';
import type { Dependencies } from '../dependencies.js';
import { NotFoundError } from '../http/errors.js';
import { createPage, type Page } from '../http/pagination.js';
import { retrieveEvidence } from '../retrieval/retrieval.service.js';
import { answerQuestion } from './answering.service.js';
import { authorizeScope } from './ask-scope.js';
import type { AskHistoryQuery, AskScope, AskTurnView, NewQuestion } from './ask.schemas.js';
import { POINT_FILTERS } from './selection/intents.js';
import { suggestQuestions } from './selection/suggestions.js';

const FIRST_SUGGESTION_COUNT = 3;

export async function askQuestion(
  dependencies: Dependencies,
  userId: string,
  request: NewQuestion
): Promise<AskTurnView> {
  const { dataSource } = dependencies;
  const { workspaceId, scope, question, timeZone, previousTurnId } = request;
  const retrievalScope = await authorizeScope(dataSource.manager, userId, request);
  const previousTurn = previousTurnId
    ? await getOwnTurn(dataSource.manager, userId, previousTurnId)
    : null;
  const draft = await answerQuestion(dependencies, {
    ...retrievalScope,
    question,
    timeZone,
    previousAnswerId: previousTurn?.answerId,
  });

  const turn = await dataSource.transaction(async manager =>
    manager.save(
      manager.create(AskTurn, {
        userId,
        workspaceId,
        scope,
        scopeId: scope === 'all' ? null : request.scopeId,
        question,
        answerId: await storeAnswer(manager, draft),
        createdAt: dependencies.getNow(),
      })
    )
  );
  const getAnswer = await resolveAnswersWithFollowUps(dataSource.manager, userId, [turn.answerId]);
  return toTurnView(turn, getAnswer(turn.answerId));
}

export async function listAskTurns(
  { dataSource: { manager } }: Dependencies,
  userId: string,
  { workspaceId, scopeId, before, limit }: AskHistoryQuery
): Promise<Page<AskTurnView>> {
  const query = manager
    .createQueryBuilder(AskTurn, 'turn')
    .where({ userId, workspaceId, ...(scopeId && { scopeId }) })
    .andWhere(buildMemberCondition('turn.workspace_id', 'turn.user_id'))
    .orderBy({ 'turn.createdAt': 'DESC', 'turn.id': 'DESC' })
    .limit(limit + 1);
  if (before) {
    query.andWhere('(turn.createdAt, turn.id) < (:timestamp, :id)', before);
  }
  const turns = await query.getMany();
  await assertMemberWhenEmpty(manager, userId, workspaceId, turns);
  const page = createPage(turns, limit, ({ createdAt, id }) => ({
    timestamp: createdAt,
    id,
  }));
  const answerIds = page.items.map(turn => turn.answerId);
  const getAnswer = await resolveAnswersWithFollowUps(manager, userId, answerIds);
  return { ...page, items: page.items.map(turn => toTurnView(turn, getAnswer(turn.answerId))) };
}

export async function rateAskTurn(
  { dataSource: { manager } }: Dependencies,
  userId: string,
  turnId: string,
  rating: Rating
): Promise<void> {
  const turn = await getOwnTurn(manager, userId, turnId);
  await rateAnswer(manager, turn.answerId, userId, rating);
}

/** Suggests first questions from the newest contexts of the scope. */
export async function listSuggestions(
  { dataSource: { manager }, getNow }: Dependencies,
  userId: string,
  request: AskScope
): Promise<string[]> {
  const scope = await authorizeScope(manager, userId, request);
  const { excerpts } = await retrieveEvidence(manager, scope, [], POINT_FILTERS.summary);
  return suggestQuestions({
    excerpts,
    access: scope.access,
    now: DateTime.fromJSDate(getNow()),
    citedSegmentIds: [],
    maxCount: FIRST_SUGGESTION_COUNT,
  });
}

async function getOwnTurn(
  manager: EntityManager,
  userId: string,
  turnId: string
): Promise<AskTurn> {
  const turn = await manager
    .createQueryBuilder(AskTurn, 'turn')
    .where({ id: turnId, userId })
    .andWhere(buildMemberCondition('turn.workspace_id', 'turn.user_id'))
    .getOne();
  if (!turn) {
    throw new NotFoundError('ask_turn', turnId);
  }
  return turn;
}

function toTurnView(turn: AskTurn, { view, suggestions }: ResolvedAnswer): AskTurnView {
  return { ...turn, ...view, answer: view.text, suggestions };
}
