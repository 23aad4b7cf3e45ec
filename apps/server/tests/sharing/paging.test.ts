import { expect, it } from 'vitest';

import { createApprovedShare, createReadyContext } from '../support/contexts.js';
import { listItems } from '../support/lists.js';
import { createTopicShare } from '../support/sharing.js';
import { useTestServer } from '../support/test-server.js';
import { createTeam } from '../support/users.js';

useTestServer();

it.each([
  { path: '/topic-shares', viewer: 'owner' },
  { path: '/share-requests', viewer: 'owner' },
  { path: '/inbox', viewer: 'member' },
] as const)('GET $path returns three items as pages of two and one', async ({ path, viewer }) => {
  const team = await createTeam();
  for (const topic of ['Acme', 'Board', 'Hiring']) {
    await createTopicShare({ ...team, topic });
    await createApprovedShare(
      await createReadyContext({ ...team, topicTags: [topic] }),
      team.member
    );
  }
  const [first, second, third] = await listItems(team[viewer], path, team.workspace);
  const getPage = async (before?: string) =>
    (await team[viewer].api.get(path).query({ workspaceId: team.workspace.id, limit: 2, before }))
      .body;

  const firstPage = await getPage();
  const secondPage = await getPage(firstPage.nextCursor);

  expect(firstPage.items).toEqual([first, second]);
  expect(secondPage).toEqual({ items: [third], nextCursor: null });
});
