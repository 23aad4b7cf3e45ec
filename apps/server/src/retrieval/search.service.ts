import type { EntityManager } from 'typeorm';

import { assertMemberWhenEmpty } from '../authorization/workspace-access.js';
import { buildCitationColumns } from '../citations/citation-columns.js';
import type { Dependencies } from '../dependencies.js';
import { createPage, type Cursor } from '../http/pagination.js';
import { buildScopeCondition, type BindParameter, type RetrievalScope } from './retrieval-scope.js';
import { SEGMENTS_PER_PASSAGE } from './retrieval.constants.js';
import { runQuery } from './run-query.js';
import type { SearchMatch, SearchQuery, SearchResult, TitleMatch } from './search.schemas.js';
import { formatPrefixQuery } from './text-search-syntax.js';
import { findPrefixMatches } from './text/prefix-matches.js';
import { listWords } from './text/words.js';

const MAX_TITLE_MATCH_COUNT = 3;

/** Lists the segments in which every word of the query starts a word, newest context first. */
export async function searchSegments(
  { dataSource: { manager } }: Dependencies,
  userId: string,
  request: SearchQuery
): Promise<SearchResult> {
  const { workspaceId, spaceId, contextId, before, limit } = request;
  const scope: RetrievalScope = {
    workspaceId,
    access: { kind: 'asker', askerId: userId },
    spaceId,
    contextIds: contextId ? [contextId] : undefined,
  };
  const prefixes = [...new Set(listWords(request.query))];
  const hasWords = prefixes.length > 0;
  const matches = hasWords ? await listMatches(manager, scope, prefixes, request) : [];
  await assertMemberWhenEmpty(manager, userId, workspaceId, matches);
  return {
    ...createPage(matches, limit, match => ({
      timestamp: match.contextStartedAt,
      id: match.segmentId,
    })),
    titleMatches: hasWords && !before ? await listTitleMatches(manager, scope, prefixes) : [],
  };
}

/** Each passage holds a match, so `limit + 2` passages, one being the cursor's, overfill a page. */
async function listMatches(
  manager: EntityManager,
  scope: RetrievalScope,
  prefixes: string[],
  { before, limit }: SearchQuery
): Promise<SearchMatch[]> {
  const lastIndexSql = `passage.first_segment_index + ${SEGMENTS_PER_PASSAGE - 1}`;
  const segments = await runQuery<Omit<SearchMatch, 'highlights'>>(
    manager,
    bind => `
      SELECT ${buildCitationColumns(bind(scope.access.askerId))}
      FROM (
        SELECT passage.context_id, passage.first_segment_index
        FROM passages passage JOIN contexts context ON context.id = passage.context_id
        WHERE passage.words @@ ${bind(formatPrefixQuery(prefixes))}::tsquery
          AND ${buildScopeCondition(scope, bind)} AND ${buildCursorCondition(before, lastIndexSql, bind)}
        ORDER BY context.started_at DESC, context.id DESC, passage.first_segment_index
        LIMIT ${bind(limit + 2)}
      ) passage
      JOIN contexts context ON context.id = passage.context_id
      JOIN segments segment ON segment.context_id = passage.context_id
        AND segment.index BETWEEN passage.first_segment_index AND ${lastIndexSql}
      JOIN speakers speaker ON speaker.id = segment.speaker_id
      WHERE ${buildCursorCondition(before, 'segment.index', bind)}
      ORDER BY context.started_at DESC, context.id DESC, segment.index`
  );
  return segments
    .map(segment => ({ ...segment, highlights: findPrefixMatches(segment.quote, prefixes) }))
    .filter(match => match.highlights.length > 0);
}

/** Contexts descend while their segments ascend, hence the negated indexes. */
function buildCursorCondition(
  cursor: Cursor | undefined,
  indexSql: string,
  bind: BindParameter
): string {
  if (!cursor) {
    return 'true';
  }
  const timestamp = `${bind(cursor.timestamp)}::timestamptz`;
  return `(context.started_at < ${timestamp} OR (context.started_at, context.id, -(${indexSql})) <
    (SELECT ${timestamp}, context_id, -index FROM segments WHERE id = ${bind(cursor.id)}))`;
}

function listTitleMatches(
  manager: EntityManager,
  scope: RetrievalScope,
  prefixes: string[]
): Promise<TitleMatch[]> {
  return runQuery<TitleMatch>(
    manager,
    bind => `
      SELECT context.id AS "contextId", context.title AS "contextTitle",
        context.type AS "contextType", context.started_at AS "contextStartedAt"
      FROM contexts context JOIN indexed_contexts indexed ON indexed.context_id = context.id
      WHERE indexed.title_words @@ ${bind(formatPrefixQuery(prefixes))}::tsquery
        AND ${buildScopeCondition(scope, bind)}
      ORDER BY context.started_at DESC LIMIT ${MAX_TITLE_MATCH_COUNT}`
  );
}
