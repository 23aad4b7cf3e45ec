import type { FetchArgs } from '@reduxjs/toolkit/query';

import { api, type Approval, type InboxItem, type TopicShare } from '../api/api.generated';
import { cursorPagingOptions, getPageParams, type Page, type PageCursor } from '../api/paging';

/** The argument of each hook is a workspace id. */
export const {
  useListApprovalPagesInfiniteQuery,
  useListInboxPagesInfiniteQuery,
  useListTopicSharePagesInfiniteQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    listApprovalPages: build.infiniteQuery<Page<Approval>, string, PageCursor>({
      query: args => buildPageRequest('/share-requests', args),
      infiniteQueryOptions: cursorPagingOptions,
      providesTags: ['Sharing'],
    }),
    listInboxPages: build.infiniteQuery<Page<InboxItem>, string, PageCursor>({
      query: args => buildPageRequest('/inbox', args),
      infiniteQueryOptions: cursorPagingOptions,
      providesTags: ['Sharing'],
    }),
    listTopicSharePages: build.infiniteQuery<Page<TopicShare>, string, PageCursor>({
      query: args => buildPageRequest('/topic-shares', args),
      infiniteQueryOptions: cursorPagingOptions,
      providesTags: ['Sharing'],
    }),
  }),
});

function buildPageRequest(
  url: string,
  { queryArg: workspaceId, pageParam }: { queryArg: string; pageParam: PageCursor }
): FetchArgs {
  return { url, params: { workspaceId, ...getPageParams(pageParam) } };
}
