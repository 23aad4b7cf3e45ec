import type { EntityManager } from 'typeorm';

import { Speaker } from '../database/entities/index.js';
import type { SpeakerView } from './speaker.schemas.js';

export function formatSpeakerLabel(speakerIndex: number): string {
  return `Speaker ${speakerIndex + 1}`;
}

export function getDisplayName(speaker: Speaker): string {
  return speaker.name ?? speaker.label;
}

export function toSpeakerView(speaker: Speaker): SpeakerView {
  return { ...speaker, displayName: getDisplayName(speaker) };
}

export async function listSpeakerViews(
  manager: EntityManager,
  contextId: string
): Promise<SpeakerView[]> {
  const speakers = await manager.find(Speaker, { where: { contextId }, order: { index: 'ASC' } });
  return speakers.map(toSpeakerView);
}
