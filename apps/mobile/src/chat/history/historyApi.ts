import { api } from '../../api/api.generated';
import { getPageParams } from '../../api/paging';
import type { RootState } from '../../state/store';
import { getOldestSequence, keepNewerMessages, type MessageHistory } from './messageHistory';

const CATCH_UP_PAGE_SIZE = 100;

export const historyApi = api.injectEndpoints({
  endpoints: build => ({
    /**
     * The first request loads the newest page. A refetch pages back until it reaches the oldest
     * loaded message, which fills every gap and refreshes what the reader may no longer see.
     */
    getMessageHistory: build.query<MessageHistory, { id: string }>({
      async queryFn({ id }, { getState }, _extraOptions, sendRequest) {
        const getCached = (): MessageHistory | undefined =>
          selectMessageHistory(getState() as RootState, id);
        const isRefetch = getCached() !== undefined;
        const fetched: MessageHistory = { items: [], nextCursor: null };
        let params = getPageParams(null);
        do {
          const { data, error } = await sendRequest({ url: `/chats/${id}/messages`, params });
          if (error) return { error };
          const { items, nextCursor } = data as MessageHistory;
          fetched.items.push(...items);
          fetched.nextCursor = nextCursor;
          params = { ...getPageParams(nextCursor), limit: CATCH_UP_PAGE_SIZE };
        } while (
          isRefetch &&
          fetched.nextCursor !== null &&
          getOldestSequence(fetched) > getOldestSequence(getCached())
        );
        return { data: keepNewerMessages(fetched, getCached()) };
      },
      providesTags: (_history, _error, { id }) => [{ type: 'Messages', id }],
    }),
  }),
});

export const { useGetMessageHistoryQuery } = historyApi;

export function selectMessageHistory(state: RootState, chatId: string): MessageHistory | undefined {
  return historyApi.endpoints.getMessageHistory.select({ id: chatId })(state).data;
}
