import type { EntityManager } from 'typeorm';

import type { Passage } from '../database/entities/index.js';
import { listPointMarkers } from './point-markers.js';
import { SEGMENTS_PER_PASSAGE } from './retrieval.constants.js';
import type { PointFilter } from './retrieval.types.js';
import { formatVector } from './text-search-syntax.js';
import { listStems } from './text/stems.js';
import { findIndexWords } from './text/words.js';

interface IndexableSegment extends PointFilter {
  text: string;
  /** The texts of the points whose source is this segment. */
  pointText: string | null;
}

/** Builds the index rows of `segmentCount` segments from `firstIndex`, or of all segments. */
export async function buildPassages(
  manager: EntityManager,
  contextId: string,
  firstIndex = 0,
  segmentCount: number | null = null
): Promise<Passage[]> {
  const segments = await manager.query<IndexableSegment[]>(
    `SELECT segment.text, string_agg(point.text, ' ') AS "pointText",
       array_remove(array_agg(point.kind::text), NULL) AS kinds,
       array_remove(array_agg(point.section::text), NULL) AS sections
     FROM (
       SELECT id, index, text FROM segments
       WHERE context_id = $1 AND index >= $2 ORDER BY index LIMIT $3
     ) segment
     LEFT JOIN points point ON point.source_segment_id = segment.id AND point.context_id = $1
     GROUP BY segment.index, segment.text ORDER BY segment.index`,
    [contextId, firstIndex, segmentCount]
  );
  return Array.from({ length: Math.ceil(segments.length / SEGMENTS_PER_PASSAGE) }, (_, index) => {
    const offset = index * SEGMENTS_PER_PASSAGE;
    const members = segments.slice(offset, offset + SEGMENTS_PER_PASSAGE);
    return buildPassage(contextId, firstIndex + offset, members);
  });
}

/** Formats a `tsvector` of unstemmed words, in which the words of one text share a position. */
export function formatWordVector(texts: string[]): string {
  return formatVector(
    texts.flatMap((text, offset) =>
      findIndexWords(text).map(word => ({ lexeme: word.value, position: offset + 1 }))
    )
  );
}

function buildPassage(
  contextId: string,
  firstSegmentIndex: number,
  segments: IndexableSegment[]
): Passage {
  const stems = segments.flatMap(segment => [
    ...listSegmentStems(segment),
    ...listPointMarkers(segment),
  ]);
  return {
    contextId,
    firstSegmentIndex,
    stems: formatVector(stems.map((lexeme, offset) => ({ lexeme, position: offset + 1 }))),
    stemCount: stems.length,
    words: formatWordVector(segments.map(segment => segment.text)),
  };
}

/** A point mostly repeats its segment, so only its additional stems count. */
function listSegmentStems({ text, pointText }: IndexableSegment): string[] {
  const stems = listStems(text);
  return [...stems, ...new Set(listStems(pointText ?? '').filter(stem => !stems.includes(stem)))];
}
