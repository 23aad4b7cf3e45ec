import { selectUserId } from '../../auth/authSlice';
import { createSerialQueue } from '../../state/serialQueue';
import { createService, type Service, type ServiceContext } from '../../state/service';
import { api, type CacheInvalidation } from '../api.generated';
import type { CacheEntry } from './cacheLimits';
import {
  isStaleAfterInvalidation,
  isStaleAfterReconnection,
  selectListedContextIds,
} from './cacheStaleness';
import type { CacheStorage } from './cacheStorage';
import { hasEndpoint, refetchQuery } from './untypedEndpoints';

const BATCH_DELAY_MS = 3000;

interface StalenessCheck {
  /** From `Date.now()`, with which RTK Query stamps requests. A later request is not stale. */
  staleAtMs: number;
  isStale: (entry: CacheEntry, entries: CacheEntry[]) => boolean;
}

interface CacheRevalidation extends Service {
  isRefetching: (cacheKey: string) => boolean;
}

/**
 * Refetches stale stored queries on each connection and after quoted text changes: one at a time,
 * and after the requests of the open screens. The cache service then replaces or evicts whatever
 * the user can no longer read, including results that no screen is showing.
 */
export function startCacheRevalidation(
  { store, dependencies: { socket, reportError } }: ServiceContext,
  storage: CacheStorage
): CacheRevalidation {
  const enqueue = createSerialQueue();
  const batchedChecks: StalenessCheck[] = [];
  let batchTimer: ReturnType<typeof setTimeout> | undefined;
  let refetchingKey: string | null = null;

  async function revalidateEntries(userId: string, checks: StalenessCheck[]): Promise<void> {
    // The index has the lists first, so they are current when the contexts are checked.
    const entries = await storage.listEntries(userId);
    for (const entry of entries) {
      await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
      const state = store.getState();
      if (selectUserId(state) !== userId || !socket.isConnected()) return;

      const requestedAtMs = state.api.queries[entry.cacheKey]?.startedTimeStamp ?? 0;
      const laterChecks = checks.filter(check => check.staleAtMs > requestedAtMs);
      if (!hasEndpoint(entry)) await storage.deleteData(userId, entry.cacheKey);
      else if (laterChecks.some(check => check.isStale(entry, entries))) await refetchEntry(entry);
    }
  }

  async function refetchEntry(entry: CacheEntry): Promise<void> {
    refetchingKey = entry.cacheKey;
    await refetchQuery(store, entry);
    refetchingKey = null;
  }

  function enqueueRevalidation(checks: StalenessCheck[]): void {
    const userId = selectUserId(store.getState());
    if (userId !== null) enqueue(() => revalidateEntries(userId, checks)).catch(reportError);
  }

  function handleConnection(): void {
    const staleAtMs = Date.now();
    const isStale: StalenessCheck['isStale'] = (entry, entries) =>
      isStaleAfterReconnection(entry, entries, selectListedContextIds(store.getState(), staleAtMs));
    enqueueRevalidation([{ staleAtMs, isStale }]);
  }

  function batchInvalidation(invalidation: CacheInvalidation): void {
    if (batchedChecks.length === 0) {
      batchTimer = setTimeout(() => enqueueRevalidation(batchedChecks.splice(0)), BATCH_DELAY_MS);
    }
    batchedChecks.push({
      staleAtMs: Date.now(),
      isStale: entry => isStaleAfterInvalidation(entry, invalidation),
    });
  }

  return {
    ...createService([
      socket.onConnectionChange(isConnected => {
        if (isConnected) handleConnection();
      }),
      socket.onEvent('cache:invalidate', batchInvalidation),
      () => clearTimeout(batchTimer),
    ]),
    isRefetching: cacheKey => cacheKey === refetchingKey,
  };
}
