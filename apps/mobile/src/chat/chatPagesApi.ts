import { api, type ListChatsApiResponse } from '../api/api.generated';
import { cursorPagingOptions, getPageParams, type PageCursor } from '../api/paging';

export const { useListChatPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    listChatPages: build.infiniteQuery<ListChatsApiResponse, { workspaceId: string }, PageCursor>({
      query: ({ queryArg, pageParam }) => ({
        url: '/chats',
        params: { ...queryArg, ...getPageParams(pageParam) },
      }),
      infiniteQueryOptions: cursorPagingOptions,
      providesTags: ['Chats'],
    }),
  }),
});
