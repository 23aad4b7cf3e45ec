import { api, type Member } from '../api/api.generated';
import type { Page } from '../api/paging';

const MAX_PAGE_SIZE = 100;

/** Loads every page of members, because pickers and mentions search them on the phone, offline too. */
export const memberDirectoryApi = api.injectEndpoints({
  endpoints: build => ({
    listAllMembers: build.query<Page<Member>, { id: string }>({
      async queryFn({ id }, _queryApi, _extraOptions, baseQuery) {
        const items: Member[] = [];
        let before: string | undefined;
        do {
          const params = { before, limit: MAX_PAGE_SIZE };
          const result = await baseQuery({ url: `/workspaces/${id}/members`, params });
          if (result.error) return { error: result.error };
          const page = result.data as Page<Member>;
          items.push(...page.items);
          before = page.nextCursor ?? undefined;
        } while (before !== undefined);
        return { data: { items, nextCursor: null } };
      },
      providesTags: ['Members'],
    }),
  }),
});

export const { useListAllMembersQuery } = memberDirectoryApi;
