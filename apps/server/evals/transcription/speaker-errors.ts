import { sumValues } from '../../src/transcription/sequences.js';
import type { TimeSpan } from '../../src/transcription/time-span.js';
import type { DiarizedSegment } from '../../src/transcription/transcription.types.js';
import type { ReferenceTurn } from './clips.js';
import type { ErrorCount } from './word-errors.js';

export interface SpeakerErrorCount extends ErrorCount {
  /** Frames with one reference speaker that lie in no segment, and so are not scored. */
  missedCount: number;
}

const FRAME_MS = 100;

/**
 * Scores the frames that have exactly one reference speaker and lie inside a segment, under the
 * best one-to-one mapping of labels.
 */
export function countSpeakerErrors(
  turns: ReferenceTurn[],
  segments: DiarizedSegment[]
): SpeakerErrorCount {
  const speakers = [...new Set(turns.map(turn => turn.speaker))];
  const labelCount = new Set(segments.map(segment => segment.speakerIndex)).size;
  const confusion = speakers.map(() => new Array<number>(labelCount).fill(0));
  const endMs = Math.max(...turns.map(turn => turn.endMs));
  let missedCount = 0;

  for (let timeMs = FRAME_MS / 2; timeMs < endMs; timeMs += FRAME_MS) {
    const coversFrame = (span: TimeSpan): boolean => span.startMs <= timeMs && timeMs < span.endMs;
    const [speaker, otherSpeaker] = new Set(turns.filter(coversFrame).map(turn => turn.speaker));
    if (speaker === undefined || otherSpeaker !== undefined) continue;

    const segment = segments.find(coversFrame);
    if (segment) confusion[speakers.indexOf(speaker)]![segment.speakerIndex]!++;
    else missedCount++;
  }

  const totalCount = sumValues(confusion.flat());
  return { errorCount: totalCount - countBestMatches(confusion), totalCount, missedCount };
}

/** Tries every assignment of rows to distinct columns; a row may stay unassigned. */
function countBestMatches([row, ...otherRows]: number[][]): number {
  if (!row) return 0;
  const matchCounts = row.map((frameCount, column) =>
    frameCount === 0
      ? 0
      : frameCount + countBestMatches(otherRows.map(otherRow => otherRow.with(column, 0)))
  );
  return Math.max(countBestMatches(otherRows), ...matchCounts);
}
