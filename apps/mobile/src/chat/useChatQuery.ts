import { useGetChatQuery, type Chat } from '../api/api.generated';
import { useCurrentWorkspace } from '../auth/signedInScope';
import type { QueryResult } from '../design';
import { useListChatPagesInfiniteQuery } from './chatPagesApi';

/** Falls back to the chat's row in the list, so a chat opens at once and also offline. */
export function useChatQuery(chatId: string): QueryResult<Chat> {
  const query = useGetChatQuery({ id: chatId });
  const { currentData: list } = useListChatPagesInfiniteQuery(
    { workspaceId: useCurrentWorkspace().id },
    { refetchOnMountOrArgChange: false }
  );
  const listedChat = list?.pages.flatMap(page => page.items).find(chat => chat.id === chatId);
  return { ...query, currentData: query.currentData ?? listedChat };
}
