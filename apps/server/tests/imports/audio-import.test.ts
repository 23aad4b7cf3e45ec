import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { loadTranscriber } from '../../src/transcription/transcriber.js';
import { waitForStatus } from '../support/contexts.js';
import { importFile, importReadyContext } from '../support/imports.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

const SAMPLE_PATH = path.join(import.meta.dirname, '../fixtures/audio/two-voices-no-names.wav');
const server = useTestServer();
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'saidso-encoded-'));
const hasFfmpeg = spawnSync('ffmpeg', ['-version']).status === 0;

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function encodeAudio(fileName: string, options: string[]) {
  const outputPath = path.join(outputDirectory, fileName);
  execFileSync('ffmpeg', ['-loglevel', 'error', '-y', ...options, outputPath]);
  return readFileSync(outputPath);
}

function encodeSample(fileName: string, sampleRateHz = 16_000) {
  return encodeAudio(fileName, [
    '-i',
    SAMPLE_PATH,
    ...`-t 10 -ac 2 -ar ${sampleRateHz}`.split(' '),
  ]);
}

function encodeSilence(durationSec: number) {
  return encodeAudio(
    'silence.wav',
    `-f lavfi -i anullsrc=r=100:cl=mono -t ${durationSec}`.split(' ')
  );
}

// Only audio import needs ffmpeg, so a development machine may lack it. CI installs it.
describe.runIf(hasFfmpeg || process.env.CI)('an imported audio file', () => {
  beforeAll(async () => {
    await server.stopWorker();
    await server.startWorker({ transcriber: await loadTranscriber(server.config.speech) });
  });

  it.each([
    ['call.wav', 8000],
    ['call.wav', 16_000],
    ['call.wav', 24_000],
    ['call.wav', 48_000],
    ['Réunion 1.M4A', 44_100],
    ['call.mp3', 44_100],
    ['call.flac', 44_100],
    ['call.ogg', 44_100],
    ['call.webm', 48_000],
  ])('%s at %i Hz keeps its duration and words', async (fileName, sampleRateHz) => {
    const context = await importReadyContext(
      await createUser(),
      fileName,
      encodeSample(fileName, sampleRateHz)
    );

    expect(context.durationSec).toBe(10);
    expect(context.segments.map(segment => segment.text).join(' ')).toMatch(
      /plan the review for next week\W+every ?one wants to see the new design and the budget/i
    );
  });

  it('is accepted with the content type audio/x-m4a', async () => {
    const user = await createUser();

    const { body } = await importFile(user, 'Réunion 1.M4A', encodeSample('call.m4a')).type(
      'audio/x-m4a'
    );

    expect((await waitForStatus(user, body.id, 'ready')).hasSpeech).toBe(true);
  });

  it('is cut into 60 s chunks', async () => {
    const context = await importReadyContext(await createUser(), 'long.wav', encodeSilence(250));

    expect(context).toMatchObject({ chunkCount: 5, durationSec: 250 });
  });

  it('is refused beyond 4 h', async () => {
    const response = await importFile(await createUser(), 'long.wav', encodeSilence(4 * 3600 + 60));

    expect(response.body.error.code).toBe('file_too_long');
  });

  it('is decoded again by Retry after a storage failure', async () => {
    const user = await createUser();
    const getStream = vi
      .spyOn(server.worker!.dependencies.storage, 'getStream')
      .mockRejectedValue(new Error('timeout'));
    const { body } = await importFile(user, 'call.wav', encodeSample('call.wav'));
    await waitForStatus(user, body.id, 'failed');
    getStream.mockRestore();

    await user.api.post(`/contexts/${body.id}/retry`).expect(200);

    expect((await waitForStatus(user, body.id, 'ready')).hasSpeech).toBe(true);
  });
});
