import type { EntityManager } from 'typeorm';

import { Segment, Speaker, type Context } from '../database/entities/index.js';
import { getDisplayName } from '../speakers/speaker-view.js';
import type { SummaryInput, TranscriptSegment } from '../summarization/summarization.types.js';

export interface StoredTranscript {
  /** With their embeddings. */
  speakers: Speaker[];
  segments: Segment[];
}

export async function loadTranscript(
  manager: EntityManager,
  contextId: string
): Promise<StoredTranscript> {
  const speakers = await manager
    .createQueryBuilder(Speaker, 'speaker')
    .addSelect('speaker.embedding')
    .where({ contextId })
    .orderBy('speaker.index')
    .getMany();
  const segments = await manager.find(Segment, { where: { contextId }, order: { index: 'ASC' } });
  return { speakers, segments };
}

export function toTranscriptSegments({
  speakers,
  segments,
}: StoredTranscript): TranscriptSegment[] {
  const namesById = new Map(speakers.map(speaker => [speaker.id, getDisplayName(speaker)]));
  return segments.map(({ speakerId, text }) => ({ speaker: namesById.get(speakerId) ?? '', text }));
}

export function toSummaryInput(context: Context, transcript: StoredTranscript): SummaryInput {
  const capturingSpeaker = transcript.speakers.find(speaker => speaker.userId === context.ownerId);
  return {
    segments: toTranscriptSegments(transcript),
    capturingSpeaker: capturingSpeaker ? getDisplayName(capturingSpeaker) : null,
    startedAt: context.startedAt,
    timeZone: context.timeZone,
    candidateTopics: [],
  };
}
