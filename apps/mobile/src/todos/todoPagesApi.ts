import {
  api,
  type ListTeamTodosApiArg,
  type ListTeamTodosApiResponse,
  type ListTodosApiArg,
  type ListTodosApiResponse,
} from '../api/api.generated';
import { cursorPagingOptions, getPageParams, type PageCursor } from '../api/paging';

export const { useListTodoPagesInfiniteQuery, useListTeamTodoPagesInfiniteQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      listTodoPages: build.infiniteQuery<ListTodosApiResponse, ListTodosApiArg, PageCursor>({
        query: ({ queryArg, pageParam }) => ({
          url: '/todos',
          params: { ...queryArg, ...getPageParams(pageParam) },
        }),
        infiniteQueryOptions: cursorPagingOptions,
        providesTags: ['Todos'],
      }),
      listTeamTodoPages: build.infiniteQuery<
        ListTeamTodosApiResponse,
        ListTeamTodosApiArg,
        PageCursor
      >({
        query: ({ queryArg, pageParam }) => ({
          url: '/team-todos',
          params: { ...queryArg, ...getPageParams(pageParam) },
        }),
        infiniteQueryOptions: cursorPagingOptions,
        providesTags: ['Todos'],
      }),
    }),
  });
