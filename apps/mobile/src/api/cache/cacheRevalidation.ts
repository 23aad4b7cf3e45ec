import { selectUserId } from '../../auth/authSlice';
import { createSerialQueue } from '../../state/serialQueue';
import { createService, type Service, type ServiceContext } from '../../state/service';
import type { CacheStorage } from './cacheStorage';
import { hasEndpoint, refetchQuery } from './untypedEndpoints';

/**
 * On each connection, refetches the stored queries one at a time. The cache service then replaces
 * or evicts whatever the user can no longer read, including results that no screen is showing.
 */
export function startCacheRevalidation(
  { store, dependencies: { socket, reportError } }: ServiceContext,
  storage: CacheStorage
): Service {
  const enqueue = createSerialQueue();

  async function revalidateEntries(userId: string, connectedAtMs: number): Promise<void> {
    // Oldest first, so that rewriting the entries preserves their order.
    for (const entry of (await storage.listEntries(userId)).reverse()) {
      const state = store.getState();
      if (selectUserId(state) !== userId || !socket.isConnected()) return;

      const startedAtMs = state.api.queries[entry.cacheKey]?.startedTimeStamp ?? 0;
      if (!hasEndpoint(entry)) await storage.deleteData(userId, entry.cacheKey);
      else if (startedAtMs < connectedAtMs) await refetchQuery(store, entry);
    }
  }

  return createService([
    socket.onConnectionChange(isConnected => {
      const userId = selectUserId(store.getState());
      if (!isConnected || userId === null) return;
      // RTK Query stamps requests with `Date.now()`, not with the injected clock.
      const connectedAtMs = Date.now();
      enqueue(() => revalidateEntries(userId, connectedAtMs)).catch(reportError);
    }),
  ]);
}
