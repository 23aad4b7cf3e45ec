import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { Membership } from '../../src/database/entities/index.js';
import { MAX_CHUNK_BYTES } from '../../src/transcription/audio-format.js';
import { getContext, listSegments, startCapture, waitForStatus } from '../support/contexts.js';
import { encodeSpeech } from '../support/fake-speech.js';
import { useTestServer } from '../support/test-server.js';
import { createSpace, createTeam, createUser, type TestUser } from '../support/users.js';

const server = useTestServer();
const DAY_MS = 24 * 3_600_000;

async function waitForTranscript(owner: TestUser, contextId: string) {
  await waitForStatus(owner, contextId, 'ready');
  return (await listSegments(owner, contextId)).map(segment => segment.text);
}

async function startCaptureAndLoseMembership() {
  const { member, workspace } = await createTeam();
  const capture = await startCapture({ owner: member, workspace });
  await capture.uploadChunk(0, encodeSpeech('First.'));
  await server.manager.update(
    Membership,
    { workspaceId: workspace.id, userId: member.id },
    { status: 'removed' }
  );
  return { member, capture };
}

describe('POST /contexts', () => {
  it('creates one context for concurrent requests with the same id', async () => {
    const owner = await createUser();
    const { createBody } = await startCapture({ owner: await createUser() });
    const body = { ...createBody, id: randomUUID(), workspaceId: owner.personalWorkspace.id };

    await Promise.all([1, 2, 3].map(() => owner.api.post('/contexts').send(body).expect(200)));

    const list = await owner.api.get('/contexts').query({ workspaceId: body.workspaceId });
    expect(list.body.items).toHaveLength(1);
  });

  it('leaves the context unfiled when spaceId is not a Space of the workspace', async () => {
    const { owner, workspace } = await createTeam();
    const space = await createSpace(workspace);

    const capture = await startCapture({ owner, spaceId: space.id });

    expect(await getContext(owner, capture.id)).toMatchObject({ spaceId: null, spaceName: null });
  });

  it("answers 404 for the id of another user's context", async () => {
    const { owner, member, workspace } = await createTeam();
    const { createBody } = await startCapture({ owner, workspace });

    const response = await member.api.post('/contexts').send(createBody);

    expect(response.status).toBe(404);
  });

  it('names the invalid field', async () => {
    const owner = await createUser();
    const { createBody } = await startCapture({ owner });

    const response = await owner.api.post('/contexts').send({ ...createBody, timeZone: 'Mars' });

    expect(response.body.error).toEqual({
      code: 'invalid_request',
      message: 'body.timeZone: must be an IANA time zone',
    });
  });
});

describe('a membership that ends during a capture', () => {
  it('answers workspace_not_found to a repeated create', async () => {
    const { member, capture } = await startCaptureAndLoseMembership();

    const response = await member.api.post('/contexts').send(capture.createBody);

    expect(response.body.error.code).toBe('workspace_not_found');
  });

  it('continues in the personal workspace with the chunks already received', async () => {
    const { member, capture } = await startCaptureAndLoseMembership();
    const workspaceId = member.personalWorkspace.id;

    await member.api.post('/contexts').send({ ...capture.createBody, workspaceId });
    await capture.finish(1);

    expect(await waitForTranscript(member, capture.id)).toEqual(['First.']);
  });

  it('still lets the owner discard the capture', async () => {
    const { member, capture } = await startCaptureAndLoseMembership();

    const response = await member.api.delete(`/contexts/${capture.id}`);

    expect(response.status).toBe(204);
  });
});

describe('PUT /contexts/:id/chunks/:chunkIndex', () => {
  it('orders chunks that arrive out of order, repeated and after finish', async () => {
    const owner = await createUser();
    const capture = await startCapture({ owner });
    await owner.api.post('/contexts').send(capture.createBody);

    await capture.uploadChunk(2, encodeSpeech('Third.'));
    await capture.uploadChunk(0, encodeSpeech('First.'));
    await capture.uploadChunk(0, encodeSpeech('First.'));
    await capture.finish(3);
    await capture.uploadChunk(1, encodeSpeech('Second.'));

    expect((await waitForTranscript(owner, capture.id)).join(' ')).toBe('First. Second. Third.');
  });

  it('transcribes a chunk before the capture is finished', async () => {
    const owner = await createUser();
    const capture = await startCapture({ owner });

    await capture.uploadChunk(0, encodeSpeech('First.'));

    await expect
      .poll(() => getContext(owner, capture.id))
      .toMatchObject({ status: 'recording', processedChunkCount: 1 });
  });

  it('derives durationSec from the received bytes', async () => {
    const owner = await createUser();
    const capture = await startCapture({ owner });

    await capture.uploadChunk(0, encodeSpeech('First.', 60_000));
    await capture.uploadChunk(1, encodeSpeech('Second.', 10_000));

    expect((await getContext(owner, capture.id)).durationSec).toBe(70);
  });

  it('refuses different audio for a stored chunkIndex', async () => {
    const capture = await startCapture({ owner: await createUser() });
    await capture.uploadChunk(0, encodeSpeech('First.'));

    const response = await capture.uploadChunk(0, encodeSpeech('Other.'));

    expect(response.body.error.code).toBe('chunk_conflict');
  });

  it('refuses a chunkIndex beyond the declared chunkCount', async () => {
    const capture = await startCapture({ owner: await createUser() });
    await capture.finish(1);

    const response = await capture.uploadChunk(1, encodeSpeech('Late.'));

    expect(response.status).toBe(409);
  });

  it.each([
    { input: 'an empty body', chunkIndex: 0, byteCount: 0, status: 400 },
    { input: 'half a sample', chunkIndex: 0, byteCount: 3, status: 400 },
    { input: 'more than 60 s', chunkIndex: 0, byteCount: MAX_CHUNK_BYTES + 2, status: 413 },
    { input: 'a chunk after 4 h', chunkIndex: 240, byteCount: 2, status: 400 },
  ])('answers $status to $input', async ({ chunkIndex, byteCount, status }) => {
    const capture = await startCapture({ owner: await createUser() });

    const response = await capture.uploadChunk(chunkIndex, Buffer.alloc(byteCount));

    expect(response.status).toBe(status);
  });
});

describe('POST /contexts/:id/finish', () => {
  it('names the missing chunks and stays uploading', async () => {
    const capture = await startCapture({ owner: await createUser() });
    await capture.uploadChunk(1, encodeSpeech('Second.'));

    const response = await capture.finish(3);

    expect(response.body).toMatchObject({ status: 'uploading', missingChunkIndexes: [0, 2] });
  });

  it('refuses a chunkCount that would drop received audio', async () => {
    const capture = await startCapture({ owner: await createUser() });
    await capture.uploadChunk(1, encodeSpeech('Second.'));

    const response = await capture.finish(1);

    expect(response.body.error.code).toBe('chunk_count_conflict');
  });

  it('finalizes every capture whose finish races with its last chunk', async () => {
    const owner = await createUser();

    const contextIds = await Promise.all(
      Array.from({ length: 30 }, async () => {
        const capture = await startCapture({ owner });
        await Promise.all([capture.uploadChunk(0, encodeSpeech('Only.')), capture.finish(1)]);
        return capture.id;
      })
    );

    for (const contextId of contextIds) {
      expect(await waitForTranscript(owner, contextId)).toEqual(['Only.']);
    }
  });
});

describe('POST /contexts/:id/finish-partially', () => {
  it('is refused within 24 h of the last chunk', async () => {
    const owner = await createUser();
    const capture = await startCapture({ owner });
    await capture.uploadChunk(0, encodeSpeech('First.'));

    const response = await owner.api.post(`/contexts/${capture.id}/finish-partially`);

    expect(response.status).toBe(409);
  });

  it('keeps the audio on both sides of a missing chunk', async () => {
    const owner = await createUser();
    const capture = await startCapture({ owner });
    await capture.uploadChunk(0, encodeSpeech('First.'));
    await capture.uploadChunk(2, encodeSpeech('Third.'));
    server.setClockOffset(DAY_MS);

    await owner.api.post(`/contexts/${capture.id}/finish-partially`).expect(200);

    expect((await waitForTranscript(owner, capture.id)).join(' ')).toBe('First. Third.');
  });
});

describe('a deleted context', () => {
  it("answers 410 to its owner's late create, chunk and finish", async () => {
    const owner = await createUser();
    const capture = await startCapture({ owner });
    await owner.api.delete(`/contexts/${capture.id}`);

    const responses = [
      await owner.api.post('/contexts').send(capture.createBody),
      await capture.uploadChunk(0, encodeSpeech('Late.')),
      await capture.finish(1),
    ];

    expect(responses.map(response => response.status)).toEqual([410, 410, 410]);
  });

  it('answers 404 to another user', async () => {
    const { owner, member, workspace } = await createTeam();
    const capture = await startCapture({ owner, workspace });
    await owner.api.delete(`/contexts/${capture.id}`);

    const response = await member.api
      .post(`/contexts/${capture.id}/finish`)
      .send({ chunkCount: 1 });

    expect(response.status).toBe(404);
  });
});
