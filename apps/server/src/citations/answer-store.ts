import { randomUUID } from 'node:crypto';

import { In, type EntityManager } from 'typeorm';

import {
  Answer,
  AnswerRating,
  Citation,
  Context,
  type AnswerContent,
} from '../database/entities/index.js';
import { insertRows } from '../database/insert-rows.js';
import { getSourceUserId, type Access } from '../retrieval/retrieval-scope.js';
import { OUTDATED_WORDING, type Rating } from './answer.constants.js';

export interface AnswerDraft extends AnswerContent {
  workspaceId: string;
  access: Access;
  /** Empty when nothing was found. */
  citations: { contextId: string; segmentId: string }[];
  /** The texts of the cited segments and of their points, as they were retrieved. */
  sourceTexts: string[];
  /** False for small talk and statements. */
  isQuestion: boolean;
}

/** Stores the answer in the transaction of `manager`, and returns its id. */
export async function storeAnswer(manager: EntityManager, draft: AnswerDraft): Promise<string> {
  const { workspaceId, access, citations, text, emphasis, suggestions, query } = draft;
  const answerId = randomUUID();
  const hasAllSources = await lockCitedContexts(manager, draft);
  const wording = (await isOutdated(manager, draft))
    ? OUTDATED_WORDING
    : { text, emphasis, suggestions };
  await manager.insert(Answer, {
    id: answerId,
    workspaceId,
    userId: getSourceUserId(access),
    isAgent: access.kind === 'agent',
    hasConsent: access.kind === 'agent' && access.hasConsent,
    content: hasAllSources ? { ...wording, query } : null,
  });
  if (hasAllSources) {
    const rows = citations.map((citation, index) => ({ ...citation, answerId, index }));
    await insertRows(manager, Citation, rows);
  }
  return answerId;
}

/** The caller checks that the user may see the answer. */
export async function rateAnswer(
  manager: EntityManager,
  answerId: string,
  userId: string,
  rating: Rating
): Promise<void> {
  await manager.upsert(AnswerRating, { answerId, userId, rating }, ['answerId', 'userId']);
}

/**
 * Returns false when a cited context was deleted after retrieval. A later deletion or correction
 * waits for the lock, and so finds and erases this answer.
 */
async function lockCitedContexts(manager: EntityManager, draft: AnswerDraft): Promise<boolean> {
  const contextIds = [...new Set(draft.citations.map(citation => citation.contextId))];
  const contexts = await manager.find(Context, {
    select: { id: true },
    where: { id: In(contextIds) },
    order: { id: 'ASC' },
    lock: { mode: 'for_key_share' },
  });
  return contexts.length === contextIds.length;
}

/** True when a source was corrected after retrieval. */
async function isOutdated(
  manager: EntityManager,
  { citations, sourceTexts }: AnswerDraft
): Promise<boolean> {
  const sources = await manager.query<{ text: string }[]>(
    `SELECT text FROM segments WHERE id = ANY ($1)
     UNION ALL SELECT text FROM points WHERE source_segment_id = ANY ($1)`,
    [citations.map(citation => citation.segmentId)]
  );
  return !sourceTexts.every(text => sources.some(source => source.text === text));
}
