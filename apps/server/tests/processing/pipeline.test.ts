import { describe, expect, it } from 'vitest';

import { MAX_CHUNK_COUNT } from '../../src/transcription/audio-format.js';
import {
  createReadyContext,
  listSegments,
  startCapture,
  uploadCapture,
  waitForStatus,
} from '../support/contexts.js';
import { encodeSpeech } from '../support/fake-speech.js';
import { connectSocket } from '../support/sockets.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

useTestServer();

async function finishAfterEditing(changes: object) {
  const owner = await createUser();
  const capture = await startCapture({ owner });
  await owner.api.patch(`/contexts/${capture.id}`).send(changes).expect(200);
  await capture.uploadChunk(0, encodeSpeech('Remember to water the plants.'));
  await capture.finish(1);
  return waitForStatus(owner, capture.id, 'ready');
}

describe('the processing pipeline', () => {
  it('notifies the owner over the socket when the context is ready', async () => {
    const owner = await createUser();
    const { listPayloads } = await connectSocket(owner);

    const contextId = await uploadCapture({ owner, chunks: [encodeSpeech('First.')] });

    await expect
      .poll(() => listPayloads('notification:new'))
      .toMatchObject([{ kind: 'context_ready', contextId }]);
  });

  it('makes a recording without speech ready without points', async () => {
    const owner = await createUser();

    const contextId = await uploadCapture({ owner, chunks: [encodeSpeech('')] });

    expect(await waitForStatus(owner, contextId, 'ready')).toMatchObject({
      title: 'No speech heard',
      hasSpeech: false,
      needsSpeakerConfirmation: false,
      points: [],
    });
  });

  it('keeps a title that the owner set during the capture', async () => {
    expect((await finishAfterEditing({ title: 'My title' })).title).toBe('My title');
  });

  it('keeps an isPrivate value that the owner set during the capture', async () => {
    expect((await finishAfterEditing({ isPrivate: false })).isPrivate).toBe(false);
  });

  it.each([true, false])('sets isPrivate to mayBePrivate %s', async mayBePrivate => {
    const context = await createReadyContext({ owner: await createUser(), mayBePrivate });

    expect(context.isPrivate).toBe(mayBePrivate);
  });

  it('refuses Retry for a ready context', async () => {
    const owner = await createUser();
    const context = await createReadyContext({ owner });

    const response = await owner.api.post(`/contexts/${context.id}/retry`);

    expect(response.body.error.code).toBe('context_not_failed');
  });

  it('processes a 4 h capture', { timeout: 300_000 }, async () => {
    const owner = await createUser();
    const chunks = Array(MAX_CHUNK_COUNT).fill(encodeSpeech('One more minute passed.', 60_000));

    const contextId = await uploadCapture({ owner, chunks });

    expect((await waitForStatus(owner, contextId, 'ready')).durationSec).toBe(4 * 3600);
    expect(await listSegments(owner, contextId)).toHaveLength(MAX_CHUNK_COUNT);
  });
});
