import { describe, expect, it } from 'vitest';

import { askQuestion, parseSegments } from '../support/ask.js';
import { createReadyContext, getContext } from '../support/contexts.js';
import { listTablesContaining } from '../support/tables.js';
import { useTestServer } from '../support/test-server.js';
import { addMember, createTeam, createUser } from '../support/users.js';
import { moveContexts } from '../support/workspaces.js';

useTestServer();

/** The owner's context, in which a teammate speaks first. */
async function createScenario(firstSegment: string, displayName = 'Ingrid Vasquez') {
  const { owner, workspace } = await createTeam();
  const teammate = await createUser({ displayName });
  await addMember(workspace, teammate);
  const context = await createReadyContext({
    owner,
    workspace,
    title: 'Call with Speaker 1',
    segments: parseSegments(firstSegment, 'Speaker 2: Good to know.'),
    points: [{ section: 'key_points', text: 'Speaker 1 gave the budget', segmentIndex: 0 }],
  });
  return {
    owner,
    workspace,
    teammate,
    context,
    updateSpeaker: (changes: object) =>
      owner.api.patch(`/speakers/${context.speakers[0]?.id}`).send(changes).expect(200),
    deleteTeammate: () => teammate.api.delete('/me').expect(204),
    getSpeakerName: async () => (await getContext(owner, context.id)).speakers[0]?.displayName,
  };
}

describe("a deleted account's name in another member's context", () => {
  const UNNAMED_SEGMENT = 'Speaker 1: The budget is nine thousand.';

  it('is erased from the speaker, title, points, index and answers', async () => {
    const { owner, workspace, teammate, updateSpeaker, deleteTeammate } = await createScenario(
      UNNAMED_SEGMENT,
      'Quillon Zabrik'
    );
    await updateSpeaker({ userId: teammate.id });
    await askQuestion(owner, 'What is the budget?', { workspaceId: workspace.id });
    expect(await listTablesContaining('Quillon')).toEqual(
      expect.arrayContaining(['answers', 'contexts', 'indexed_contexts', 'points', 'speakers'])
    );

    await deleteTeammate();

    expect(await listTablesContaining('Quillon')).toEqual([]);
    expect(await listTablesContaining('Zabrik')).toEqual([]);
  });

  it('is erased after the account was renamed', async () => {
    const { teammate, updateSpeaker, deleteTeammate, getSpeakerName } =
      await createScenario(UNNAMED_SEGMENT);
    await updateSpeaker({ userId: teammate.id });
    await teammate.api.patch('/me').send({ displayName: 'Ingrid Holm' }).expect(200);

    await deleteTeammate();

    expect(await getSpeakerName()).toBe('Speaker 1');
  });

  it('is erased after a move unlinked the speaker', async () => {
    const { owner, teammate, context, updateSpeaker, deleteTeammate, getSpeakerName } =
      await createScenario(UNNAMED_SEGMENT);
    await updateSpeaker({ userId: teammate.id });
    await moveContexts(owner, [context], owner.personalWorkspace).expect(204);

    await deleteTeammate();

    expect(await getSpeakerName()).toBe('Speaker 1');
  });

  it('is erased from the speaker that inherited it in a merge', async () => {
    const { owner, teammate, context, updateSpeaker, deleteTeammate, getSpeakerName } =
      await createScenario(UNNAMED_SEGMENT);
    const [source, target] = context.speakers;
    await updateSpeaker({ userId: teammate.id });
    await owner.api
      .post(`/speakers/${source?.id}/merge`)
      .send({ targetSpeakerId: target?.id })
      .expect(200);

    await deleteTeammate();

    expect(await getSpeakerName()).toBe('Speaker 2');
  });

  it('is reduced to the part that was spoken', async () => {
    const { deleteTeammate, getSpeakerName } = await createScenario(
      'Speaker 1: Hello, my name is Ingrid.'
    );
    expect(await getSpeakerName()).toBe('Ingrid Vasquez');

    await deleteTeammate();

    expect(await getSpeakerName()).toBe('Ingrid');
  });

  it('stays when the owner typed it', async () => {
    const { teammate, updateSpeaker, deleteTeammate, getSpeakerName } =
      await createScenario(UNNAMED_SEGMENT);
    await updateSpeaker({ userId: teammate.id, name: 'Ingrid Vasquez' });

    await deleteTeammate();

    expect(await getSpeakerName()).toBe('Ingrid Vasquez');
  });

  it('stays when an imported transcript gave it', async () => {
    const { deleteTeammate, getSpeakerName } = await createScenario('Ingrid Vasquez: Hello.');

    await deleteTeammate();

    expect(await getSpeakerName()).toBe('Ingrid Vasquez');
  });
});
