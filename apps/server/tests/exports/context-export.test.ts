import { describe, expect, it } from 'vitest';

import type { SegmentView } from '../../src/segments/segment.schemas.js';
import { createReadyContext } from '../support/contexts.js';
import { importReadyContext } from '../support/imports.js';
import { useTestServer } from '../support/test-server.js';
import { QUOTE_COMMITMENT } from '../support/todos.js';
import { createUser } from '../support/users.js';

useTestServer();

async function exportSalesCall(format: string) {
  const owner = await createUser();
  const context = await createReadyContext({
    owner,
    type: 'sales_call',
    title: '../Acme: *renewal*',
    startedAt: new Date('2027-01-12T22:00:00Z'),
    timeZone: 'Asia/Tokyo',
    segments: [
      { speaker: 'Zoë <R&D>', text: 'Note: a --> b & <b>[c](d)</b> &amp; more.' },
      { speaker: owner.displayName, text: "I'll send the revised quote." },
    ],
    points: [{ section: 'objections', text: 'The fee is too high', segmentIndex: 0 }],
    commitments: [QUOTE_COMMITMENT],
  });
  await owner.api.patch(`/contexts/${context.id}`).send({ note: 'They will pay more' });
  const response = await owner.api
    .get(`/contexts/${context.id}/export`)
    .query({ format })
    .expect(200);
  return { owner, context, file: response.body };
}

describe('GET /contexts/:id/export', () => {
  it("formats a recap in the capture's time zone, without the note", async () => {
    const { file } = await exportSalesCall('recap');

    expect(file.content.split('\n\n')).toEqual([
      '../Acme: *renewal*\nWednesday, 13 January 2027, 07:00',
      'Objections\n• The fee is too high',
      'Commitments\n• Send the revised quote (Maya Okafor, due 15 Jan)',
    ]);
  });

  it('escapes Markdown syntax in names and text', async () => {
    const { file } = await exportSalesCall('markdown');

    expect(file.content).toContain(
      String.raw`**Zoë \<R\&D\>** (0:00:00): Note: a --\> b \& \<b\>\[c\](d)`
    );
  });

  it('derives a safe file name from the title', async () => {
    expect((await exportSalesCall('webvtt')).file.fileName).toBe('Acme-renewal.vtt');
  });

  it('writes WebVTT that imports to the same segments', async () => {
    const { owner, context, file } = await exportSalesCall('webvtt');
    const omitIds = ({ index, speaker, startMs, endMs, text }: SegmentView) => [
      index,
      speaker,
      startMs,
      endMs,
      text,
    ];

    const importedContext = await importReadyContext(owner, file.fileName, file.content);

    expect(importedContext.segments.map(omitIds)).toEqual(context.segments.map(omitIds));
  });
});
