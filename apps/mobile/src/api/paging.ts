import { useEffect, useMemo, useRef } from 'react';

const PAGE_SIZE = 30;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Null requests the newest page. */
export type PageCursor = string | null;

/** The `infiniteQueryOptions` of every paged list. Invalidation refetches all loaded pages. */
export const cursorPagingOptions = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): PageCursor => lastPage.nextCursor,
};

export function getPageParams(cursor: PageCursor): { before?: string; limit: number } {
  return { before: cursor ?? undefined, limit: PAGE_SIZE };
}

interface InfiniteQueryResult<Item> {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

export interface PagedList<Item> {
  /** The items of all loaded pages, newest first. */
  currentData: Item[] | undefined;
  error: unknown;
  isFetching: boolean;
  isLoadingMore: boolean;
  hasMore: boolean;
  /** Requests the next page. During a refetch, the request follows when that ends. */
  loadMore: () => void;
  refetch: () => unknown;
}

/** Flattens the result of an infinite query hook for `QueryView` and a list. */
export function usePagedList<Item>(query: InfiniteQueryResult<Item>): PagedList<Item> {
  const { error, isFetching, isFetchingNextPage, hasNextPage, fetchNextPage, refetch } = query;
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items), [pages]);
  const isNextPageDeferred = useRef(false);

  // A list reports its end only once, and RTK Query ignores a request while another is pending.
  useEffect(() => {
    if (isFetching || !isNextPageDeferred.current) return;
    isNextPageDeferred.current = false;
    if (hasNextPage) fetchNextPage();
  }, [fetchNextPage, hasNextPage, isFetching]);

  function loadMore(): void {
    if (!hasNextPage || isFetchingNextPage) return;
    if (isFetching) isNextPageDeferred.current = true;
    else fetchNextPage();
  }

  return {
    currentData: items,
    error,
    isFetching,
    isLoadingMore: isFetchingNextPage,
    hasMore: hasNextPage,
    loadMore,
    refetch,
  };
}
