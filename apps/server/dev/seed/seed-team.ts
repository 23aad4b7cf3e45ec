import type { AvatarColor } from '../../src/auth/avatar-colors.js';
import { findOrCreateUser } from '../../src/auth/sign-up.service.js';
import { Membership, Workspace, type User } from '../../src/database/entities/index.js';
import type { Dependencies } from '../../src/dependencies.js';
import { TEST_ACCOUNTS, type TestHandle } from '../test-accounts.js';
import { createTestIdentity } from '../test-identity-provider.js';

export interface SeededTeam {
  workspace: Workspace;
  users: Record<TestHandle, User>;
}

const AVATAR_COLORS_BY_HANDLE: Record<TestHandle, AvatarColor> = {
  maya: 'violet',
  theo: 'blue',
  priya: 'pink',
  jonas: 'orange',
};

export async function seedTeam(dependencies: Dependencies): Promise<SeededTeam> {
  const { manager } = dependencies.dataSource;
  const users = {} as SeededTeam['users'];
  for (const account of TEST_ACCOUNTS) {
    const user = await findOrCreateUser(dependencies, createTestIdentity(account));
    user.avatarColor = AVATAR_COLORS_BY_HANDLE[account.handle];
    users[account.handle] = await manager.save(user);
  }

  const workspace = await manager.save(
    manager.create(Workspace, { name: 'Northwind', ownerId: users.maya.id })
  );
  for (const user of Object.values(users)) {
    await manager.insert(Membership, {
      workspaceId: workspace.id,
      userId: user.id,
      role: user === users.maya ? 'owner' : 'member',
      status: 'active',
      agentAutoReply: user === users.theo,
    });
  }
  return { workspace, users };
}
