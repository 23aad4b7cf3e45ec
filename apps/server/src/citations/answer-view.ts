import type { EntityManager } from 'typeorm';

import type { Query } from '../ask/questions/query.types.js';
import { buildReadableCondition } from '../authorization/context-access.js';
import type { AnswerContent } from '../database/entities/index.js';
import { buildQuotableCondition } from '../retrieval/retrieval-scope.js';
import { SOURCE_REMOVED_TEXT, type Rating } from './answer.constants.js';
import { citationSchema, type AnswerDetails } from './answer.schemas.js';
import { buildCitationColumns } from './citation-columns.js';

export interface AnswerView extends AnswerDetails {
  text: string;
}

export interface ResolvedAnswer {
  view: AnswerView;
  suggestions: string[];
  query: Query | null;
}

/** One row per citation, with its columns; an answer without citations has one row. */
interface AnswerRow {
  answerId: string;
  content: AnswerContent | null;
  rating: Rating;
  segmentId: string | null;
  isVisible: boolean | null;
}

const VIEWER_CAN_READ = buildReadableCondition('context', '$1');

/**
 * Reads answers as `viewerId` may see them now, and returns a lookup by answer id. The caller
 * checks that the viewer may see the AskTurn or Message. An unknown id reads as "Source removed".
 */
export async function resolveAnswers(
  manager: EntityManager,
  viewerId: string,
  answerIds: string[]
): Promise<(answerId: string | null) => AnswerView> {
  const getAnswer = await resolveAnswersWithFollowUps(manager, viewerId, answerIds);
  return answerId => getAnswer(answerId).view;
}

/** `resolveAnswers`, with the state that the same rules hide together with the text. */
export async function resolveAnswersWithFollowUps(
  manager: EntityManager,
  viewerId: string,
  answerIds: string[]
): Promise<(answerId: string | null) => ResolvedAnswer> {
  const rows = answerIds.length > 0 ? await selectAnswerRows(manager, viewerId, answerIds) : [];
  return answerId => toResolvedAnswer(rows.filter(row => row.answerId === answerId));
}

function selectAnswerRows(
  manager: EntityManager,
  viewerId: string,
  answerIds: string[]
): Promise<AnswerRow[]> {
  return manager.query(
    `SELECT answer.id AS "answerId", answer.content, COALESCE(rating.rating, 'none') AS rating,
       ${buildCitationColumns('$1')}, ${VIEWER_CAN_READ} AS "canOpen",
       context.workspace_id = answer.workspace_id
         AND ${buildReadableCondition('context', 'answer.user_id')}
         AND (
           (answer.has_consent AND ${buildQuotableCondition('answer.user_id')}) OR ${VIEWER_CAN_READ}
         ) AS "isVisible"
     FROM answers answer
     LEFT JOIN answer_ratings rating ON rating.answer_id = answer.id AND rating.user_id = $1
     LEFT JOIN citations citation ON citation.answer_id = answer.id
     LEFT JOIN contexts context ON context.id = citation.context_id
     LEFT JOIN segments segment ON segment.id = citation.segment_id
     LEFT JOIN speakers speaker ON speaker.id = segment.speaker_id
     WHERE answer.id = ANY ($2)
     ORDER BY citation.index`,
    [viewerId, answerIds]
  );
}

function toResolvedAnswer(rows: AnswerRow[]): ResolvedAnswer {
  const { content, rating = 'none' } = rows[0] ?? {};
  const citationRows = rows.filter(row => row.segmentId !== null);
  if (!content || citationRows.some(row => !row.isVisible)) {
    const view = { text: SOURCE_REMOVED_TEXT, emphasis: [], citations: [], rating };
    return { view: { ...view, answerStatus: 'source_removed' }, suggestions: [], query: null };
  }
  const { text, emphasis, suggestions, query } = content;
  const citations = citationRows.map(row => citationSchema.parse(row));
  const answerStatus = citations.length > 0 ? 'answered' : 'not_found';
  return { view: { text, answerStatus, emphasis, citations, rating }, suggestions, query };
}
