import {
  api,
  type ListAskTurnsApiArg,
  type ListAskTurnsApiResponse,
  type SearchSegmentsApiArg,
  type SearchSegmentsApiResponse,
} from '../api/api.generated';
import { cursorPagingOptions, getPageParams, type PageCursor } from '../api/paging';

export const { useListAskTurnPagesInfiniteQuery, useSearchSegmentPagesInfiniteQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      listAskTurnPages: build.infiniteQuery<
        ListAskTurnsApiResponse,
        ListAskTurnsApiArg,
        PageCursor
      >({
        query: ({ queryArg, pageParam }) => ({
          url: '/ask-turns',
          params: { ...queryArg, ...getPageParams(pageParam) },
        }),
        infiniteQueryOptions: cursorPagingOptions,
        providesTags: ['Ask'],
      }),
      searchSegmentPages: build.infiniteQuery<
        SearchSegmentsApiResponse,
        SearchSegmentsApiArg,
        PageCursor
      >({
        query: ({ queryArg, pageParam }) => ({
          url: '/search',
          params: { ...queryArg, ...getPageParams(pageParam) },
        }),
        infiniteQueryOptions: cursorPagingOptions,
        providesTags: ['Search'],
      }),
    }),
  });
