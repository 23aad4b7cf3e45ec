import type { Query } from '../questions/query.types.js';
import type { ScoredSegment } from '../ranking/ranking.types.js';
import type { MatchedExcerpt } from './term-matching.js';

const MIN_CONTENT_STEM_COUNT = 3;

/** False for a segment that cannot answer the question, whatever words it shares with it. */
export function isEligible({ match, features }: ScoredSegment, query: Query): boolean {
  const { intent, answerType, subject } = query;
  const isByOther = subject !== null && !features.isBySubject;
  if (query.dueRange || (subject?.kind === 'candidate' && isByOther)) {
    return false;
  }
  if (intent === 'commitments' && match.topicTerms.length === 0) {
    // The summary has already told the commitments from the other uses of "I'll".
    return false;
  }
  if (isListRequest(match, query) || (intent === 'commitments' && answerType !== 'date')) {
    const isOnTopic = match.topicTerms.length === 0 || features.segmentMatch > 0;
    return isOnTopic && features.hasIntentCue > 0 && !features.isQuestion && !isByOther;
  }
  return match.terms.length > 0;
}

/** "Who is blocked?" has no topic, so the spoken cue of its intent is the only evidence. */
export function isListRequest({ topicTerms }: MatchedExcerpt, { intent }: Query): boolean {
  return intent !== 'lookup' && intent !== 'summary' && topicTerms.length === 0;
}

/** True for "Yeah, exactly." and the like, which lie in a passage but say nothing of its topic. */
export function isFiller({ match, segment, features }: ScoredSegment): boolean {
  const stemCount = match.stemsByIndex.get(segment.index)?.size ?? 0;
  return stemCount < MIN_CONTENT_STEM_COUNT && !features.hasMatch && !features.hasIntentCue;
}
