import { readdir } from 'node:fs/promises';

import { describe, expect, it } from 'vitest';

import { Point, Segment, Speaker, Todo } from '../../src/database/entities/index.js';
import { createReadyContext, uploadCapture } from '../support/contexts.js';
import { encodeSpeech } from '../support/fake-speech.js';
import { useTestServer } from '../support/test-server.js';
import { QUOTE_COMMITMENT } from '../support/todos.js';
import { createUser } from '../support/users.js';

const server = useTestServer();

describe('DELETE /contexts/:id', () => {
  it.each([Segment, Speaker, Point, Todo])('erases the $name rows', async entity => {
    const owner = await createUser();
    const context = await createReadyContext({ owner, commitments: [QUOTE_COMMITMENT] });

    await owner.api.delete(`/contexts/${context.id}`).expect(204);

    expect(await server.manager.countBy(entity, { contextId: context.id })).toBe(0);
  });

  it('erases the audio', async () => {
    const owner = await createUser();
    const contextId = await uploadCapture({ owner, chunks: [encodeSpeech('First.')] });

    await owner.api.delete(`/contexts/${contextId}`).expect(204);

    await expect.poll(() => readdir(server.config.audioDirectory)).toEqual([]);
  });
});
