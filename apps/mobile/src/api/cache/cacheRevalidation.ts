import { selectUserId } from '../../auth/authSlice';
import { createSerialQueue } from '../../state/serialQueue';
import { createService, type Service, type ServiceContext } from '../../state/service';
import type { CacheInvalidation } from '../api.generated';
import type { CacheEntry } from './cacheLimits';
import { isStaleAfterInvalidation, isStaleAfterReconnection } from './cacheStaleness';
import type { CacheStorage } from './cacheStorage';
import { hasEndpoint, refetchQuery } from './untypedEndpoints';

const BATCH_DELAY_MS = 3000;

type StalenessCheck = (entry: CacheEntry, entries: CacheEntry[]) => boolean;

/**
 * Refetches stale stored queries, one at a time, on each connection and after quoted text changes.
 * The cache service then replaces or evicts whatever the user can no longer read, including
 * results that no screen is showing.
 */
export function startCacheRevalidation(
  { store, dependencies: { socket, reportError } }: ServiceContext,
  storage: CacheStorage
): Service {
  const enqueue = createSerialQueue();
  const batchedChecks: StalenessCheck[] = [];
  let batchTimer: ReturnType<typeof setTimeout> | undefined;

  /** Excludes the entries requested from now on. RTK Query stamps requests with `Date.now()`. */
  function excludeLaterRequests(isStale: StalenessCheck): StalenessCheck {
    const staleAtMs = Date.now();
    return (entry, entries) => {
      const requestedAtMs = store.getState().api.queries[entry.cacheKey]?.startedTimeStamp ?? 0;
      return requestedAtMs < staleAtMs && isStale(entry, entries);
    };
  }

  async function revalidateEntries(userId: string, checks: StalenessCheck[]): Promise<void> {
    // Oldest first, so that rewriting the entries preserves their order.
    const entries = (await storage.listEntries(userId)).reverse();
    for (const entry of entries) {
      if (selectUserId(store.getState()) !== userId || !socket.isConnected()) return;

      if (!hasEndpoint(entry)) await storage.deleteData(userId, entry.cacheKey);
      else if (checks.some(isStale => isStale(entry, entries))) await refetchQuery(store, entry);
    }
  }

  function enqueueRevalidation(checks: StalenessCheck[]): void {
    const userId = selectUserId(store.getState());
    if (userId !== null) enqueue(() => revalidateEntries(userId, checks)).catch(reportError);
  }

  function batchInvalidation(invalidation: CacheInvalidation): void {
    if (batchedChecks.length === 0) {
      batchTimer = setTimeout(() => enqueueRevalidation(batchedChecks.splice(0)), BATCH_DELAY_MS);
    }
    batchedChecks.push(
      excludeLaterRequests(entry => isStaleAfterInvalidation(entry, invalidation))
    );
  }

  return createService([
    socket.onConnectionChange(isConnected => {
      if (isConnected) enqueueRevalidation([excludeLaterRequests(isStaleAfterReconnection)]);
    }),
    socket.onEvent('cache:invalidate', batchInvalidation),
    () => clearTimeout(batchTimer),
  ]);
}
