import { existsSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { Context } from '../../src/database/entities/index.js';
import { deleteExpiredAudio } from '../../src/storage/audio-retention.js';
import {
  getContext,
  listSegments,
  startCapture,
  uploadCapture,
  waitForStatus,
} from '../support/contexts.js';
import { encodeSpeech } from '../support/fake-speech.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

const server = useTestServer({ environment: { AUDIO_RETENTION_DAYS: '7' } });
const DAY_MS = 24 * 3_600_000;

async function createReadyCapture() {
  const owner = await createUser();
  const contextId = await uploadCapture({ owner, chunks: [encodeSpeech('Hello.')] });
  await waitForStatus(owner, contextId, 'ready');
  return { owner, contextId };
}

function runRetentionAfter(dayCount: number, config = server.config) {
  server.setClockOffset(dayCount * DAY_MS);
  return deleteExpiredAudio({ ...server.dependencies, config });
}

describe('AUDIO_RETENTION_DAYS', () => {
  it('makes a worker delete the expired audio objects', async () => {
    const { contextId } = await createReadyCapture();
    const { audioKey } = await server.manager.findOneByOrFail(Context, { id: contextId });
    await server.stopWorker();
    server.setClockOffset(7 * DAY_MS);

    await server.startWorker();

    await expect
      .poll(() => existsSync(path.join(server.config.audioDirectory, audioKey)))
      .toBe(false);
  });

  it('clears hasAudio', async () => {
    const { owner, contextId } = await createReadyCapture();

    await runRetentionAfter(7);

    expect(await getContext(owner, contextId)).toMatchObject({ status: 'ready', hasAudio: false });
  });

  it('keeps the transcript', async () => {
    const { owner, contextId } = await createReadyCapture();

    await runRetentionAfter(7);

    expect(await listSegments(owner, contextId)).toMatchObject([{ text: 'Hello.' }]);
  });

  it('keeps audio within the period', async () => {
    const { owner, contextId } = await createReadyCapture();

    await runRetentionAfter(6);

    expect((await getContext(owner, contextId)).hasAudio).toBe(true);
  });

  it('keeps the audio of a context that is not ready', async () => {
    const owner = await createUser();
    const capture = await startCapture({ owner });
    await capture.uploadChunk(0, encodeSpeech('Hello.'));

    await runRetentionAfter(8);

    expect((await getContext(owner, capture.id)).hasAudio).toBe(true);
  });

  it('keeps all audio when unset', async () => {
    const { owner, contextId } = await createReadyCapture();

    await runRetentionAfter(29, { ...server.config, audioRetentionDays: null });

    expect((await getContext(owner, contextId)).hasAudio).toBe(true);
  });
});
