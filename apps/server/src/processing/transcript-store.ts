import { randomUUID } from 'node:crypto';

import { Segment, Speaker, type Context } from '../database/entities/index.js';
import { insertRows } from '../database/insert-rows.js';
import type { Transaction } from '../database/transaction.js';
import { formatSpeakerLabel } from '../speakers/speaker-view.js';
import type { DiarizedSegment } from '../transcription/transcription.types.js';
import { saveProgress } from './progress.js';

export interface Transcript {
  /** In order of first appearance; `speakerIndex` refers to this array. */
  speakers: { name: string | null; embedding: number[] | null }[];
  segments: DiarizedSegment[];
}

/** Stores the speakers and segments of a locked context. Its next step is the summary. */
export async function storeTranscript(
  transaction: Transaction,
  context: Context,
  transcript: Transcript
): Promise<void> {
  const speakers = transcript.speakers.map((speaker, index) => ({
    ...speaker,
    id: randomUUID(),
    contextId: context.id,
    index,
    label: formatSpeakerLabel(index),
  }));
  const segments = transcript.segments.map(({ speakerIndex, ...segment }, index) => ({
    ...segment,
    contextId: context.id,
    index,
    speakerId: speakers[speakerIndex]?.id,
  }));
  await insertRows(transaction.manager, Speaker, speakers);
  await insertRows(transaction.manager, Segment, segments);
  context.hasTranscript = true;
  await saveProgress(transaction, context);
}
