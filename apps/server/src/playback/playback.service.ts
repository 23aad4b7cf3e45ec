import type { SignedUrl } from '../auth/auth.schemas.js';
import type { Caller } from '../auth/session.service.js';
import { findSignerId, signUrl } from '../auth/signed-url.js';
import { getOwnedContext } from '../authorization/context-access.js';
import type { Dependencies } from '../dependencies.js';
import { NotFoundError } from '../http/errors.js';
import { listAudioChunks } from '../storage/recorded-audio.js';
import { createWavFile, type WavFile } from './wav-file.js';

const AUDIO_URL_LIFETIME_MS = 15 * 60_000;

export async function createAudioUrl(
  dependencies: Dependencies,
  { userId, sessionId }: Caller,
  contextId: string
): Promise<SignedUrl> {
  await getOwnedAudio(dependencies, userId, contextId);
  return signUrl(dependencies, sessionId, getAudioPath(contextId), AUDIO_URL_LIFETIME_MS);
}

/** Checks access on every request, so sign-out and removal end a URL before it expires. */
export async function openAudioFile(
  dependencies: Dependencies,
  contextId: string,
  signature: string
): Promise<WavFile> {
  const userId = await findSignerId(dependencies, getAudioPath(contextId), signature);
  if (!userId) {
    throw new NotFoundError('audio', contextId);
  }
  return getOwnedAudio(dependencies, userId, contextId);
}

function getAudioPath(contextId: string): string {
  return `/contexts/${contextId}/audio.wav`;
}

async function getOwnedAudio(
  { dataSource, storage }: Dependencies,
  userId: string,
  contextId: string
): Promise<WavFile> {
  const context = await getOwnedContext(dataSource.manager, userId, contextId);
  const chunks = await listAudioChunks(dataSource.manager, contextId);
  if (chunks.length === 0) {
    throw new NotFoundError('audio', contextId);
  }
  return createWavFile(storage, context, chunks);
}
