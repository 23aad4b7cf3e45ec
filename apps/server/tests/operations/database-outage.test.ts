import supertest from 'supertest';
import { describe, expect, it, vi } from 'vitest';

import { uploadCapture, waitForStatus } from '../support/contexts.js';
import { runDuringDatabaseOutage } from '../support/database-outage.js';
import { encodeSpeech, fakeTranscriber } from '../support/fake-speech.js';
import { connectSocket } from '../support/sockets.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

const transcribeAudio = vi.fn(input => fakeTranscriber.transcribeAudio(input));
const server = useTestServer({
  environment: { WORKER_HEALTH_PORT: '0' },
  worker: { transcriber: { transcribeAudio } },
});

describe.each([
  ['the API', () => server.url],
  ['the worker', () => server.worker!.url!],
])('GET /health of %s', (_name, getUrl) => {
  const getHealth = () => supertest(getUrl()).get('/health');

  it('responds 503 during a database outage', async () => {
    expect((await runDuringDatabaseOutage(getHealth)).status).toBe(503);
  });

  it('responds 200 after a database outage', async () => {
    await runDuringDatabaseOutage(getHealth);

    expect((await getHealth()).status).toBe(200);
  });
});

describe('a database outage', () => {
  it('closes the transport of sockets, which may have missed events', async () => {
    const { socket } = await connectSocket(await createUser());
    const disconnection = new Promise(resolve => socket.once('disconnect', resolve));

    await runDuringDatabaseOutage(() => Promise.resolve());

    expect(await disconnection).toBe('transport close');
  });

  it('leaves a socket able to reconnect after a failed handshake', async () => {
    const { socket } = await connectSocket(await createUser());
    socket.disconnect();

    await runDuringDatabaseOutage(
      () => new Promise(resolve => socket.connect().io.once('close', resolve))
    );

    expect(socket.active).toBe(true);
  });

  it('does not prevent the retry of a job that failed during it', async () => {
    const owner = await createUser();
    const activeJob = new Promise<(error: Error) => void>(resolve => {
      transcribeAudio.mockImplementationOnce(
        () => new Promise((_resolve, reject) => resolve(reject))
      );
    });
    const contextId = await uploadCapture({ owner, chunks: [encodeSpeech('Hello.')] });
    const failJob = await activeJob;

    await runDuringDatabaseOutage(() => {
      failJob(new Error('connection terminated'));
      return owner.api.get('/health');
    });

    expect((await waitForStatus(owner, contextId, 'ready')).hasSpeech).toBe(true);
  });
});
