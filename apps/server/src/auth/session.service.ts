import { hash, randomBytes } from 'node:crypto';

import { LessThan } from 'typeorm';

import { Session } from '../database/entities/index.js';
import type { Dependencies } from '../dependencies.js';
import { UnauthorizedError } from '../http/errors.js';
import type { SessionView } from './auth.schemas.js';
import type { Identity } from './identity.js';
import { findOrCreateUser } from './sign-up.service.js';

const SESSION_IDLE_TIMEOUT_MS = 30 * 24 * 3_600_000;
/** Limits `lastUsedAt` to one write an hour. */
const LAST_USED_RESOLUTION_MS = 3_600_000;

export interface Caller {
  userId: string;
  sessionId: string;
}

export async function createSession(
  dependencies: Dependencies,
  identity: Identity
): Promise<SessionView> {
  const user = await findOrCreateUser(dependencies, identity);
  const sessionToken = randomBytes(32).toString('base64url');
  await dependencies.dataSource.manager.insert(Session, {
    userId: user.id,
    tokenHash: hash('sha256', sessionToken),
    lastUsedAt: dependencies.getNow(),
  });
  return { sessionToken, user };
}

export async function authenticateSession(
  { dataSource, getNow }: Dependencies,
  sessionToken: unknown
): Promise<Caller> {
  if (typeof sessionToken !== 'string') {
    throw new UnauthorizedError('sessionToken is missing');
  }
  const [session] = await dataSource.query<Omit<Session, 'tokenHash'>[]>(
    'SELECT id, user_id AS "userId", last_used_at AS "lastUsedAt" FROM sessions WHERE token_hash = $1',
    [hash('sha256', sessionToken)]
  );
  if (!session) {
    throw new UnauthorizedError('sessionToken is unknown or revoked');
  }
  const idleMs = getNow().getTime() - session.lastUsedAt.getTime();
  if (idleMs > SESSION_IDLE_TIMEOUT_MS) {
    throw new UnauthorizedError('sessionToken expired after 30 idle days');
  }
  if (idleMs > LAST_USED_RESOLUTION_MS) {
    await dataSource.manager.update(Session, session.id, { lastUsedAt: getNow() });
  }
  return { userId: session.userId, sessionId: session.id };
}

export async function deleteSession(
  { dataSource, realtime }: Dependencies,
  sessionId: string
): Promise<void> {
  await dataSource.manager.delete(Session, sessionId);
  realtime.disconnectSession(sessionId);
}

export async function deleteExpiredSessions(dependencies: Dependencies): Promise<void> {
  const cutoff = new Date(dependencies.getNow().getTime() - SESSION_IDLE_TIMEOUT_MS);
  const { manager } = dependencies.dataSource;
  for (const session of await manager.findBy(Session, { lastUsedAt: LessThan(cutoff) })) {
    await deleteSession(dependencies, session.id);
  }
}
