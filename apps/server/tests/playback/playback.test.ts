import { describe, expect, it } from 'vitest';

import { uploadCapture } from '../support/contexts.js';
import { encodeSpeech } from '../support/fake-speech.js';
import { useTestServer } from '../support/test-server.js';
import { createAnonymousApi, createUser } from '../support/users.js';
import { getWavPcm, WAV_HEADER_BYTES } from '../support/wav.js';

const server = useTestServer();
const firstChunk = encodeSpeech('First.');
const chunks = [firstChunk, encodeSpeech('Second.')];

async function createAudioUrl() {
  const owner = await createUser();
  const contextId = await uploadCapture({ owner, chunks });
  const { body } = await owner.api.post(`/contexts/${contextId}/audio-url`).expect(200);
  return { owner, contextId, path: body.path as string };
}

function requestAudio(path: string) {
  return createAnonymousApi().get(path).responseType('blob');
}

describe('a signed audio URL', () => {
  it('serves an attachment that is named after the context', async () => {
    const { owner, contextId, path } = await createAudioUrl();
    await owner.api.patch(`/contexts/${contextId}`).send({ title: 'Plan "B"' }).expect(200);

    const response = await requestAudio(path);

    expect(response.get('Content-Disposition')).toMatch(
      new RegExp(`^attachment; filename="?[\\d-]+_Plan-B_${contextId}\\.wav"?$`)
    );
  });

  it('serves the chunks as one WAV file', async () => {
    const { path } = await createAudioUrl();

    const { body } = await requestAudio(path).expect('Content-Type', 'audio/wav');

    expect(getWavPcm(body).equals(Buffer.concat(chunks))).toBe(true);
  });

  it('serves a Range across a chunk boundary', async () => {
    const { path } = await createAudioUrl();
    const boundary = WAV_HEADER_BYTES + firstChunk.length;

    const response = await requestAudio(path).set('Range', `bytes=${boundary - 1}-${boundary + 5}`);

    expect(response.status).toBe(206);
    expect(response.body.toString()).toBe('\u0000Second');
  });

  it('answers 416 to a Range beyond the end', async () => {
    const { path } = await createAudioUrl();

    const response = await requestAudio(path).set('Range', 'bytes=99999999-');

    expect(response.status).toBe(416);
  });

  it('expires after 15 minutes', async () => {
    const { path } = await createAudioUrl();

    server.setClockOffset(16 * 60_000);

    expect((await requestAudio(path)).status).toBe(404);
  });

  it('ends at sign-out', async () => {
    const { owner, path } = await createAudioUrl();

    await owner.api.delete('/auth/session');

    expect((await requestAudio(path)).status).toBe(404);
  });

  it('does not open another context', async () => {
    const { owner, contextId, path } = await createAudioUrl();
    const otherContextId = await uploadCapture({ owner, chunks });

    const response = await requestAudio(path.replace(contextId, otherContextId));

    expect(response.status).toBe(404);
  });
});
