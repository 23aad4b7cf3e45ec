import type { EntityManager } from 'typeorm';

import { Membership, User, Workspace } from '../database/entities/index.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { MAX_DISPLAY_NAME_LENGTH, MAX_HANDLE_LENGTH } from './auth.schemas.js';
import { AVATAR_COLORS } from './avatar-colors.js';
import type { Identity } from './identity.js';

const HANDLE_SUFFIX_LENGTH = 4;

export async function findOrCreateUser(
  { config, dataSource }: Dependencies,
  identity: Identity
): Promise<User> {
  const userKey = { issuer: identity.iss, subject: identity.sub };
  const user = await dataSource.manager.findOneBy(User, userKey);
  if (user) {
    return user;
  }
  if (config.signUpEmailDomains) {
    assertVerifiedEmailDomain(identity, config.signUpEmailDomains);
  }
  return dataSource.transaction(async manager => {
    // Sign-ups run one at a time, so concurrent calls share neither an identity nor a handle.
    await manager.query(`SELECT pg_advisory_xact_lock(hashtext('sign-up'))`);
    return (await manager.findOneBy(User, userKey)) ?? createUser(manager, identity);
  });
}

function assertVerifiedEmailDomain(identity: Identity, domains: string[]): void {
  const email = identity.email_verified ? identity.email?.toLowerCase() : undefined;
  if (!domains.some(domain => email?.endsWith(`@${domain}`))) {
    const message = 'sign-up requires a verified email claim in one of SIGN_UP_EMAIL_DOMAINS';
    throw new ApiError(403, 'sign_up_not_allowed', message);
  }
}

async function createUser(manager: EntityManager, identity: Identity): Promise<User> {
  const handle = await findAvailableHandle(manager, identity);
  const user = await manager.save(
    manager.create(User, {
      issuer: identity.iss,
      subject: identity.sub,
      handle,
      displayName: (identity.name ?? handle).slice(0, MAX_DISPLAY_NAME_LENGTH),
      avatarColor: AVATAR_COLORS[(await manager.count(User)) % AVATAR_COLORS.length],
    })
  );
  const workspace = await manager.save(
    manager.create(Workspace, { name: 'Personal', ownerId: user.id, isPersonal: true })
  );
  await manager.insert(Membership, {
    workspaceId: workspace.id,
    userId: user.id,
    role: 'owner',
    status: 'active',
  });
  return user;
}

async function findAvailableHandle(manager: EntityManager, identity: Identity): Promise<string> {
  const preferredHandle =
    (identity.preferred_username ?? identity.email ?? identity.name ?? '')
      .replace(/@.*/, '')
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[^a-z0-9._-]/g, '')
      .slice(0, MAX_HANDLE_LENGTH - HANDLE_SUFFIX_LENGTH) || 'member';
  let handle = preferredHandle;
  for (let suffix = 2; await manager.existsBy(User, { handle }); suffix += 1) {
    handle = `${preferredHandle}${suffix}`;
  }
  return handle;
}
