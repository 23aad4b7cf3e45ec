import type { TranscriptSegment } from '../summarization.types.js';
import { isPersonName, isPossibleName } from '../text/lexicon.js';
import { normalizeWords } from '../text/whole-words.js';

const PRECEDING_SEGMENT_COUNT = 1;
const FOLLOWING_SEGMENT_COUNT = 3;
const WORD = /[\p{L}'’-]+/gu;

/** Empties the segments that are far from any possible name, which saves parsing them. */
export function keepNamePassages(
  segments: TranscriptSegment[],
  knownFirstNames: Set<string>
): TranscriptSegment[] {
  const hasNameByIndex = segments.map(({ text }) => mayContainName(text, knownFirstNames));
  return segments.map((segment, index) => {
    const isNearName = hasNameByIndex
      .slice(Math.max(0, index - FOLLOWING_SEGMENT_COUNT), index + PRECEDING_SEGMENT_COUNT + 1)
      .includes(true);
    return isNearName ? segment : { ...segment, text: '' };
  });
}

function mayContainName(text: string, knownFirstNames: Set<string>): boolean {
  const words = text.match(WORD) ?? [];
  const hasKnownName = normalizeWords(text)
    .split(' ')
    .some(word => knownFirstNames.has(word));
  // A single capitalized word is usually a sound of assent: "Mm-hmm."
  const hasUnknownName =
    words.length > 1 && words.some(word => word !== word.toLowerCase() && isPossibleName(word));
  return hasKnownName || hasUnknownName || words.some(isPersonName);
}
