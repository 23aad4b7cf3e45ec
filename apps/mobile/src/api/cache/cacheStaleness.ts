import { contextPagesApi } from '../../contexts/list/contextPagesApi';
import type { RootState } from '../../state/store';
import type { CacheInvalidation, CacheTag } from '../api.generated';
import { getResourceId, type CacheEntry } from './cacheLimits';

/** The endpoints whose results quote a transcript. */
const QUOTING_ENDPOINTS_BY_TAG: Partial<Record<CacheTag, string[]>> = {
  Ask: ['listAskTurnPages'],
  Messages: ['getMessageHistory', 'listChatPages'],
};

/** Whether `entry` may hold text that has just been changed, deleted or unshared. */
export function isStaleAfterInvalidation(
  entry: CacheEntry,
  { tags, contextId }: CacheInvalidation
): boolean {
  if (tags.includes('Segments')) {
    const resourceId = getResourceId(entry);
    return contextId === undefined || resourceId === undefined || resourceId === contextId;
  }
  return tags.some(tag => QUOTING_ENDPOINTS_BY_TAG[tag]?.includes(entry.endpointName));
}

/**
 * Whether `entry` needs a request to tell if it is still readable. A context in `listedContextIds`
 * is readable. A transcript is large, so the request for its context decides for both.
 */
export function isStaleAfterReconnection(
  entry: CacheEntry,
  entries: CacheEntry[],
  listedContextIds: string[]
): boolean {
  const resourceId = getResourceId(entry);
  if (listedContextIds.some(contextId => contextId === resourceId)) return false;
  const hasContextEntry = entries.some(
    other => other.endpointName === 'getContext' && getResourceId(other) === resourceId
  );
  return entry.endpointName === 'getContext' || !hasContextEntry;
}

/** The contexts in the lists that the server returned for requests made since `sinceMs`. */
export function selectListedContextIds(state: RootState, sinceMs: number): string[] {
  const { endpoints, util } = contextPagesApi;
  return util
    .selectCachedArgsForQuery(state, 'listContextPages')
    .map(filter => endpoints.listContextPages.select(filter)(state))
    .filter(list => list.isSuccess && list.startedTimeStamp >= sinceMs)
    .flatMap(list => list.data?.pages ?? [])
    .flatMap(page => page.items.map(context => context.id));
}
