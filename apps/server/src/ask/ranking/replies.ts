import type { ExcerptSegment } from '../../retrieval/retrieval.types.js';
import type { Query } from '../questions/query.types.js';
import type { MatchedExcerpt } from '../selection/term-matching.js';

const MIN_TOPIC_REPLY_STEM_COUNT = 2;

/** Returns the question that the segment at `position` replies to. One "Hmm." may lie between. */
export function findRepliedQuestion(
  { excerpt: { segments }, stemsByIndex }: MatchedExcerpt,
  query: Query,
  position: number
): ExcerptSegment | undefined {
  const index = segments[position]?.index ?? 0;
  // "Yes, will do." answers a direct question, but says nothing about a topic.
  if (query.isOpenEnded && (stemsByIndex.get(index)?.size ?? 0) < MIN_TOPIC_REPLY_STEM_COUNT) {
    return undefined;
  }
  const maxDistance = stemsByIndex.get(index - 1)?.size === 0 ? 2 : 1;
  return segments
    .slice(Math.max(0, position - 2), position)
    .findLast(other => index - other.index <= maxDistance && endsWithQuestion(other.text));
}

export function endsWithQuestion(text: string): boolean {
  return /[?？؟]\W*$|\b(?:tell|walk|talk) (?:me|us) (?:about|through)\b[^.]*\.?$/i.test(text);
}
