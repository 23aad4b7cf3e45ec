import { describe, expect, it } from 'vitest';

import { createReadyContext } from '../support/contexts.js';
import { listAllPages } from '../support/lists.js';
import { useTestServer } from '../support/test-server.js';
import { QUOTE_COMMITMENT } from '../support/todos.js';
import { addMember, createTeam, createUser } from '../support/users.js';

useTestServer();

/** The three members of `createTeam`, and two who share a name. */
async function createTeamOfFive() {
  const team = await createTeam();
  await addMember(team.workspace, await createUser({ displayName: 'Ana Müller' }));
  await addMember(team.workspace, await createUser({ displayName: 'Ana Müller' }));
  return team;
}

function getNames(pages: { displayName: string }[][]) {
  return pages.map(page => page.map(member => member.displayName));
}

describe('GET /workspaces/:id/members', () => {
  it('pages by name, with the owner first', async () => {
    const { owner, workspace } = await createTeamOfFive();

    const pages = await listAllPages(owner, `/workspaces/${workspace.id}/members?limit=2`);

    expect(getNames(pages)).toEqual([
      ['Maya Okafor', 'Ana Müller'],
      ['Ana Müller', 'Priya Nair'],
      ['Theo Lind'],
    ]);
  });

  it.each(['yesterday', `1.${'-'.repeat(36)}.QW5h`, `1.${crypto.randomUUID()}.AA`])(
    'refuses malformed cursor %#',
    async before => {
      const { owner, workspace } = await createTeam();

      const response = await owner.api.get(`/workspaces/${workspace.id}/members`).query({ before });

      expect(response.status).toBe(400);
    }
  );
});

describe('GET /team-todos/members', () => {
  it.each([1, 2, 5])('lists members with open to-dos first, in pages of %i', async limit => {
    const { owner, member, workspace } = await createTeamOfFive();
    const commitments = [{ ...QUOTE_COMMITMENT, owner: member.displayName }];
    await createReadyContext({ owner: member, workspace, commitments });

    const pages = await listAllPages(
      owner,
      `/team-todos/members?workspaceId=${workspace.id}&limit=${limit}`
    );

    expect(getNames(pages).flat()).toEqual([
      'Theo Lind',
      'Ana Müller',
      'Ana Müller',
      'Maya Okafor',
      'Priya Nair',
    ]);
  });
});
