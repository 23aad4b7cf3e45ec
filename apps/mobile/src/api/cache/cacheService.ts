import { QueryStatus } from '@reduxjs/toolkit/query';

import { selectUserId } from '../../auth/authSlice';
import { createService, type Service, type ServiceContext } from '../../state/service';
import type { RootState } from '../../state/store';
import { watchState } from '../../state/watchState';
import { api } from '../api.generated';
import { isGoneError } from '../errors';
import { getResourceId } from './cacheLimits';
import { startCacheRevalidation } from './cacheRevalidation';
import { createCacheStorage, type CachedQuery } from './cacheStorage';
import { replaceQueryData } from './untypedEndpoints';

/** Their results are of no use offline. The chat list holds the same data as `getChat`. */
const TRANSIENT_ENDPOINT_NAMES = new Set(['getChat', 'listAskSuggestions', 'searchSegmentPages']);

type QueryState = NonNullable<RootState['api']['queries'][string]>;

/**
 * Persists query results for the signed-in user. A query that starts without data gets the stored
 * result at once, and keeps it when its request fails.
 */
export function startCacheService(context: ServiceContext): Service {
  const { store, dependencies } = context;
  const storage = createCacheStorage(dependencies.keyValueStore);
  const revalidation = startCacheRevalidation(context, storage);

  async function restoreData(userId: string, query: CachedQuery): Promise<void> {
    const data = await storage.readData(userId, query.cacheKey);
    const state = store.getState();
    const queryState = state.api.queries[query.cacheKey];
    const isAwaitingData =
      queryState !== undefined && queryState.data === undefined && !isGoneError(queryState.error);
    if (data !== undefined && isAwaitingData && selectUserId(state) === userId) {
      replaceQueryData(store, query, data);
    }
  }

  /** Deletes the query's result and every other result for the same id, such as a transcript. */
  async function evictResource(userId: string, query: CachedQuery): Promise<void> {
    await storage.deleteData(userId, query.cacheKey);
    const resourceId = getResourceId(query);
    if (resourceId === undefined) return;
    for (const entry of await storage.listEntries(userId)) {
      if (getResourceId(entry) === resourceId) await storage.deleteData(userId, entry.cacheKey);
    }
  }

  async function syncQuery(
    cacheKey: string,
    current: QueryState,
    previous: QueryState | undefined
  ): Promise<void> {
    const { endpointName, originalArgs: args, data } = current;
    const userId = selectUserId(store.getState());
    if (userId === null || !endpointName || TRANSIENT_ENDPOINT_NAMES.has(endpointName)) return;

    const query = { cacheKey, endpointName, args };
    if (current.status === QueryStatus.rejected && isGoneError(current.error)) {
      if (data !== undefined) replaceQueryData(store, query, undefined);
      await evictResource(userId, query);
    } else if (data === undefined) {
      await restoreData(userId, query);
    } else if (data !== previous?.data) {
      if (revalidation.isRefetching(cacheKey)) await storage.replaceData(userId, query, data);
      else await storage.writeData(userId, query, data);
    }
  }

  return createService([
    watchState(
      store,
      state => state.api.queries,
      (queries, previousQueries) => {
        for (const [cacheKey, queryState] of Object.entries(queries)) {
          if (queryState && queryState !== previousQueries[cacheKey]) {
            syncQuery(cacheKey, queryState, previousQueries[cacheKey]).catch(
              dependencies.reportError
            );
          }
        }
      }
    ),
    watchState(store, selectUserId, (_userId, previousUserId) => {
      if (previousUserId === null) return;
      store.dispatch(api.util.resetApiState());
      storage.deleteAllData().catch(dependencies.reportError);
    }),
    revalidation.dispose,
  ]);
}
