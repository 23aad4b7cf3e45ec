import { errors, jwtVerify, SignJWT } from 'jose';

import type { Caller } from '../auth/session.service.js';
import { getOwnedContext } from '../authorization/context-access.js';
import { Session } from '../database/entities/index.js';
import type { Dependencies } from '../dependencies.js';
import { NotFoundError } from '../http/errors.js';
import { listAudioChunks } from '../storage/recorded-audio.js';
import type { AudioUrl } from './playback.schemas.js';
import { createWavFile, type WavFile } from './wav-file.js';

const AUDIO_URL_LIFETIME_MS = 15 * 60_000;

export async function createAudioUrl(
  dependencies: Dependencies,
  { userId, sessionId }: Caller,
  contextId: string
): Promise<AudioUrl> {
  await getOwnedAudio(dependencies, userId, contextId);
  const expiresAt = new Date(dependencies.getNow().getTime() + AUDIO_URL_LIFETIME_MS);
  const signature = await new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(sessionId)
    .setAudience(contextId)
    .setExpirationTime(expiresAt)
    .sign(Buffer.from(dependencies.config.signingSecret));
  return { path: `/contexts/${contextId}/audio.wav?signature=${signature}`, expiresAt };
}

/** Checks access on every request, so sign-out and removal end a URL before it expires. */
export async function openAudioFile(
  dependencies: Dependencies,
  contextId: string,
  signature: string
): Promise<WavFile> {
  const sessionId = await verifySignature(dependencies, contextId, signature);
  const session =
    sessionId && (await dependencies.dataSource.manager.findOneBy(Session, { id: sessionId }));
  if (!session) {
    throw new NotFoundError('audio', contextId);
  }
  return getOwnedAudio(dependencies, session.userId, contextId);
}

/** Returns the session id of a valid signature for `contextId`. */
async function verifySignature(
  { config, getNow }: Dependencies,
  contextId: string,
  signature: string
): Promise<string | undefined> {
  try {
    const options = { algorithms: ['HS256'], audience: contextId, currentDate: getNow() };
    return (await jwtVerify(signature, Buffer.from(config.signingSecret), options)).payload.sub;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return undefined;
    }
    throw error;
  }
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
