import { api, type ListContextsApiResponse } from '../../api/api.generated';
import { cursorPagingOptions, getPageParams, type PageCursor } from '../../api/paging';

export interface ContextFilter {
  workspaceId: string;
  spaceId?: string;
}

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
