import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect } from '@playwright/test';

import { getWavPcm } from '../../apps/server/tests/support/wav';
import { SERVER_DIRECTORY } from '../../scripts/server-environment';
import type { TestUser } from './api';

export const PROCESSING_TIMEOUT_MS = 90_000;

interface RecordingOptions {
  /** The name of a WAV file in the server's audio fixtures, without its extension. */
  sampleName?: string;
  workspaceId?: string;
  spaceId?: string;
}

/** Uploads a spoken sample as `user`, and returns the context once the server has made it ready. */
export async function createReadyContext(
  user: TestUser,
  {
    sampleName = 'standup-one-voice',
    workspaceId = user.personalWorkspaceId,
    spaceId,
  }: RecordingOptions = {}
) {
  const { api } = user;
  const id = randomUUID();
  const wav = await readFile(path.join(SERVER_DIRECTORY, `tests/fixtures/audio/${sampleName}.wav`));

  await api.post('/contexts', {
    id,
    workspaceId,
    spaceId,
    startedAt: new Date().toISOString(),
    timeZone: 'UTC',
  });
  await api.put(`/contexts/${id}/chunks/0`, getWavPcm(wav));
  await api.post(`/contexts/${id}/finish`, { chunkCount: 1 });
  return waitUntilReady(user, id);
}

export async function waitUntilReady({ api }: TestUser, id: string) {
  const getContext = () => api.get(`/contexts/${id}`);
  await expect
    .poll(getContext, { timeout: PROCESSING_TIMEOUT_MS })
    .toMatchObject({ status: 'ready' });
  return getContext();
}
