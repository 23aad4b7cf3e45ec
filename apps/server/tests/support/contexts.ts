import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { createScriptedContext } from '../../dev/scripted-context.js';
import type { ContextStatus } from '../../src/contexts/context.constants.js';
import type { ContextView } from '../../src/contexts/context.schemas.js';
import type { SegmentView } from '../../src/segments/segment.schemas.js';
import { shareContext } from '../../src/sharing/share-request.service.js';
import type {
  Summarizer,
  Summary,
  TranscriptSegment,
} from '../../src/summarization/summarization.types.js';
import { getTestServer } from './test-server.js';
import type { TestUser } from './users.js';

const DEFAULT_SUMMARY: Summary = {
  type: 'meeting',
  mayBePrivate: false,
  title: 'Acme renewal pricing',
  topicTags: [],
  points: [],
  decisions: [],
  commitments: [],
};

interface ContextOptions {
  owner: TestUser;
  /** Defaults to the owner's personal workspace. */
  workspace?: { id: string };
  spaceId?: string;
  startedAt?: Date;
  timeZone?: string;
}

interface ReadyContextOptions extends ContextOptions, Partial<Summary> {
  segments?: TranscriptSegment[];
  /** Replaces the default, which returns the `Summary` fields of these options. */
  summarizer?: Summarizer;
}

/** Runs a written transcript through the real summary step, and returns the context with segments. */
export async function createReadyContext(options: ReadyContextOptions) {
  const { owner } = options;
  const summarizer = options.summarizer ?? {
    summarizeConversation: () => Promise.resolve({ ...DEFAULT_SUMMARY, ...options }),
  };
  const contextId = await createScriptedContext(
    { ...getTestServer().dependencies, summarizer },
    { ownerId: owner.id, ...getContextFields(options) },
    options.segments ?? [
      { speaker: 'Dana', text: 'The set-up fee is too high for this year.' },
      { speaker: owner.displayName, text: "I'll send the revised quote by Friday." },
    ]
  );
  return {
    ...(await getContext(owner, contextId)),
    segments: await listSegments(owner, contextId),
  };
}

/** Creates a context with status `recording`, and returns functions for its upload calls. */
export async function startCapture(options: ContextOptions) {
  const { api } = options.owner;
  const id = randomUUID();
  const createBody = { id, ...getContextFields(options) };
  await api.post('/contexts').send(createBody).expect(200);
  return {
    id,
    createBody,
    uploadChunk: (chunkIndex: number, pcm: Buffer) =>
      api.put(`/contexts/${id}/chunks/${chunkIndex}`).type('application/octet-stream').send(pcm),
    finish: (chunkCount: number) => api.post(`/contexts/${id}/finish`).send({ chunkCount }),
  };
}

/** Uploads `chunks` in order, finishes the capture and returns its id. */
export async function uploadCapture(options: ContextOptions & { chunks: Buffer[] }) {
  const capture = await startCapture(options);
  for (const [chunkIndex, pcm] of options.chunks.entries()) {
    await capture.uploadChunk(chunkIndex, pcm).expect(204);
  }
  await capture.finish(options.chunks.length).expect(200);
  return capture.id;
}

export async function waitForStatus(user: TestUser, contextId: string, status: ContextStatus) {
  await expect.poll(async () => (await getContext(user, contextId)).status).toBe(status);
  return getContext(user, contextId);
}

export async function getContext(user: TestUser, contextId: string): Promise<ContextView> {
  return (await user.api.get(`/contexts/${contextId}`).expect(200)).body;
}

export async function listSegments(user: TestUser, contextId: string): Promise<SegmentView[]> {
  return (await user.api.get(`/contexts/${contextId}/segments`).expect(200)).body.items;
}

export function createApprovedShare(context: { id: string; ownerId: string }, recipient: TestUser) {
  return shareContext(getTestServer().dependencies, context.ownerId, context.id, recipient.id);
}

function getContextFields(options: ContextOptions) {
  const { owner, workspace = owner.personalWorkspace, spaceId } = options;
  const { startedAt = new Date(), timeZone = 'UTC' } = options;
  return { workspaceId: workspace.id, spaceId, startedAt, timeZone };
}
