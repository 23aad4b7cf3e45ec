import type { KeyValueStore } from '../../native/keyValueStore';
import { createSerialQueue } from '../../state/serialQueue';
import { selectRetainedEntries, serializeWithinLimit, type CacheEntry } from './cacheLimits';

const KEY_PREFIX = 'cache/';

export type CachedQuery = Omit<CacheEntry, 'valueLength'>;

/** Query results on disk: one value per query, and one index per user, most recently used first. */
export interface CacheStorage {
  listEntries(userId: string): Promise<CacheEntry[]>;
  /** Resolves to undefined when nothing is stored. */
  readData(userId: string, cacheKey: string): Promise<unknown>;
  /** Stores `data` as the most recently used entry. */
  writeData(userId: string, query: CachedQuery, data: unknown): Promise<void>;
  /** Updates a stored entry, which keeps its position in the index. */
  replaceData(userId: string, query: CachedQuery, data: unknown): Promise<void>;
  deleteData(userId: string, cacheKey: string): Promise<void>;
  /** Deletes the data of every user. */
  deleteAllData(): Promise<void>;
}

type InsertEntry = (entries: CacheEntry[], entry: CacheEntry) => CacheEntry[];

export function createCacheStorage(keyValueStore: KeyValueStore): CacheStorage {
  // Writes run in order, so none that began before `deleteAllData` completes after it.
  const enqueue = createSerialQueue();

  async function readJson(key: string): Promise<unknown> {
    const value = await keyValueStore.getItem(key);
    return value === null ? undefined : JSON.parse(value);
  }

  async function listEntries(userId: string): Promise<CacheEntry[]> {
    return ((await readJson(getIndexKey(userId))) ?? []) as CacheEntry[];
  }

  /** Deletes the values that `entries` no longer lists, and then stores the index. */
  async function writeIndex(
    userId: string,
    previousEntries: CacheEntry[],
    entries: CacheEntry[]
  ): Promise<void> {
    for (const { cacheKey } of previousEntries) {
      if (!hasEntry(entries, cacheKey)) {
        await keyValueStore.removeItem(getValueKey(userId, cacheKey));
      }
    }
    await keyValueStore.setItem(getIndexKey(userId), JSON.stringify(entries));
  }

  async function deleteData(userId: string, cacheKey: string): Promise<void> {
    const entries = await listEntries(userId);
    await writeIndex(userId, entries, omitEntry(entries, cacheKey));
  }

  /** Writes the index first, so an interrupted write leaves no value that eviction cannot find. */
  async function storeData(
    userId: string,
    query: CachedQuery,
    data: unknown,
    insertEntry: InsertEntry
  ): Promise<void> {
    const value = serializeWithinLimit(data);
    if (value === null) return deleteData(userId, query.cacheKey);

    const previousEntries = await listEntries(userId);
    const entry = { ...query, valueLength: value.length };
    const entries = selectRetainedEntries(insertEntry(previousEntries, entry));
    await writeIndex(userId, previousEntries, entries);
    if (hasEntry(entries, query.cacheKey)) {
      await keyValueStore.setItem(getValueKey(userId, query.cacheKey), value);
    }
  }

  async function deleteAllData(): Promise<void> {
    const keys = (await keyValueStore.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
    await Promise.all(keys.map(key => keyValueStore.removeItem(key)));
  }

  return {
    listEntries,
    readData: (userId, cacheKey) => readJson(getValueKey(userId, cacheKey)),
    writeData: (userId, query, data) => enqueue(() => storeData(userId, query, data, prependEntry)),
    replaceData: (userId, query, data) =>
      enqueue(() => storeData(userId, query, data, replaceEntry)),
    deleteData: (userId, cacheKey) => enqueue(() => deleteData(userId, cacheKey)),
    deleteAllData: () => enqueue(deleteAllData),
  };
}

function hasEntry(entries: CacheEntry[], cacheKey: string): boolean {
  return entries.some(entry => entry.cacheKey === cacheKey);
}

function omitEntry(entries: CacheEntry[], cacheKey: string): CacheEntry[] {
  return entries.filter(entry => entry.cacheKey !== cacheKey);
}

function prependEntry(entries: CacheEntry[], entry: CacheEntry): CacheEntry[] {
  return [entry, ...omitEntry(entries, entry.cacheKey)];
}

function replaceEntry(entries: CacheEntry[], entry: CacheEntry): CacheEntry[] {
  return entries.map(other => (other.cacheKey === entry.cacheKey ? entry : other));
}

function getIndexKey(userId: string): string {
  return `${KEY_PREFIX}${userId}/index`;
}

function getValueKey(userId: string, cacheKey: string): string {
  return `${KEY_PREFIX}${userId}/data/${cacheKey}`;
}
