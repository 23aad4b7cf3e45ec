import { describe, expect, it } from 'vitest';

import { summarizeContext } from '../../src/processing/summarization.service.js';
import { SECTIONS_BY_TYPE } from '../../src/summarization/conversation-types.js';
import type { Summarizer } from '../../src/summarization/summarization.types.js';
import { getContext, uploadCapture, waitForStatus } from '../support/contexts.js';
import { encodeSpeech } from '../support/fake-speech.js';
import { useTestServer } from '../support/test-server.js';
import { listTodos } from '../support/todos.js';
import { createUser } from '../support/users.js';

/** Gives each segment one summary point, which names the type, and one commitment. */
const summarizer: Summarizer = {
  summarizeConversation: ({ segments, type = 'meeting' }) =>
    Promise.resolve({
      type,
      mayBePrivate: false,
      title: 'Planning',
      topicTags: [],
      decisions: [],
      points: segments.map((_segment, segmentIndex) => ({
        text: `${type} ${segmentIndex}`,
        section: SECTIONS_BY_TYPE[type][0],
        segmentIndex,
      })),
      commitments: segments.map(({ text, speaker }, segmentIndex) => ({
        text,
        segmentIndex,
        owner: speaker,
        dueDate: null,
      })),
    }),
};

const server = useTestServer({ worker: { summarizer } });

async function createMeeting() {
  const owner = await createUser();
  const chunks = ['Send the deck.', 'Book the room.', 'Call the bank.'].map(text =>
    encodeSpeech(text)
  );
  const context = await waitForStatus(owner, await uploadCapture({ owner, chunks }), 'ready');

  async function changeType(type: string) {
    await owner.api.patch(`/contexts/${context.id}`).send({ type }).expect(200);
    await expect
      .poll(() => getContext(owner, context.id))
      .toMatchObject({ isSummaryPending: false });
    return (await getContext(owner, context.id)).points.filter(point => point.kind === 'summary');
  }
  return { owner, context, changeType };
}

describe('a type change', () => {
  it("regenerates the summary points in the new type's sections", async () => {
    const { changeType } = await createMeeting();

    const points = await changeType('sales_call');

    expect(points[0]).toMatchObject({ text: 'sales_call 0', section: 'needs' });
  });

  it('keeps an edited summary point in place of its regenerated version', async () => {
    const { owner, context, changeType } = await createMeeting();
    await owner.api.patch(`/points/${context.points[0]?.id}`).send({ text: 'Edited' });

    const points = await changeType('standup');

    expect(points.map(point => point.text)).toEqual(['Edited', 'standup 1', 'standup 2']);
  });

  it('does not restore a removed summary point', async () => {
    const { owner, context, changeType } = await createMeeting();
    await owner.api.delete(`/points/${context.points[0]?.id}`);

    const points = await changeType('standup');

    expect(points.map(point => point.text)).toEqual(['standup 1', 'standup 2']);
  });

  it('keeps changed to-dos through type changes, a repeated finish and a redelivered job', async () => {
    const { owner, context, changeType } = await createMeeting();
    const [completed, edited, dismissed] = await listTodos(owner);
    await owner.api.patch(`/points/${completed?.id}`).send({ done: true });
    await owner.api.patch(`/points/${edited?.id}`).send({ text: 'Edited' });
    await owner.api.delete(`/points/${dismissed?.id}`);

    await changeType('standup');
    await changeType('sales_call');
    await owner.api.post(`/contexts/${context.id}/finish`).send({ chunkCount: 3 }).expect(200);
    await summarizeContext({ ...server.dependencies, summarizer }, { contextId: context.id });

    expect(await listTodos(owner)).toMatchObject([
      { id: completed?.id, done: true },
      { id: edited?.id, text: 'Edited' },
    ]);
  });
});
