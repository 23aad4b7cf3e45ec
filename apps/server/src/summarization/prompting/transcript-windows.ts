import type { TranscriptSegment } from '../summarization.types.js';

/** Consecutive segments, as lines of the form `[index] speaker: text`. */
export interface TranscriptWindow {
  text: string;
  segmentByIndex: Map<number, TranscriptSegment>;
}

/** About 2,000 tokens, which leaves room for the output in a 4,096-token context. */
const MAX_WINDOW_LENGTH = 8000;
/** Repeated in the next window, so that a request and its answer appear together. */
const OVERLAP_SEGMENT_COUNT = 3;

type IndexedSegment = [index: number, segment: TranscriptSegment];

export function splitIntoWindows(segments: TranscriptSegment[]): TranscriptWindow[] {
  const windows: IndexedSegment[][] = [];
  let length = Infinity;
  for (const entry of segments.entries()) {
    length += formatSegments([entry]).length + 1;
    if (length > MAX_WINDOW_LENGTH) {
      const overlap = windows.at(-1)?.slice(1).slice(-OVERLAP_SEGMENT_COUNT) ?? [];
      windows.push(overlap);
      length = formatSegments([...overlap, entry]).length;
    }
    windows.at(-1)?.push(entry);
  }
  return windows.map(entries => ({
    text: formatSegments(entries),
    segmentByIndex: new Map(entries),
  }));
}

function formatSegments(entries: IndexedSegment[]): string {
  return entries
    .map(([index, { speaker, text }]) => `[${index}] ${speaker}: ${text}`.replaceAll(/\s+/g, ' '))
    .join('\n');
}
