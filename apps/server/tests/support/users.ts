import { randomBytes } from 'node:crypto';

import supertest from 'supertest';

import { Membership, Space, Workspace } from '../../src/database/entities/index.js';
import { getTestServer } from './test-server.js';

export type TestUser = Awaited<ReturnType<typeof createUser>>;

export function createAnonymousApi() {
  return supertest.agent(getTestServer().url);
}

/** Signs in through the API. An existing `handle` gives another session of the same user. */
export async function createUser({
  displayName = 'Maya Okafor',
  handle = `user${randomBytes(5).toString('hex')}`,
} = {}) {
  const api = createAnonymousApi();
  const identity = await api.post('/dev/identity-tokens').send({ handle, displayName }).expect(200);
  const { body } = await api.post('/auth/session').send(identity.body).expect(200);
  const id: string = body.user.id;
  const sessionToken: string = body.sessionToken;
  api.auth(sessionToken, { type: 'bearer' });
  const personalWorkspace = await getTestServer().manager.findOneByOrFail(Workspace, {
    ownerId: id,
    isPersonal: true,
  });
  return { id, handle, displayName, sessionToken, api, personalWorkspace };
}

export async function addMember(workspace: Workspace, user: TestUser) {
  await getTestServer().manager.insert(Membership, {
    workspaceId: workspace.id,
    userId: user.id,
    role: workspace.ownerId === user.id ? 'owner' : 'member',
    status: 'active',
  });
}

/** A workspace of three members, of whom `owner` owns it. */
export async function createTeam() {
  const { manager } = getTestServer();
  const owner = await createUser({ displayName: 'Maya Okafor' });
  const recipient = await createUser({ displayName: 'Priya Nair' });
  const member = await createUser({ displayName: 'Theo Lind' });
  const workspace = await manager.save(
    manager.create(Workspace, { name: 'Northwind', ownerId: owner.id })
  );
  for (const user of [owner, recipient, member]) {
    await addMember(workspace, user);
  }
  return { owner, recipient, member, workspace };
}

export function createSpace(workspace: Workspace, name = 'Acme') {
  const { manager } = getTestServer();
  return manager.save(
    manager.create(Space, { workspaceId: workspace.id, name, createdBy: workspace.ownerId })
  );
}
