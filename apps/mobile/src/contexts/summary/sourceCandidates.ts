import type { Segment } from '../../api/api.generated';

const CANDIDATE_COUNT = 3;
/** A shorter word occurs inside almost every segment. */
const MIN_WORD_LENGTH = 3;

/** Returns the segments that contain the most words of `text`. Longer words weigh more. */
export function findSourceCandidates(segments: readonly Segment[], text: string): Segment[] {
  const uniqueWords = new Set(text.toLowerCase().split(/[\s.,;:!?]+/));
  const words = [...uniqueWords].filter(word => word.length >= MIN_WORD_LENGTH);
  return segments
    .map(segment => {
      const segmentText = segment.text.toLowerCase();
      const sharedWords = words.filter(word => segmentText.includes(word));
      return { segment, score: sharedWords.reduce((sum, word) => sum + word.length ** 2, 0) };
    })
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score)
    .slice(0, CANDIDATE_COUNT)
    .map(({ segment }) => segment);
}
