import { expect, it } from 'vitest';

import { listItems } from '../support/lists.js';
import { connectSocket } from '../support/sockets.js';
import { useTestServer } from '../support/test-server.js';
import { createTeam, createUser } from '../support/users.js';
import { inviteMember } from '../support/workspaces.js';

useTestServer();

async function createInvitation() {
  const team = await createTeam();
  const invitee = await createUser();
  await inviteMember(team, invitee.handle).expect(200);
  const sendAnswer = (answer: 'accept' | 'decline') =>
    invitee.api.post(`/workspaces/${team.workspace.id}/invitation/${answer}`);
  return { ...team, invitee, sendAnswer };
}

it('finds a handle in any letter case and with surrounding spaces', async () => {
  const team = await createTeam();
  const invitee = await createUser();

  await inviteMember(team, ` ${invitee.handle.toUpperCase()} `).expect(200);

  expect(await listItems(invitee, '/invitations')).toMatchObject([
    { workspaceName: 'Northwind', owner: { id: team.owner.id } },
  ]);
});

it('notifies the invitee', async () => {
  const team = await createTeam();
  const invitee = await createUser();
  const { listPayloads } = await connectSocket(invitee);

  await inviteMember(team, invitee.handle).expect(200);

  await expect.poll(() => listPayloads('notification:new')).toMatchObject([{ kind: 'invitation' }]);
});

it('gives no access before it is accepted', async () => {
  const { invitee, workspace } = await createInvitation();

  const response = await invitee.api.get(`/workspaces/${workspace.id}/members`);

  expect(response.status).toBe(404);
});

it('adds the workspace to the list once accepted', async () => {
  const { invitee, workspace, sendAnswer } = await createInvitation();

  await sendAnswer('accept').expect(200);

  expect((await listItems(invitee, '/workspaces'))[1]).toMatchObject({
    id: workspace.id,
    memberCount: 4,
  });
});

it('is removed from both lists once declined', async () => {
  const { owner, invitee, workspace, sendAnswer } = await createInvitation();

  await sendAnswer('decline').expect(204);

  expect(await listItems(invitee, '/invitations')).toEqual([]);
  expect(await listItems(owner, `/workspaces/${workspace.id}/invitees`)).toEqual([]);
});

it('cannot be accepted once revoked', async () => {
  const { owner, invitee, workspace, sendAnswer } = await createInvitation();
  await owner.api.delete(`/workspaces/${workspace.id}/invitees/${invitee.id}`).expect(204);

  const response = await sendAnswer('accept');

  expect(response.body.error.code).toBe('invitation_not_found');
});

it('refuses an unknown handle', async () => {
  const response = await inviteMember(await createTeam(), 'nobody');

  expect(response.body.error.code).toBe('handle_not_found');
});

it('refuses the handle of an active member', async () => {
  const team = await createTeam();

  const response = await inviteMember(team, team.member.handle);

  expect(response.body.error.code).toBe('already_member');
});
