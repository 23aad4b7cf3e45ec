import { expect, it } from 'vitest';

import { RATE_LIMIT_WINDOW_MS } from '../../src/http/rate-limit.js';
import { MAX_FAILED_JOIN_COUNT } from '../../src/workspaces/workspace.constants.js';
import { listItems } from '../support/lists.js';
import { useTestServer } from '../support/test-server.js';
import { createTeam, createUser, type TestUser } from '../support/users.js';
import { createInvite, redeemInvite, removeMember } from '../support/workspaces.js';

const server = useTestServer();
const DAY_MS = 24 * 3_600_000;

async function createTeamWithInvite() {
  const team = await createTeam();
  return { ...team, invite: await createInvite(team), invitee: await createUser() };
}

async function exhaustAttempts(user: TestUser) {
  for (let attempt = 0; attempt < MAX_FAILED_JOIN_COUNT; attempt += 1) {
    await redeemInvite(user, '00000000').expect(404);
  }
}

it('accepts a code in any letter case and with surrounding spaces', async () => {
  const { workspace, invite, invitee } = await createTeamWithInvite();

  const response = await redeemInvite(invitee, ` ${invite.code.toLowerCase()} `);

  expect(response.body).toMatchObject({ id: workspace.id, memberCount: 4 });
});

it('admits one of several users who redeem a code concurrently', async () => {
  const { invite } = await createTeamWithInvite();
  const users = await Promise.all([1, 2, 3, 4].map(() => createUser()));

  const responses = await Promise.all(users.map(user => redeemInvite(user, invite.code)));

  expect(responses.map(response => response.status).sort()).toEqual([200, 404, 404, 404]);
});

it.each([
  { ageDays: 6.9, status: 200 },
  { ageDays: 7.1, status: 404 },
])('responds $status for a code that is $ageDays days old', async ({ ageDays, status }) => {
  const { invite, invitee } = await createTeamWithInvite();
  server.setClockOffset(ageDays * DAY_MS);

  const response = await redeemInvite(invitee, invite.code);

  expect(response.status).toBe(status);
});

it('refuses a revoked code', async () => {
  const { owner, invite, invitee } = await createTeamWithInvite();
  await owner.api.delete(`/invites/${invite.id}`).expect(204);

  const response = await redeemInvite(invitee, invite.code);

  expect(response.status).toBe(404);
});

it('refuses a used code after its user deleted their account', async () => {
  const { invite, invitee } = await createTeamWithInvite();
  await redeemInvite(invitee, invite.code).expect(200);
  await invitee.api.delete('/me').expect(204);

  const response = await redeemInvite(await createUser(), invite.code);

  expect(response.status).toBe(404);
});

it('refuses the code of a former owner who was removed', async () => {
  const { owner, member, workspace, invite } = await createTeamWithInvite();
  await owner.api
    .post(`/workspaces/${workspace.id}/transfer`)
    .send({ newOwnerId: member.id })
    .expect(204);
  await removeMember({ owner: member, workspace }, owner).expect(204);

  const response = await redeemInvite(owner, invite.code);

  expect(response.status).toBe(404);
});

it('keeps a code valid when a member enters it', async () => {
  const { owner, member, workspace, invite } = await createTeamWithInvite();

  await redeemInvite(member, invite.code).expect(409);

  expect(await listItems(owner, `/workspaces/${workspace.id}/invites`)).toEqual([invite]);
});

it('refuses a valid code after too many failures, also after a restart', async () => {
  const { invite, invitee } = await createTeamWithInvite();
  await exhaustAttempts(invitee);
  await server.restartApi();

  const response = await redeemInvite(invitee, invite.code).expect(429);

  expect(response.body.error.code).toBe('rate_limited');
});

it('resets the rate limit when its window ends', async () => {
  const { invite, invitee } = await createTeamWithInvite();
  await exhaustAttempts(invitee);
  server.setClockOffset(RATE_LIMIT_WINDOW_MS);

  const response = await redeemInvite(invitee, invite.code);

  expect(response.status).toBe(200);
});
