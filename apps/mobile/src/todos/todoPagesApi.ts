import type { FetchArgs } from '@reduxjs/toolkit/query';

import {
  api,
  type ListTeamTodoMembersApiArg,
  type ListTeamTodoMembersApiResponse,
  type ListTeamTodosApiArg,
  type ListTeamTodosApiResponse,
  type ListTodosApiArg,
  type ListTodosApiResponse,
} from '../api/api.generated';
import { cursorPagingOptions, getPageParams, type PageCursor } from '../api/paging';

const PAGED_OPTIONS = {
  infiniteQueryOptions: cursorPagingOptions,
  providesTags: ['Todos'],
} as const;

export const {
  useListTodoPagesInfiniteQuery,
  useListTeamTodoMemberPagesInfiniteQuery,
  useListTeamTodoPagesInfiniteQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    listTodoPages: build.infiniteQuery<ListTodosApiResponse, ListTodosApiArg, PageCursor>({
      ...PAGED_OPTIONS,
      query: createPageQuery('/todos'),
    }),
    listTeamTodoMemberPages: build.infiniteQuery<
      ListTeamTodoMembersApiResponse,
      ListTeamTodoMembersApiArg,
      PageCursor
    >({ ...PAGED_OPTIONS, query: createPageQuery('/team-todos/members') }),
    listTeamTodoPages: build.infiniteQuery<
      ListTeamTodosApiResponse,
      ListTeamTodosApiArg,
      PageCursor
    >({ ...PAGED_OPTIONS, query: createPageQuery('/team-todos') }),
  }),
});

function createPageQuery(
  url: string
): (arg: { queryArg: object; pageParam: PageCursor }) => FetchArgs {
  return ({ queryArg, pageParam }) => ({
    url,
    params: { ...queryArg, ...getPageParams(pageParam) },
  });
}
