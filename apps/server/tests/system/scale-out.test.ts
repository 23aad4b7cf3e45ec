import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';

import { describe, expect, it, onTestFinished } from 'vitest';

import type { ContextView } from '../../src/contexts/context.schemas.js';
import { MAX_CHUNK_BYTES } from '../../src/transcription/audio-format.js';
import { CHUNKS, EXPECTED_RESULT, pollStatus, readResult, recordCapture } from './captures.js';
import { createChatAcrossApis, signUp, type SystemUser } from './clients.js';
import { useDeployment } from './deployment.js';

const deployment = await useDeployment();

function listStoredChunks() {
  const fileNames = readdirSync(deployment.bucketDirectory, { recursive: true, encoding: 'utf8' });
  return fileNames.filter(fileName => fileName.endsWith('.pcm'));
}

/** Imports 30 minutes of speech, and returns a function that counts its transcribed chunks. */
async function startLongImport({ firstApi, workspaceId }: SystemUser) {
  const wav = execFileSync('ffmpeg', '-v error -f s16le -ar 16000 -i - -f wav -'.split(' '), {
    input: Buffer.alloc(30 * MAX_CHUNK_BYTES, Buffer.concat(CHUNKS)),
    maxBuffer: Infinity,
  });
  const startedAt = new Date().toISOString();
  const query = new URLSearchParams({
    workspaceId,
    fileName: 'long.wav',
    startedAt,
    timeZone: 'UTC',
  });
  const { id } = await firstApi.fetchJson<ContextView>(
    'POST',
    `/contexts/import?${query.toString()}`,
    wav
  );
  onTestFinished(async () => void (await firstApi.fetchBytes('DELETE', `/contexts/${id}`)));
  return async () => (await firstApi.getContext(id)).processedChunkCount;
}

describe('two APIs and two workers', () => {
  it('process a capture whose chunks reach both APIs', async () => {
    const user = await signUp(deployment);

    const contextId = await recordCapture(user);

    expect(await readResult(user, contextId)).toEqual(EXPECTED_RESULT);
  });

  it("delete a context's objects from the bucket, and no others", async () => {
    const earlierChunks = listStoredChunks();
    const user = await signUp(deployment);
    const contextId = await recordCapture(user);

    await user.firstApi.fetchBytes('DELETE', `/contexts/${contextId}`);

    await expect.poll(listStoredChunks).toEqual(earlierChunks);
  });

  it.each([
    ['a short message', 'Hello'],
    ['a message larger than a NOTIFY payload', '会'.repeat(4000)],
  ])('deliver %s to a socket on the other API', async (_name, body) => {
    const { maya, theo } = await createChatAcrossApis(deployment);

    await maya.sendMessage(body);

    await expect.poll(() => theo.messages).toMatchObject([{ body }]);
  });

  it("send one cited reply when the agent's timer is due", async () => {
    const { maya, theo } = await createChatAcrossApis(deployment);
    await theo.firstApi.fetchBytes('PATCH', `/workspaces/${theo.workspaceId}/membership`, {
      agentAutoReply: true,
    });
    const contextId = await recordCapture(theo);
    await theo.firstApi.fetchBytes('PATCH', `/contexts/${contextId}`, { isPrivate: false });
    await pollStatus(theo, contextId, 'ready');

    await maya.sendMessage('When will you send the report?');

    await expect
      .poll(() => maya.agentReplies.map(reply => reply.citations[0]?.contextId))
      .toEqual([contextId]);
  });

  it("end a signed-out session's socket on the other API", async () => {
    const { theo } = await createChatAcrossApis(deployment);

    await theo.firstApi.fetchBytes('DELETE', '/auth/session');

    await expect.poll(() => theo.socket.active).toBe(false);
  });

  it('exit with code 0 on SIGTERM', async () => {
    const services = [...deployment.apis, ...deployment.workers];

    expect(await Promise.all(services.map(service => service.stop()))).toEqual([0, 0, 0, 0]);
  });
});

describe('a long import on the only worker', () => {
  it('delays a finished capture by at most one job', async () => {
    await deployment.workers[1].stop();
    const user = await signUp(deployment);
    const countImportedChunks = await startLongImport(user);
    await expect.poll(countImportedChunks).toBeGreaterThan(0);

    const contextId = await recordCapture(user);
    const countAtFinish = await countImportedChunks();
    await pollStatus(user, contextId, 'ready');

    expect(await countImportedChunks()).toBeLessThanOrEqual(countAtFinish + 1);
  });
});
