import { beforeEach, describe, expect, it, vi } from 'vitest';

import { SpeechModelsMissingError } from '../../src/transcription/model-files.js';
import { listSegments, startCapture, uploadCapture, waitForStatus } from '../support/contexts.js';
import { encodeSpeech, fakeTranscriber } from '../support/fake-speech.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

const server = useTestServer();
const chunks = [encodeSpeech('First.'), encodeSpeech('Second.')];

beforeEach(() => server.stopWorker());

function createTranscriberMock() {
  return { transcribeAudio: vi.fn(input => fakeTranscriber.transcribeAudio(input)) };
}

/** Starts a worker that fails on the second chunk, and waits until a capture has failed. */
async function createFailedCapture() {
  const transcriber = createTranscriberMock();
  transcriber.transcribeAudio
    .mockImplementationOnce(input => fakeTranscriber.transcribeAudio(input))
    .mockRejectedValue(new Error('marzipan'));
  await server.startWorker({ transcriber });
  const owner = await createUser();
  const context = await waitForStatus(owner, await uploadCapture({ owner, chunks }), 'failed');
  transcriber.transcribeAudio.mockReset();
  return { owner, context, transcriber };
}

describe('a transcription failure', () => {
  it('sets failureReason', async () => {
    const { context } = await createFailedCapture();

    expect(context.failureReason).toBe('transcription_failed');
  });

  it("stores no text of the error in the job's output", async () => {
    await createFailedCapture();

    const outputs = await server.manager.query(`SELECT output FROM pgboss.job`);

    expect(JSON.stringify(outputs)).not.toContain('marzipan');
  });

  it('is completed by Retry without duplicated segments', async () => {
    const { owner, context } = await createFailedCapture();

    await owner.api.post(`/contexts/${context.id}/retry`).expect(200);

    await waitForStatus(owner, context.id, 'ready');
    const segments = await listSegments(owner, context.id);
    expect(segments.map(segment => segment.text).join(' ')).toBe('First. Second.');
  });

  it('resumes after the last transcribed chunk', async () => {
    const { owner, context, transcriber } = await createFailedCapture();

    await owner.api.post(`/contexts/${context.id}/retry`);

    await waitForStatus(owner, context.id, 'ready');
    expect(transcriber.transcribeAudio.mock.calls[0]?.[0].startMs).toBe(1000);
  });

  it('names missing speech models as the reason', async () => {
    const transcriber = createTranscriberMock();
    transcriber.transcribeAudio.mockRejectedValue(new SpeechModelsMissingError(['model.json']));
    await server.startWorker({ transcriber });
    const owner = await createUser();

    const contextId = await uploadCapture({ owner, chunks });

    const context = await waitForStatus(owner, contextId, 'failed');
    expect(context.failureReason).toBe('speech_models_missing');
  });

  it('gets another attempt at finish when it happened during the capture', async () => {
    const transcriber = createTranscriberMock();
    transcriber.transcribeAudio.mockRejectedValueOnce(new SpeechModelsMissingError(['model.json']));
    await server.startWorker({ transcriber });
    const owner = await createUser();
    const capture = await startCapture({ owner });
    await capture.uploadChunk(0, encodeSpeech('First.'));
    await waitForStatus(owner, capture.id, 'failed');

    await capture.finish(1);

    expect((await waitForStatus(owner, capture.id, 'ready')).failureReason).toBeNull();
  });
});

describe('a transcriber that never returns', () => {
  async function startBlockedCapture() {
    const onInferenceTimeout = vi.fn();
    const transcriber = createTranscriberMock();
    transcriber.transcribeAudio.mockImplementation(input =>
      input.pcm.includes('Block.') ? new Promise(() => {}) : fakeTranscriber.transcribeAudio(input)
    );
    const config = { ...server.config, speechTimeoutMs: 200 };
    await server.startWorker({ config, transcriber, onInferenceTimeout });
    const owner = await createUser();
    const contextId = await uploadCapture({ owner, chunks: [encodeSpeech('Block.')] });
    return { owner, contextId, onInferenceTimeout };
  }

  it('fails the context and asks the worker to exit', async () => {
    const { owner, contextId, onInferenceTimeout } = await startBlockedCapture();

    await waitForStatus(owner, contextId, 'failed');

    expect(onInferenceTimeout).toHaveBeenCalled();
  });

  it('does not block later captures', async () => {
    const { owner } = await startBlockedCapture();

    const laterContextId = await uploadCapture({ owner, chunks });

    expect((await waitForStatus(owner, laterContextId, 'ready')).hasSpeech).toBe(true);
  });
});

describe('a summarization failure', () => {
  it('is completed by Retry without another transcription', async () => {
    const summarizer = { summarizeConversation: () => Promise.reject(new Error('timeout')) };
    await server.startWorker({ summarizer });
    const owner = await createUser();
    const contextId = await uploadCapture({ owner, chunks: [encodeSpeech('Summarize.')] });
    await waitForStatus(owner, contextId, 'failed');
    const segments = await listSegments(owner, contextId);
    await server.stopWorker();
    await server.startWorker();

    await owner.api.post(`/contexts/${contextId}/retry`);

    await waitForStatus(owner, contextId, 'ready');
    expect(await listSegments(owner, contextId)).toMatchObject([{ id: segments[0]?.id }]);
  });
});

describe('a worker restart', () => {
  it('continues a capture that was half transcribed', async () => {
    await server.startWorker();
    const owner = await createUser();
    const capture = await startCapture({ owner });
    await capture.uploadChunk(0, encodeSpeech('First.'));
    await server.stopWorker();
    await capture.uploadChunk(1, encodeSpeech('Second.'));
    await capture.finish(2);

    await server.startWorker();

    expect((await waitForStatus(owner, capture.id, 'ready')).processedChunkCount).toBe(2);
  });
});
