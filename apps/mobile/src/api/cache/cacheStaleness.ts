import type { CacheInvalidation, CacheTag } from '../api.generated';
import { getResourceId, type CacheEntry } from './cacheLimits';

/** The endpoints whose results quote a transcript. */
const QUOTING_ENDPOINTS_BY_TAG: Partial<Record<CacheTag, string[]>> = {
  Ask: ['listAskTurnPages'],
  Messages: ['getChat', 'getMessageHistory', 'listChatPages'],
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

/** A transcript is large, so the request for its context decides whether it is still readable. */
export function isStaleAfterReconnection(entry: CacheEntry, entries: CacheEntry[]): boolean {
  const isItsContext = (other: CacheEntry): boolean =>
    other.endpointName === 'getContext' && getResourceId(other) === getResourceId(entry);
  return entry.endpointName !== 'listSegments' || !entries.some(isItsContext);
}
