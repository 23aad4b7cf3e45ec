import { hash } from 'node:crypto';

import { expect } from 'vitest';

import type { SignedUrl } from '../../src/auth/auth.schemas.js';
import type { ContextStatus } from '../../src/contexts/context.constants.js';
import type { Page } from '../../src/http/pagination.js';
import type { SegmentView } from '../../src/segments/segment.schemas.js';
import { getWavPcm } from '../support/wav.js';
import { readFixture } from '../transcription/audio.js';
import type { SystemUser } from './clients.js';

export const CHUNKS = ['standup-two-voices', 'code-word', 'price'].map(readFixture);

/** What `readResult` returns for `CHUNKS` when nothing was lost, reordered or duplicated. */
export const EXPECTED_RESULT = {
  keywords: ['printer', 'report', 'visit', 'door', 'price'],
  reportTodoCount: 1,
  audioChecksum: hash('sha256', Buffer.concat(CHUNKS)),
};

/** Uploads `CHUNKS` to the two APIs in turn, as behind a load balancer, and finishes the capture. */
export async function completeUpload({ firstApi, secondApi }: SystemUser, contextId: string) {
  for (const [chunkIndex, pcm] of CHUNKS.entries()) {
    await (chunkIndex % 2 === 0 ? firstApi : secondApi).uploadChunk(contextId, chunkIndex, pcm);
  }
  await secondApi.finishCapture(contextId, CHUNKS.length);
}

export async function recordCapture(user: SystemUser) {
  const contextId = await user.firstApi.startCapture(user.workspaceId);
  await completeUpload(user, contextId);
  return contextId;
}

export async function pollStatus(
  { secondApi }: SystemUser,
  contextId: string,
  status: ContextStatus
) {
  await expect.poll(() => secondApi.getContext(contextId)).toHaveProperty('status', status);
}

/** Waits until the context is ready, and reads back its transcript, to-dos and audio. */
export async function readResult(user: SystemUser, contextId: string) {
  await pollStatus(user, contextId, 'ready');
  const api = user.secondApi;
  const segments = await api.fetchJson<Page<SegmentView>>('GET', `/contexts/${contextId}/segments`);
  const todos = await api.fetchJson<Page<{ text: string }>>(
    'GET',
    `/todos?workspaceId=${user.workspaceId}`
  );
  const { path } = await api.fetchJson<SignedUrl>('POST', `/contexts/${contextId}/audio-url`);
  const wav = await api.fetchBytes('GET', path);
  const words = segments.items.flatMap(segment => segment.text.toLowerCase().split(/\W+/));
  return {
    keywords: words.filter(word => EXPECTED_RESULT.keywords.includes(word)),
    reportTodoCount: todos.items.filter(todo => todo.text.includes('report')).length,
    audioChecksum: hash('sha256', getWavPcm(wav)),
  };
}
