import {
  api,
  type ListContextsApiArg,
  type ListContextsApiResponse,
} from '../../api/api.generated';
import { cursorPagingOptions, getPageParams, type PageCursor } from '../../api/paging';

export type ContextFilter = Omit<ListContextsApiArg, 'before' | 'limit'>;

export const contextPagesApi = api.injectEndpoints({
  endpoints: build => ({
    listContextPages: build.infiniteQuery<ListContextsApiResponse, ContextFilter, PageCursor>({
      query: ({ queryArg, pageParam }) => ({
        url: '/contexts',
        params: { ...queryArg, ...getPageParams(pageParam) },
      }),
      infiniteQueryOptions: cursorPagingOptions,
      providesTags: ['Contexts'],
    }),
  }),
});

export const { useListContextPagesInfiniteQuery } = contextPagesApi;
