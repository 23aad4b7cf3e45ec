import { PassThrough } from 'node:stream';

import { describe, expect, it } from 'vitest';

import { AudioChunk, Context } from '../../src/database/entities/index.js';
import { getChunkKey } from '../../src/storage/recorded-audio.js';
import { uploadCapture, waitForStatus } from '../support/contexts.js';
import { encodeSpeech } from '../support/fake-speech.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

const server = useTestServer();

describe('disk storage', () => {
  it('keeps the stored object when a repeated write is interrupted', async () => {
    const { storage } = server.dependencies;
    await storage.put('prefix/object', 'complete');
    const contents = new PassThrough();
    contents.once('data', () => contents.destroy(new Error('connection reset'))).pause();
    contents.write('part');

    await expect(storage.putStream('prefix/object', contents)).rejects.toThrow();

    expect(await storage.get('prefix/object')).toBe('complete');
  });

  it('fails a context whose stored chunk is truncated', async () => {
    await server.stopWorker();
    const owner = await createUser();
    const contextId = await uploadCapture({ owner, chunks: [encodeSpeech('Hello.', 1000)] });
    const context = await server.manager.findOneByOrFail(Context, { id: contextId });
    const chunk = await server.manager.findOneByOrFail(AudioChunk, { contextId });
    await server.dependencies.storage.put(getChunkKey(context, chunk), encodeSpeech('Hello.', 500));

    await server.startWorker();

    const { failureReason } = await waitForStatus(owner, contextId, 'failed');
    expect(failureReason).toBe('transcription_failed');
  });
});
