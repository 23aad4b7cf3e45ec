import type { Segment } from '../../api/api.generated';

const CANDIDATE_COUNT = 3;

/** Returns the segments that share the most text with `text`. Longer words weigh more. */
export function findSourceCandidates(segments: readonly Segment[], text: string): Segment[] {
  const words = [...new Set(text.toLowerCase().split(/[\s.,;:!?]+/))];
  return segments
    .map(segment => {
      const segmentText = segment.text.toLowerCase();
      const sharedWords = words.filter(word => segmentText.includes(word));
      return { segment, score: sharedWords.reduce((sum, word) => sum + word.length ** 2, 0) };
    })
    .sort((left, right) => right.score - left.score)
    .slice(0, CANDIDATE_COUNT)
    .map(({ segment }) => segment);
}
