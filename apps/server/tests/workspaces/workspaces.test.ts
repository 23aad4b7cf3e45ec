import { describe, expect, it } from 'vitest';

import { createCitedContext } from '../removal/cited-context.js';
import {
  createReadyContext,
  getContext,
  startCapture,
  waitForStatus,
} from '../support/contexts.js';
import { encodeSpeech } from '../support/fake-speech.js';
import { listItems } from '../support/lists.js';
import { listTablesContaining } from '../support/tables.js';
import { useTestServer } from '../support/test-server.js';
import { createTeam, createUser } from '../support/users.js';

useTestServer();

it('lists a new workspace after the personal one', async () => {
  const user = await createUser();

  await user.api.post('/workspaces').send({ name: ' Contoso ' }).expect(200);

  expect(await listItems(user, '/workspaces')).toMatchObject([
    { isPersonal: true },
    { name: 'Contoso', ownerId: user.id, memberCount: 1 },
  ]);
});

it('shows a new name to the members', async () => {
  const { owner, member, workspace } = await createTeam();

  await owner.api.patch(`/workspaces/${workspace.id}`).send({ name: 'Contoso' }).expect(204);

  expect((await listItems(member, '/workspaces'))[1]).toMatchObject({ name: 'Contoso' });
});

it('has one owner after a transfer', async () => {
  const { owner, member, workspace } = await createTeam();

  await owner.api
    .post(`/workspaces/${workspace.id}/transfer`)
    .send({ newOwnerId: member.id })
    .expect(204);

  expect(await listItems(owner, `/workspaces/${workspace.id}/members`)).toMatchObject([
    { id: member.id, role: 'owner' },
    { role: 'member' },
    { role: 'member' },
  ]);
  await owner.api.delete(`/workspaces/${workspace.id}`).expect(404);
});

it('keeps an active owner when the new owner leaves concurrently', { repeats: 2 }, async () => {
  const { owner, member, workspace } = await createTeam();

  await Promise.all([
    owner.api.post(`/workspaces/${workspace.id}/transfer`).send({ newOwnerId: member.id }),
    member.api.delete(`/workspaces/${workspace.id}/membership`),
  ]);

  const [firstMember] = await listItems(owner, `/workspaces/${workspace.id}/members`);
  expect(firstMember.role).toBe('owner');
});

it("turns on agentAutoReply for the caller's membership alone", async () => {
  const { owner, workspace } = await createTeam();

  await owner.api
    .patch(`/workspaces/${workspace.id}/membership`)
    .send({ agentAutoReply: true })
    .expect(204);

  expect(await listItems(owner, `/workspaces/${workspace.id}/members`)).toMatchObject([
    { id: owner.id, agentAutoReply: true },
    { agentAutoReply: false },
    { agentAutoReply: false },
  ]);
});

it.each([
  { method: 'delete', subpath: '' },
  { method: 'delete', subpath: '/membership' },
  { method: 'post', subpath: '/invites' },
  { method: 'post', subpath: '/invitees' },
] as const)('refuses $method $subpath on a personal workspace', async ({ method, subpath }) => {
  const { owner, member } = await createTeam();

  const response = await owner.api[method](
    `/workspaces/${owner.personalWorkspace.id}${subpath}`
  ).send({ handle: member.handle });

  expect(response.status).toBe(409);
});

describe('DELETE /workspaces/:id', () => {
  it("moves a member's context to their personal workspace", async () => {
    const { owner, member, workspace } = await createTeam();
    const context = await createReadyContext({ owner: member, workspace });

    await owner.api.delete(`/workspaces/${workspace.id}`).expect(204);

    expect(await getContext(member, context.id)).toMatchObject({
      workspaceId: member.personalWorkspace.id,
    });
  });

  it('lets a capture in progress finish', async () => {
    const { owner, member, workspace } = await createTeam();
    const capture = await startCapture({ owner: member, workspace });
    await owner.api.delete(`/workspaces/${workspace.id}`).expect(204);

    await capture.uploadChunk(0, encodeSpeech('First.')).expect(204);
    await capture.finish(1).expect(200);

    expect(await waitForStatus(member, capture.id, 'ready')).toMatchObject({ hasSpeech: true });
  });

  it('leaves its id in no table', async () => {
    const { maya, workspace } = await createCitedContext();

    await maya.api.delete(`/workspaces/${workspace.id}`).expect(204);

    expect(await listTablesContaining(workspace.id)).toEqual([]);
  });
});
