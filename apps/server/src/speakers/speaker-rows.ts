import type { EntityManager } from 'typeorm';

import { Speaker, User, type Context } from '../database/entities/index.js';
import { formatSpeakerLabel } from './speaker-view.js';

export async function appendSpeaker(
  manager: EntityManager,
  fields: Pick<Speaker, 'contextId' | 'name' | 'userId'>
): Promise<Speaker> {
  const lastIndex = await manager.maximum(Speaker, 'index', { contextId: fields.contextId });
  const index = (lastIndex ?? -1) + 1;
  return manager.save(
    manager.create(Speaker, { ...fields, index, label: formatSpeakerLabel(index) })
  );
}

/** An owner who is not one of the speakers gets a speaker without segments, to own commitments. */
export async function findOrCreateOwnerSpeaker(
  manager: EntityManager,
  { id: contextId, ownerId: userId }: Context
): Promise<Speaker> {
  const speaker = await manager.findOneBy(Speaker, { contextId, userId });
  if (speaker) {
    return speaker;
  }
  const owner = await manager.findOneByOrFail(User, { id: userId });
  return appendSpeaker(manager, { contextId, userId, name: owner.displayName });
}
