import { In, type EntityManager } from 'typeorm';

import { Segment } from '../database/entities/index.js';
import { loadExcerpts } from './excerpts.js';
import { rankPassages } from './passage-ranking.js';
import { listPointMarkers } from './point-markers.js';
import { listContextsWithPoints, type PointRequest } from './point-retrieval.js';
import type { RetrievalScope } from './retrieval-scope.js';
import type { Evidence, Excerpt } from './retrieval.types.js';
import { readScopeStatistics } from './term-statistics.js';
import { listSynonyms } from './text/synonyms.js';

const NEIGHBOUR_SEGMENT_COUNT = 3;
/** Contexts up to this size are read whole, since a paraphrase may share no word with its source. */
const MAX_UNRANKED_SEGMENT_COUNT = 300;

/** Retrieves the passages that best match `stems`, and the contexts that hold requested points. */
export async function retrieveEvidence(
  manager: EntityManager,
  scope: RetrievalScope,
  stems: string[],
  pointRequest: PointRequest | null
): Promise<Evidence> {
  const markers = pointRequest && stems.length > 0 ? listPointMarkers(pointRequest) : [];
  const cueStems = [...markers, ...(pointRequest?.cueStems ?? [])];
  const expandedStems = [...new Set([...stems, ...stems.flatMap(listSynonyms), ...cueStems])];
  const statistics = await readScopeStatistics(manager, scope, expandedStems);
  const ranges =
    scope.contextIds && statistics.segmentCount <= MAX_UNRANKED_SEGMENT_COUNT
      ? scope.contextIds.map(contextId => ({
          contextId,
          firstIndex: 0,
          lastIndex: statistics.segmentCount - 1,
        }))
      : await rankPassages(manager, scope, stems, statistics);
  const contextIds = pointRequest
    ? await listContextsWithPoints(manager, scope, pointRequest, stems)
    : [];
  return {
    excerpts: await loadExcerpts(manager, scope, ranges, contextIds),
    idfByStem: new Map(statistics.terms.map(term => [term.stem, term.idf])),
  };
}

/** Retrieves the given segments with their neighbours, as far as the scope allows. */
export async function retrieveNeighbours(
  manager: EntityManager,
  scope: RetrievalScope,
  segmentIds: string[]
): Promise<Excerpt[]> {
  const segments = await manager.find(Segment, {
    select: { contextId: true, index: true },
    where: { id: In(segmentIds) },
  });
  const ranges = segments.map(({ contextId, index }) => ({
    contextId,
    firstIndex: index - NEIGHBOUR_SEGMENT_COUNT,
    lastIndex: index + NEIGHBOUR_SEGMENT_COUNT,
  }));
  return loadExcerpts(manager, scope, ranges);
}
