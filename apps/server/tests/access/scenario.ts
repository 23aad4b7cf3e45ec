import { createReadyContext } from '../support/contexts.js';
import { createTopicShare } from '../support/sharing.js';
import { QUOTE_COMMITMENT } from '../support/todos.js';
import { addMember, createSpace, createTeam, createUser, type TestUser } from '../support/users.js';
import { removeMember } from '../support/workspaces.js';

/** Words that occur only in the title and transcript of one context, or in the owner's note. */
export const SECRETS = { shared: 'marzipan', unshared: 'liquorice', note: 'nougat' };

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/**
 * `owner` owns the workspace and two contexts that are not private. `context` is shared with
 * `recipient`, and was shared with `removed`. `unsharedContext` awaits approval for `recipient`.
 */
export async function createScenario() {
  const [team, removed, outsider] = await Promise.all([createTeam(), createUser(), createUser()]);
  const { owner, recipient, workspace } = team;
  await addMember(workspace, removed);
  const space = await createSpace(workspace);
  const topicShare = await createTopicShare(team);
  const [context, unsharedContext] = await Promise.all([
    createSecretContext(owner, workspace, space.id, SECRETS.shared),
    createSecretContext(owner, workspace, space.id, SECRETS.unshared),
  ]);

  await owner.api.patch(`/contexts/${context.id}`).send({ note: SECRETS.note }).expect(200);
  for (const { id: recipientId } of [recipient, removed]) {
    await owner.api.post(`/contexts/${context.id}/shares`).send({ recipientId }).expect(204);
  }
  await removeMember(team, removed).expect(204);
  return { ...team, removed, outsider, space, topicShare, context, unsharedContext };
}

function createSecretContext(
  owner: TestUser,
  workspace: { id: string },
  spaceId: string,
  secret: string
) {
  return createReadyContext({
    owner,
    workspace,
    spaceId,
    title: `Project ${secret}`,
    topicTags: ['Acme'],
    segments: [
      { speaker: 'Dana', text: `The code word is ${secret}.` },
      { speaker: owner.displayName, text: "I'll send the revised quote." },
    ],
    commitments: [QUOTE_COMMITMENT],
  });
}
