import type { TextRange } from '../api/api.generated';

export interface RangedText {
  text: string;
  ranges: TextRange[];
}

/** Slices the text, and clips and shifts its ranges to the slice. */
export function sliceRangedText(
  { text, ranges }: RangedText,
  start: number,
  end = text.length
): RangedText {
  return {
    text: text.slice(start, end),
    ranges: ranges
      .map(range => ({
        start: Math.max(range.start, start) - start,
        end: Math.min(range.end, end) - start,
      }))
      .filter(range => range.start < range.end),
  };
}
