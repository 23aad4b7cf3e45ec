import { selectUserId } from '../../auth/authSlice';
import { createSerialQueue } from '../../state/serialQueue';
import { createService, type Service, type ServiceContext } from '../../state/service';
import type { CacheTag } from '../api.generated';
import type { CacheStorage } from './cacheStorage';
import { hasEndpoint, refetchQuery } from './untypedEndpoints';

/** The server invalidates these when transcript text is changed, deleted or no longer shared. */
const QUOTED_TEXT_TAGS: CacheTag[] = ['Ask', 'Messages', 'Segments'];
const DEBOUNCE_MS = 3000;

/**
 * Refetches the stored queries, one at a time, on each connection and after quoted text changes.
 * The cache service then replaces or evicts whatever the user can no longer read, including
 * results that no screen is showing.
 */
export function startCacheRevalidation(
  { store, dependencies: { socket, reportError } }: ServiceContext,
  storage: CacheStorage
): Service {
  const enqueue = createSerialQueue();
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  async function revalidateEntries(userId: string, staleAtMs: number): Promise<void> {
    // Oldest first, so that rewriting the entries preserves their order.
    for (const entry of (await storage.listEntries(userId)).reverse()) {
      const state = store.getState();
      if (selectUserId(state) !== userId || !socket.isConnected()) return;

      const requestedAtMs = state.api.queries[entry.cacheKey]?.startedTimeStamp ?? 0;
      if (!hasEndpoint(entry)) await storage.deleteData(userId, entry.cacheKey);
      else if (requestedAtMs < staleAtMs) await refetchQuery(store, entry);
    }
  }

  /** `staleAtMs` comes from `Date.now()`, with which RTK Query stamps its requests. */
  function enqueueRevalidation(staleAtMs: number): void {
    const userId = selectUserId(store.getState());
    if (userId !== null) enqueue(() => revalidateEntries(userId, staleAtMs)).catch(reportError);
  }

  return createService([
    socket.onConnectionChange(isConnected => {
      if (isConnected) enqueueRevalidation(Date.now());
    }),
    socket.onEvent('cache:invalidate', ({ tags }) => {
      if (!tags.some(tag => QUOTED_TEXT_TAGS.includes(tag))) return;
      const staleAtMs = Date.now();
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(() => enqueueRevalidation(staleAtMs), DEBOUNCE_MS);
    }),
    () => clearTimeout(debounceTimer),
  ]);
}
