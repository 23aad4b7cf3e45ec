import type { KeyValueStore } from '../../native/keyValueStore';
import { createSerialQueue } from '../../state/serialQueue';
import { selectRetainedEntries, serializeWithinLimit, type CacheEntry } from './cacheLimits';

const KEY_PREFIX = 'cache/';

export type CachedQuery = Omit<CacheEntry, 'valueLength'>;

/** Query results on disk: one value per query, and one index per user. */
export interface CacheStorage {
  listEntries(userId: string): Promise<CacheEntry[]>;
  /** Resolves to undefined when nothing is stored. */
  readData(userId: string, cacheKey: string): Promise<unknown>;
  writeData(userId: string, query: CachedQuery, data: unknown): Promise<void>;
  deleteData(userId: string, cacheKey: string): Promise<void>;
  /** Deletes the data of every user. */
  clear(): Promise<void>;
}

export function createCacheStorage(keyValueStore: KeyValueStore): CacheStorage {
  // Writes run in order, so none that began before `clear` lands after it.
  const enqueue = createSerialQueue();

  async function readJson(key: string): Promise<unknown> {
    const value = await keyValueStore.getItem(key);
    return value === null ? undefined : JSON.parse(value);
  }

  async function listEntries(userId: string): Promise<CacheEntry[]> {
    return ((await readJson(getIndexKey(userId))) ?? []) as CacheEntry[];
  }

  /** Replaces the index entry for `cacheKey` with `newEntries`, and deletes unlisted values. */
  async function updateIndex(
    userId: string,
    cacheKey: string,
    newEntries: CacheEntry[]
  ): Promise<void> {
    const previousEntries = await listEntries(userId);
    const otherEntries = previousEntries.filter(entry => entry.cacheKey !== cacheKey);
    const entries = selectRetainedEntries([...newEntries, ...otherEntries]);
    const retainedKeys = new Set(entries.map(entry => entry.cacheKey));
    for (const entry of [...newEntries, ...previousEntries]) {
      if (!retainedKeys.has(entry.cacheKey)) {
        await keyValueStore.removeItem(getValueKey(userId, entry.cacheKey));
      }
    }
    await keyValueStore.setItem(getIndexKey(userId), JSON.stringify(entries));
  }

  async function writeData(userId: string, query: CachedQuery, data: unknown): Promise<void> {
    const value = serializeWithinLimit(data);
    if (value === null) return updateIndex(userId, query.cacheKey, []);
    await keyValueStore.setItem(getValueKey(userId, query.cacheKey), value);
    await updateIndex(userId, query.cacheKey, [{ ...query, valueLength: value.length }]);
  }

  async function clear(): Promise<void> {
    const keys = (await keyValueStore.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
    await Promise.all(keys.map(key => keyValueStore.removeItem(key)));
  }

  return {
    listEntries,
    readData: (userId, cacheKey) => readJson(getValueKey(userId, cacheKey)),
    writeData: (userId, query, data) => enqueue(() => writeData(userId, query, data)),
    deleteData: (userId, cacheKey) => enqueue(() => updateIndex(userId, cacheKey, [])),
    clear: () => enqueue(clear),
  };
}

function getIndexKey(userId: string): string {
  return `${KEY_PREFIX}${userId}/index`;
}

function getValueKey(userId: string, cacheKey: string): string {
  return `${KEY_PREFIX}${userId}/data/${cacheKey}`;
}
