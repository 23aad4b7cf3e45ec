import type { Point } from '../database/entities/index.js';
import { getDisplayName } from '../speakers/speaker-view.js';
import type { ExtractedItem, Summary } from '../summarization/summarization.types.js';
import type { StoredTranscript } from './summary-input.js';

/** Converts the items of a summary to Point rows, ordered within each kind. */
export function toPointRows(
  contextId: string,
  { points, decisions, commitments }: Summary,
  { speakers, segments }: StoredTranscript
): Partial<Point>[] {
  const toRow = (item: ExtractedItem, order: number): Partial<Point> => ({
    contextId,
    order,
    text: item.text,
    sourceSegmentId: segments[item.segmentIndex]?.id,
  });
  return [
    ...points.map((point, order) => ({
      ...toRow(point, order),
      kind: 'summary' as const,
      section: point.section,
    })),
    ...decisions.map((decision, order) => ({
      ...toRow(decision, order),
      kind: 'decision' as const,
    })),
    ...commitments.map((commitment, order) => ({
      ...toRow(commitment, order),
      kind: 'commitment' as const,
      dueDate: commitment.dueDate,
      ownerSpeakerId: speakers.find(speaker => getDisplayName(speaker) === commitment.owner)?.id,
    })),
  ];
}
