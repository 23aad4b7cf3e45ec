import { beforeAll, describe, expect, it } from 'vitest';

import { BYTES_PER_MS } from '../../src/transcription/audio-format.js';
import { loadTranscriber } from '../../src/transcription/transcriber.js';
import { listSegments, uploadCapture, waitForStatus } from '../support/contexts.js';
import { useTestServer } from '../support/test-server.js';
import { listTodos } from '../support/todos.js';
import { createUser, type TestUser } from '../support/users.js';
import { readFixture } from '../transcription/audio.js';

const server = useTestServer();

beforeAll(async () => {
  await server.stopWorker();
  await server.startWorker({ transcriber: await loadTranscriber(server.config.speech) });
});

async function processChunks(owner: TestUser, chunks: Buffer[]) {
  return waitForStatus(owner, await uploadCapture({ owner, chunks }), 'ready');
}

describe('the pipeline with the real speech models', () => {
  it.each(['standup-one-voice', 'standup-two-voices'])(
    "acceptance 5: %s becomes a standup with the user's to-do",
    async fixtureName => {
      const owner = await createUser({ displayName: 'Maya Okafor' });

      const context = await processChunks(owner, [readFixture(fixtureName)]);

      expect(context.type).toBe('standup');
      expect(await listTodos(owner)).toMatchObject([
        { text: 'Send the report', contextId: context.id },
      ]);
    }
  );

  it('transcribes a sentence across a chunk boundary once and whole', async () => {
    const owner = await createUser();
    const pcm = readFixture('price');
    const boundary = 1100 * BYTES_PER_MS;

    const context = await processChunks(owner, [pcm.subarray(0, boundary), pcm.subarray(boundary)]);

    expect(await listSegments(owner, context.id)).toMatchObject([
      { text: expect.stringMatching(/^The price is (fifteen thousand dollars|\$15,000)/) },
    ]);
  });

  it('gives the commitment to the second voice at a turn without a gap', async () => {
    const context = await processChunks(await createUser(), [readFixture('turn-without-gap')]);

    const commitments = context.points.filter(point => point.kind === 'commitment');
    expect(new Set(commitments.map(point => point.ownerName))).toEqual(new Set(['Speaker 2']));
  });

  it('asks which speaker is the user when no name is spoken', async () => {
    const owner = await createUser();

    const context = await processChunks(owner, [readFixture('two-voices-no-names')]);

    expect(context.needsSpeakerConfirmation).toBe(true);
    expect(await listTodos(owner)).toEqual([]);
  });

  it("files only the confirmed speaker's commitment", async () => {
    const owner = await createUser();
    const context = await processChunks(owner, [readFixture('two-voices-no-names')]);

    await owner.api
      .put(`/contexts/${context.id}/own-speaker`)
      .send({ speakerId: context.speakers[1]?.id });

    expect(await listTodos(owner)).toMatchObject([{ text: 'Send the report' }]);
  });

  it('identifies the user by a saved voice profile', async () => {
    const owner = await createUser();
    const memo = await processChunks(owner, [readFixture('standup-one-voice')]);
    await owner.api.put('/me/voice-profile').send({ contextId: memo.id }).expect(204);

    const context = await processChunks(owner, [readFixture('two-voices-no-names')]);

    expect(context.speakers.map(speaker => speaker.userId)).toEqual([null, owner.id]);
  });
});
