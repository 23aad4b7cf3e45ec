/** Lengths count UTF-16 code units, each at most 3 bytes in UTF-8: a value stays under 1.5 MB. */
const MAX_VALUE_LENGTH = 500_000;
export const MAX_TOTAL_LENGTH = 2_000_000;
export const MAX_ENTRY_COUNT = 80;
const MAX_PAGE_COUNT = 4;

/** Describes one stored query result. */
export interface CacheEntry {
  /** RTK Query's key: the endpoint's name and arguments, the workspace id among them. */
  cacheKey: string;
  endpointName: string;
  args: unknown;
  valueLength: number;
}

interface PagedData {
  pages: unknown[];
  pageParams: unknown[];
}

/** Returns the JSON of `data`, or null when it is too large. A paged list keeps its newest pages. */
export function serializeWithinLimit(data: unknown): string | null {
  if (!isPagedData(data)) return stringifyWithinLimit(data);
  for (let pageCount = Math.min(data.pages.length, MAX_PAGE_COUNT); pageCount > 0; pageCount -= 1) {
    const value = stringifyWithinLimit({
      pages: data.pages.slice(0, pageCount),
      pageParams: data.pageParams.slice(0, pageCount),
    });
    if (value !== null) return value;
  }
  return null;
}

/**
 * Returns the `entries`, given most recently used first, that fit the limits. The lists of a
 * workspace or an account take precedence over single resources, so transcripts never evict Home.
 */
export function selectRetainedEntries(entries: CacheEntry[]): CacheEntry[] {
  const byPriority = [
    ...entries.filter(entry => !isSingleResource(entry)),
    ...entries.filter(isSingleResource),
  ];
  const retainedEntries: CacheEntry[] = [];
  let totalLength = 0;
  for (const entry of byPriority.slice(0, MAX_ENTRY_COUNT)) {
    if (totalLength + entry.valueLength > MAX_TOTAL_LENGTH) continue;
    totalLength += entry.valueLength;
    retainedEntries.push(entry);
  }
  return retainedEntries;
}

/** Undefined for the lists of a workspace or an account. */
export function getResourceId({ args }: Pick<CacheEntry, 'args'>): unknown {
  return typeof args === 'object' && args !== null && 'id' in args ? args.id : undefined;
}

function isSingleResource(entry: CacheEntry): boolean {
  return getResourceId(entry) !== undefined;
}

function isPagedData(data: unknown): data is PagedData {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function stringifyWithinLimit(data: unknown): string | null {
  const value = JSON.stringify(data);
  return value.length <= MAX_VALUE_LENGTH ? value : null;
}
