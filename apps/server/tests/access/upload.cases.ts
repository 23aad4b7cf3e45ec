import { randomUUID } from 'node:crypto';

import { Context } from '../../src/database/entities/index.js';
import { startCapture } from '../support/contexts.js';
import { encodeSpeech } from '../support/fake-speech.js';
import { getTestServer } from '../support/test-server.js';
import { OWNER, type AccessCases } from './access-case.js';
import { getSignatureQuery } from './requests.js';
import type { Scenario } from './scenario.js';

/** A capture of the owner's that has one chunk. */
async function targetCapture(scenario: Scenario) {
  const capture = await startCapture(scenario);
  await capture.uploadChunk(0, encodeSpeech('First.')).expect(204);
  return { params: { id: capture.id } };
}

export const uploadCases: AccessCases = {
  createContext: {
    // The first member creates the context, after which its id is refused to the others.
    allowed: ['member'],
    buildRequest: ({ workspace, space }) => ({
      body: {
        id: randomUUID(),
        workspaceId: workspace.id,
        spaceId: space.id,
        startedAt: new Date(),
        timeZone: 'UTC',
      },
    }),
    getForeignIds: ({ context, workspace, space }) => ({
      id: context.id,
      workspaceId: workspace.id,
      spaceId: space.id,
    }),
    droppedIdNames: ['spaceId'],
  },
  uploadChunk: {
    allowed: OWNER,
    buildRequest: async scenario => ({
      params: { id: (await startCapture(scenario)).id, chunkIndex: 0 },
      body: encodeSpeech('First.'),
    }),
  },
  finishContext: {
    allowed: OWNER,
    buildRequest: async scenario => ({
      ...(await targetCapture(scenario)),
      body: { chunkCount: 1 },
    }),
  },
  finishContextPartially: {
    allowed: OWNER,
    async buildRequest(scenario) {
      const request = await targetCapture(scenario);
      getTestServer().setClockOffset(25 * 3_600_000);
      return request;
    },
  },
  retryContext: {
    allowed: OWNER,
    async buildRequest(scenario) {
      const { id } = await startCapture(scenario);
      await getTestServer().manager.update(Context, id, {
        status: 'failed',
        failureReason: 'transcription_failed',
      });
      return { params: { id } };
    },
  },

  createAudioUrl: { allowed: OWNER, buildRequest: targetCapture },
  streamAudio: {
    // Only the signature authorizes, and this one is for the outsider's own recording.
    allowed: [],
    statuses: { signedOut: 404 },
    async buildRequest(scenario) {
      const { outsider } = scenario;
      const { params } = await targetCapture({
        ...scenario,
        owner: outsider,
        workspace: outsider.personalWorkspace,
      });
      const { body } = await outsider.api.post(`/contexts/${params.id}/audio-url`).expect(200);
      return { ...(await targetCapture(scenario)), query: getSignatureQuery(body) };
    },
  },
};
