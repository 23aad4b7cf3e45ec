import type { ContextListItem } from '../../src/api/api.generated';
import { groupByDay, mergePendingUploads } from '../../src/contexts/list/daySections';
import { createContextListItem, NOW } from '../support/fixtures';

function groupContexts(...overrides: Partial<ContextListItem>[]) {
  const contexts = overrides.map((fields, index) =>
    createContextListItem({ id: `context-${index}`, ...fields })
  );
  return groupByDay(mergePendingUploads(contexts, []), Date.parse(NOW));
}

function createUpload(contextId: string, startedAt = NOW) {
  return {
    contextId,
    workspaceId: 'workspace-1',
    spaceId: null,
    startedAt,
    timeZone: 'UTC',
    durationSec: 70,
    status: 'waiting',
    statusText: 'Waiting for connection',
    progress: null,
  } as const;
}

it.each([
  ['07:00 in Tokyo', '2027-01-11T22:00:00Z', 'Asia/Tokyo'],
  ['23:30 in Los Angeles', '2027-01-13T07:30:00Z', 'America/Los_Angeles'],
])('groups a capture at %s under the local day on which it began', (_name, startedAt, timeZone) => {
  const sections = groupContexts({ startedAt, timeZone });

  expect(sections).toMatchObject([{ key: '2027-01-12', title: 'Yesterday' }]);
});

it('lists each day once when time zones interleave the days', () => {
  const sections = groupContexts(
    { startedAt: '2027-01-13T07:30:00Z', timeZone: 'America/Los_Angeles' },
    { startedAt: '2027-01-12T22:00:00Z', timeZone: 'Asia/Tokyo' },
    { startedAt: '2027-01-12T09:00:00Z', timeZone: 'UTC' }
  );

  expect(sections.map(section => section.title)).toEqual(['Today', 'Yesterday']);
});

it('replaces a server row with the pending upload of the same context', () => {
  const context = createContextListItem({ status: 'uploading' });

  const rows = mergePendingUploads([context], [createUpload(context.id)]);

  expect(rows).toMatchObject([{ kind: 'upload', id: context.id }]);
});

it('orders pending uploads among contexts by start time', () => {
  const context = createContextListItem({ id: 'middle', startedAt: '2027-01-13T10:00:00Z' });
  const uploads = [
    createUpload('oldest', '2027-01-13T18:00:00+09:00'),
    createUpload('newest', '2027-01-13T11:00:00Z'),
  ];

  const rows = mergePendingUploads([context], uploads);

  expect(rows.map(row => row.id)).toEqual(['newest', 'middle', 'oldest']);
});
