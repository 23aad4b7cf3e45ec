import { describe, expect, it } from 'vitest';

import { Speaker } from '../../src/database/entities/index.js';
import { createReadyContext, getContext, listSegments } from '../support/contexts.js';
import { useTestServer } from '../support/test-server.js';
import { listTodos } from '../support/todos.js';
import { createUser, type TestUser } from '../support/users.js';

const server = useTestServer();

/** Two speakers without names, each with one commitment. */
async function createUnconfirmedContext() {
  const owner = await createUser();
  const context = await createReadyContext({
    owner,
    segments: [
      { speaker: 'Speaker 1', text: "I'll book the room for Akmee." },
      { speaker: 'Speaker 2', text: "I'll send the Akmeeology report." },
    ],
    points: [{ section: 'key_points', text: 'Speaker 1 hosts Akmee', segmentIndex: 0 }],
    commitments: [
      { text: 'Book the room', segmentIndex: 0, owner: 'Speaker 1', dueDate: null },
      { text: 'Send the report', segmentIndex: 1, owner: 'Speaker 2', dueDate: null },
    ],
  });
  const [firstId, secondId] = context.speakers.map(speaker => speaker.id);
  const setOwnSpeaker = (speakerId?: string | null) =>
    owner.api.put(`/contexts/${context.id}/own-speaker`).send({ speakerId }).expect(204);
  return { owner, context, firstId, secondId, setOwnSpeaker };
}

async function listCandidates(user: TestUser) {
  const query = { workspaceId: user.personalWorkspace.id };
  return (await user.api.get('/todos/candidates').query(query).expect(200)).body.items;
}

describe('speaker confirmation', () => {
  it('offers the commitments as candidates beforehand', async () => {
    const { owner } = await createUnconfirmedContext();

    expect(await listCandidates(owner)).toMatchObject([
      { commitments: [{ text: 'Book the room' }, { text: 'Send the report' }] },
    ]);
  });

  it("turns the confirmed speaker's commitments into to-dos", async () => {
    const { owner, secondId, setOwnSpeaker } = await createUnconfirmedContext();

    await setOwnSpeaker(secondId);

    expect(await listTodos(owner)).toMatchObject([{ text: 'Send the report' }]);
  });

  it('moves the to-dos when another speaker is confirmed', async () => {
    const { owner, firstId, secondId, setOwnSpeaker } = await createUnconfirmedContext();
    await setOwnSpeaker(secondId);

    await setOwnSpeaker(firstId);

    expect(await listTodos(owner)).toMatchObject([{ text: 'Book the room' }]);
  });

  it("restores the previous speaker's label", async () => {
    const { owner, context, firstId, secondId, setOwnSpeaker } = await createUnconfirmedContext();
    await setOwnSpeaker(firstId);

    await setOwnSpeaker(secondId);

    const segments = await listSegments(owner, context.id);
    expect(segments.map(segment => segment.speaker)).toEqual(['Speaker 1', 'Maya Okafor']);
  });

  it('drops the candidates when the user is none of the speakers', async () => {
    const { owner, setOwnSpeaker } = await createUnconfirmedContext();

    await setOwnSpeaker(null);

    expect(await listCandidates(owner)).toEqual([]);
  });

  it('keeps a to-do that the user added beforehand', async () => {
    const { owner, context, secondId, setOwnSpeaker } = await createUnconfirmedContext();
    await owner.api
      .post(`/contexts/${context.id}/points`)
      .send({ kind: 'commitment', text: 'Call Dana', sourceSegmentId: context.segments[0]?.id });

    await setOwnSpeaker(secondId);

    expect((await listTodos(owner)).map(todo => todo.text)).toContain('Call Dana');
  });
});

describe('corrections', () => {
  it("updates a renamed speaker's mentions and commitments", async () => {
    const { owner, context, firstId } = await createUnconfirmedContext();

    await owner.api.patch(`/speakers/${firstId}`).send({ name: 'Ben Ito' }).expect(200);

    expect((await getContext(owner, context.id)).points).toMatchObject([
      { text: 'Ben hosts Akmee' },
      { ownerName: 'Ben Ito' },
      { ownerName: 'Speaker 2' },
    ]);
  });

  it("keeps a renamed speaker's previous name where it was spoken", async () => {
    const owner = await createUser();
    const context = await createReadyContext({
      owner,
      segments: [{ speaker: 'Mark', text: "I'll mark the invoice as paid." }],
      commitments: [
        { text: 'Mark the invoice as paid', segmentIndex: 0, owner: 'Mark', dueDate: null },
      ],
    });

    await owner.api.patch(`/speakers/${context.speakers[0]?.id}`).send({ name: 'Tom' }).expect(200);

    expect((await getContext(owner, context.id)).points).toMatchObject([
      { text: 'Mark the invoice as paid', ownerName: 'Tom' },
    ]);
  });

  it("gives the user both speakers' commitments after a merge", async () => {
    const { owner, firstId, secondId, setOwnSpeaker } = await createUnconfirmedContext();
    await setOwnSpeaker(secondId);

    await owner.api.post(`/speakers/${secondId}/merge`).send({ targetSpeakerId: firstId });

    expect(await listTodos(owner)).toHaveLength(2);
  });

  it('moves a commitment with its reassigned segment', async () => {
    const { owner, context, firstId, secondId, setOwnSpeaker } = await createUnconfirmedContext();
    await setOwnSpeaker(secondId);

    await owner.api.patch(`/segments/${context.segments[1]?.id}`).send({ speakerId: firstId });

    expect(await listTodos(owner)).toEqual([]);
  });

  it("stores a segment's corrected text", async () => {
    const { owner, context } = await createUnconfirmedContext();

    await owner.api.patch(`/segments/${context.segments[0]?.id}`).send({ text: 'Corrected.' });

    expect((await listSegments(owner, context.id))[0]?.text).toBe('Corrected.');
  });

  it('replaces whole words literally in segments and points', async () => {
    const { owner, context } = await createUnconfirmedContext();

    await owner.api
      .post(`/contexts/${context.id}/replacements`)
      .send({ searchText: 'akmee', replacementText: 'Acme $&' });

    expect((await listSegments(owner, context.id)).map(segment => segment.text)).toEqual([
      "I'll book the room for Acme $&.",
      "I'll send the Akmeeology report.",
    ]);
    expect((await getContext(owner, context.id)).points[0]?.text).toBe('Speaker 1 hosts Acme $&');
  });
});

describe('the voice profile', () => {
  it('cannot be saved from a context in which the user is not identified', async () => {
    const { owner, context } = await createUnconfirmedContext();
    await server.manager.update(Speaker, { contextId: context.id }, { embedding: [1, 0] });

    const response = await owner.api.put('/me/voice-profile').send({ contextId: context.id });

    expect(response.body.error.code).toBe('voice_unavailable');
  });

  it('is erased on request', async () => {
    const { owner, context, firstId, setOwnSpeaker } = await createUnconfirmedContext();
    await server.manager.update(Speaker, { contextId: context.id }, { embedding: [1, 0] });
    await setOwnSpeaker(firstId);
    await owner.api.put('/me/voice-profile').send({ contextId: context.id }).expect(204);

    await owner.api.delete('/me/voice-profile');

    expect((await owner.api.get('/me/voice-profile')).body.isSaved).toBe(false);
  });
});
