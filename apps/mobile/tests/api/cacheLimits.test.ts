import { MAX_ENTRY_COUNT, MAX_TOTAL_LENGTH } from '../../src/api/cache/cacheLimits';
import { createCacheStorage } from '../../src/api/cache/cacheStorage';
import { createFakeKeyValueStore } from '../support/fakeStorage';

const USER_ID = 'user-1';
const LARGE_TEXT = 'x'.repeat(300_000);

function createStorage() {
  const keyValueStore = createFakeKeyValueStore();
  const storage = createCacheStorage(keyValueStore);
  const writeData = (cacheKey: string, data: unknown, args: object = { id: cacheKey }) =>
    storage.writeData(USER_ID, { cacheKey, endpointName: 'listSegments', args }, data);
  return { storage, writeData, values: keyValueStore.values };
}

it('evicts the oldest entry above the entry limit', async () => {
  const { storage, writeData } = createStorage();

  for (let index = 0; index <= MAX_ENTRY_COUNT; index += 1) await writeData(`key-${index}`, index);

  expect(await storage.readData(USER_ID, 'key-0')).toBeUndefined();
  expect(await storage.readData(USER_ID, 'key-1')).toBe(1);
});

it('keeps the total length within the limit', async () => {
  const { values, writeData } = createStorage();

  for (let index = 0; index < 20; index += 1) await writeData(`key-${index}`, LARGE_TEXT);

  expect([...values.values()].join('').length).toBeLessThan(MAX_TOTAL_LENGTH);
});

it('evicts transcripts before an older workspace list', async () => {
  const { storage, writeData } = createStorage();
  await writeData('list', LARGE_TEXT, { workspaceId: 'workspace-1' });

  for (let index = 0; index < 20; index += 1) await writeData(`key-${index}`, LARGE_TEXT);

  expect(await storage.readData(USER_ID, 'list')).toHaveLength(LARGE_TEXT.length);
});

it('keeps the newest pages of a list that is too large', async () => {
  const { storage, writeData } = createStorage();

  await writeData('list', { pages: [LARGE_TEXT, LARGE_TEXT], pageParams: [null, 'cursor'] });

  expect(await storage.readData(USER_ID, 'list')).toMatchObject({ pageParams: [null] });
});

it('deletes the stale value of a result that has grown too large', async () => {
  const { storage, writeData } = createStorage();
  await writeData('transcript', 'short');

  await writeData('transcript', LARGE_TEXT.repeat(2));

  expect(await storage.readData(USER_ID, 'transcript')).toBeUndefined();
});

it('returns nothing that another user stored', async () => {
  const { storage, writeData } = createStorage();

  await writeData('transcript', 'private');

  expect(await storage.readData('user-2', 'transcript')).toBeUndefined();
});

it('deletes a write that is still pending', async () => {
  const { storage, values, writeData } = createStorage();

  await Promise.all([writeData('transcript', 'private'), storage.deleteAllData()]);

  expect(values.size).toBe(0);
});

it('keeps the position of an entry whose data is replaced', async () => {
  const { storage, writeData } = createStorage();
  await writeData('older', 'stale');
  await writeData('newer', 'current');
  const [, olderEntry] = await storage.listEntries(USER_ID);

  await storage.replaceData(USER_ID, olderEntry!, 'current');

  const entries = await storage.listEntries(USER_ID);
  expect(entries.map(entry => entry.cacheKey)).toEqual(['newer', 'older']);
});
