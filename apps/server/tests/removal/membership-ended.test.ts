import { describe, expect, it } from 'vitest';

import {
  advanceAgentTimers,
  connectToChat,
  createChat,
  listChats,
  listMessages,
  postMessage,
  setAutoReply,
} from '../support/chats.js';
import { createApprovedShare, createReadyContext } from '../support/contexts.js';
import { listItems } from '../support/lists.js';
import { createTopicShare, listApprovals, listInbox } from '../support/sharing.js';
import { connectSocket } from '../support/sockets.js';
import { useTestServer } from '../support/test-server.js';
import { createInvite, redeemInvite, removeMember } from '../support/workspaces.js';
import {
  askForCodeWord,
  createCitedContext,
  QUESTION,
  REMOVED_ANSWER,
  TYPED_MESSAGE,
} from './cited-context.js';

useTestServer();

describe.each(['is removed', 'leaves'])('a member who %s', ending => {
  async function createScenario() {
    const scenario = await createCitedContext();
    const { maya: owner, theo, workspace } = scenario;
    const endMembership = () =>
      ending === 'leaves'
        ? theo.api.delete(`/workspaces/${workspace.id}/membership`).expect(204)
        : removeMember({ owner, workspace }, theo).expect(204);
    const rejoinWorkspace = async () =>
      redeemInvite(theo, (await createInvite({ owner, workspace })).code).expect(200);
    return { ...scenario, endMembership, rejoinWorkspace };
  }

  it('leaves a context that nobody can read', async () => {
    const { maya, theo, priya, context, endMembership } = await createScenario();

    await endMembership();

    const responses = await Promise.all(
      [maya, theo, priya].map(user => user.api.get(`/contexts/${context.id}`))
    );
    expect(responses.map(response => response.status)).toEqual([404, 404, 404]);
  });

  it('gets the context, audio, index and to-dos back on rejoining', async () => {
    const { theo, workspace, hasAudio, listTeamTodos, endMembership, rejoinWorkspace } =
      await createScenario();
    await endMembership();

    await rejoinWorkspace();

    expect(await askForCodeWord(theo, workspace)).toMatchObject({ answerStatus: 'answered' });
    expect(await listTeamTodos()).toHaveLength(1);
    expect(hasAudio()).toBe(true);
  });

  it('has their to-dos hidden from Team', async () => {
    const { listTeamTodos, endMembership } = await createScenario();

    await endMembership();

    expect(await listTeamTodos()).toEqual([]);
  });

  it('does not get their outgoing shares back on rejoining', async () => {
    const { theo, priya, workspace, endMembership, rejoinWorkspace } = await createScenario();
    await endMembership();

    await rejoinWorkspace();

    expect(await listInbox(priya, workspace)).toEqual([]);
    expect(await listApprovals(theo, workspace)).toEqual([]);
    expect(await listItems(theo, '/topic-shares', workspace)).toEqual([]);
  });

  it('does not get their incoming shares back on rejoining', async () => {
    const { maya, theo, workspace, endMembership, rejoinWorkspace } = await createScenario();
    await createTopicShare({ owner: maya, recipient: theo, workspace });
    await createApprovedShare(await createReadyContext({ owner: maya, workspace }), theo);
    await endMembership();

    await rejoinWorkspace();

    expect(await listInbox(theo, workspace)).toEqual([]);
    expect(await listItems(maya, '/topic-shares', workspace)).toEqual([]);
  });

  it('has the answers that cite their context marked as source_removed', async () => {
    const { listAnswers, codeWord, endMembership } = await createScenario();

    await endMembership();

    const answers = await listAnswers();
    expect(answers).toMatchObject([REMOVED_ANSWER, REMOVED_ANSWER]);
    expect(JSON.stringify(answers)).not.toContain(codeWord);
  });

  it('leaves their typed messages', async () => {
    const { maya, theo, chat, endMembership } = await createScenario();

    await endMembership();

    expect((await listMessages(maya, chat))[0]).toMatchObject({
      body: TYPED_MESSAGE,
      author: { id: theo.id, displayName: 'Theo Lind' },
    });
  });

  it('has their sockets disconnected', async () => {
    const { theo, endMembership } = await createScenario();
    const { socket } = await connectSocket(theo);

    await endMembership();

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('gets no message, typing event or notification after reconnecting', async () => {
    const { maya, theo, chat, endMembership } = await createScenario();
    await endMembership();
    const mayaConnection = await connectToChat(maya, chat);
    const { events } = await connectSocket(theo);

    await mayaConnection.emitEvent('typing');
    await mayaConnection.sendMessage('Are you there?');
    // Events arrive in order, so this one proves that no earlier event is still in flight.
    await theo.api.post('/workspaces').send({ name: 'Contoso' }).expect(200);

    await expect
      .poll(() => events)
      .toEqual([{ name: 'cache:invalidate', payload: { tags: ['Workspaces'] } }]);
  });

  it('cannot send after reconnecting', async () => {
    const { theo, chat, endMembership } = await createScenario();
    await endMembership();
    const connection = await connectToChat(theo, chat);

    const acknowledgement = await connection.sendMessage('Still here?');

    expect(acknowledgement).toMatchObject({ error: { code: 'chat_not_found' } });
  });

  it('is no longer a participant of a group', async () => {
    const { maya, theo, priya, workspace, endMembership } = await createScenario();
    await createChat(workspace, priya, [maya, theo]);

    await endMembership();

    expect(await listChats(priya, workspace)).toMatchObject([
      { participantIds: [maya.id, priya.id] },
    ]);
  });

  it('has their agent timers cancelled, even if they rejoin in time', async () => {
    const { maya, theo, workspace, chat, endMembership, rejoinWorkspace } = await createScenario();
    await postMessage(maya, chat, QUESTION);
    await endMembership();
    await rejoinWorkspace();
    await setAutoReply(workspace, theo, true);

    await advanceAgentTimers(120_000);

    expect((await listMessages(maya, chat)).at(-1)).toMatchObject({ isAgent: false });
  });
});
