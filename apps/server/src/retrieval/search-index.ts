import type { EntityManager } from 'typeorm';

import { Context, IndexedContext, Passage, Speaker } from '../database/entities/index.js';
import { insertRows } from '../database/insert-rows.js';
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

/** Rebuilds the search index of one context from its title, tags, speakers, segments and points. */
export async function indexContext(manager: EntityManager, contextId: string): Promise<void> {
  const { title, topicTags } = await manager.findOneByOrFail(Context, { id: contextId });
  const speakers = await manager.findBy(Speaker, { contextId });
  const passages = buildPassages(contextId, await listIndexableSegments(manager, contextId));
  const titleText = [title, ...topicTags].join(' ');
  const speakerNames = speakers.map(speaker => speaker.name ?? speaker.label);

  await manager.delete(IndexedContext, { contextId });
  await manager.insert(IndexedContext, {
    contextId,
    labelStems: [...new Set([titleText, ...speakerNames].flatMap(listStems))],
    titleWords: formatWordVector([titleText]),
    passageCount: passages.length,
    stemCount: passages.reduce((sum, passage) => sum + passage.stemCount, 0),
  });
  await insertRows(manager, Passage, passages);
}

function listIndexableSegments(
  manager: EntityManager,
  contextId: string
): Promise<IndexableSegment[]> {
  return manager.query(
    `SELECT segment.text, string_agg(point.text, ' ') AS "pointText",
       array_remove(array_agg(point.kind::text), NULL) AS kinds,
       array_remove(array_agg(point.section::text), NULL) AS sections
     FROM segments segment
     LEFT JOIN points point ON point.source_segment_id = segment.id AND point.context_id = $1
     WHERE segment.context_id = $1
     GROUP BY segment.id ORDER BY segment.index`,
    [contextId]
  );
}

function buildPassages(contextId: string, segments: IndexableSegment[]): Passage[] {
  return Array.from({ length: Math.ceil(segments.length / SEGMENTS_PER_PASSAGE) }, (_, index) => {
    const firstSegmentIndex = index * SEGMENTS_PER_PASSAGE;
    const members = segments.slice(firstSegmentIndex, firstSegmentIndex + SEGMENTS_PER_PASSAGE);
    const stems = members.flatMap(segment => [
      ...listSegmentStems(segment),
      ...listPointMarkers(segment),
    ]);
    return {
      contextId,
      firstSegmentIndex,
      stems: formatVector(stems.map((lexeme, offset) => ({ lexeme, position: offset + 1 }))),
      stemCount: stems.length,
      words: formatWordVector(members.map(segment => segment.text)),
    };
  });
}

/** A point mostly repeats its segment, so only its additional stems count. */
function listSegmentStems({ text, pointText }: IndexableSegment): string[] {
  const stems = listStems(text);
  return [...stems, ...new Set(listStems(pointText ?? '').filter(stem => !stems.includes(stem)))];
}

function formatWordVector(texts: string[]): string {
  return formatVector(
    texts.flatMap((text, offset) =>
      findIndexWords(text).map(word => ({ lexeme: word.value, position: offset + 1 }))
    )
  );
}
