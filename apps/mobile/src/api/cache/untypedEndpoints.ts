import type { AppStore } from '../../state/store';
import { api } from '../api.generated';
import type { CachedQuery } from './cacheStorage';

// RTK Query types these calls per endpoint, and the cache knows an endpoint's name only at run
// time. Each function casts to the types of one query endpoint.
type QueryEndpointName = 'getCurrentUser';

/** Sets the data of a query that is in the store, and leaves its pending request running. */
export function replaceQueryData(store: AppStore, query: CachedQuery, data: unknown): void {
  store.dispatch(
    api.util.patchQueryData(query.endpointName as QueryEndpointName, query.args as undefined, [
      { op: 'replace', path: [], value: data },
    ])
  );
}

/** False for an entry that another version of the app stored. */
export function hasEndpoint(query: CachedQuery): boolean {
  return query.endpointName in api.endpoints;
}

/** Subscribes meanwhile, or a concurrent invalidation would drop the result before it is stored. */
export async function refetchQuery(store: AppStore, query: CachedQuery): Promise<void> {
  const endpoint = api.endpoints[query.endpointName as QueryEndpointName];
  const request = store.dispatch(
    endpoint.initiate(query.args as undefined, { forceRefetch: true })
  );
  await request;
  request.unsubscribe();
}
