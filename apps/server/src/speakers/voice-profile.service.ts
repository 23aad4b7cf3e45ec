import { getOwnedContext } from '../authorization/context-access.js';
import { Speaker, VoiceProfile } from '../database/entities/index.js';
import type { Dependencies } from '../dependencies.js';
import { ConflictError } from '../http/errors.js';

export function hasVoiceProfile({ dataSource }: Dependencies, userId: string): Promise<boolean> {
  return dataSource.manager.existsBy(VoiceProfile, { userId });
}

/** Saves the embedding of the speaker who is the user in one of their own contexts. */
export async function saveVoiceProfile(
  { dataSource: { manager } }: Dependencies,
  userId: string,
  contextId: string
): Promise<void> {
  await getOwnedContext(manager, userId, contextId);
  const speaker = await manager.findOne(Speaker, {
    where: { contextId, userId },
    select: { id: true, embedding: true },
  });
  if (!speaker?.embedding?.length) {
    const message = `context ${contextId} has no recorded speaker linked to user ${userId}`;
    throw new ConflictError('voice_unavailable', message);
  }
  await manager.upsert(VoiceProfile, { userId, embedding: speaker.embedding }, ['userId']);
}

export async function deleteVoiceProfile(
  { dataSource }: Dependencies,
  userId: string
): Promise<void> {
  await dataSource.manager.delete(VoiceProfile, { userId });
}
