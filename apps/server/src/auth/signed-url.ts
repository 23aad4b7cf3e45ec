import { errors, jwtVerify, SignJWT } from 'jose';

import { Session } from '../database/entities/index.js';
import type { Dependencies } from '../dependencies.js';
import type { SignedUrl } from './auth.schemas.js';

/** Authorizes `path` for a client that cannot send a header, such as a player or a browser. */
export async function signUrl(
  { config, getNow }: Dependencies,
  sessionId: string,
  path: string,
  lifetimeMs: number
): Promise<SignedUrl> {
  const expiresAt = new Date(getNow().getTime() + lifetimeMs);
  const signature = await new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(sessionId)
    .setAudience(path)
    .setExpirationTime(expiresAt)
    .sign(Buffer.from(config.signingSecret));
  return { path: `${path}?signature=${signature}`, expiresAt };
}

/** Returns the id of the user who signed `path`, or null once the signature or session has ended. */
export async function findSignerId(
  dependencies: Dependencies,
  path: string,
  signature: string
): Promise<string | null> {
  const sessionId = await verifySignature(dependencies, path, signature);
  if (!sessionId) {
    return null;
  }
  const session = await dependencies.dataSource.manager.findOneBy(Session, { id: sessionId });
  return session?.userId ?? null;
}

/** Returns the session id of a valid signature for `path`. */
async function verifySignature(
  { config, getNow }: Dependencies,
  path: string,
  signature: string
): Promise<string | undefined> {
  try {
    const options = { algorithms: ['HS256'], audience: path, currentDate: getNow() };
    return (await jwtVerify(signature, Buffer.from(config.signingSecret), options)).payload.sub;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return undefined;
    }
    throw error;
  }
}
