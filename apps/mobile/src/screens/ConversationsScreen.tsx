import { useState, type ReactElement } from 'react';

import { usePagedList } from '../api/paging';
import { useCurrentWorkspace } from '../auth/signedInScope';
import { useListChatPagesInfiniteQuery } from '../chat/chatPagesApi';
import { ChatRow } from '../chat/components/ChatRow';
import { NewChatSheet } from '../chat/components/NewChatSheet';
import { NoChatsState } from '../chat/components/NoChatsState';
import { IconButton, ListSkeleton, PanelList, QueryView, Screen, TabHeader } from '../design';
import { useTodayMs } from '../state/useTodayMs';

export function ConversationsScreen(): ReactElement {
  const workspace = useCurrentWorkspace();
  const list = usePagedList(useListChatPagesInfiniteQuery({ workspaceId: workspace.id }));
  const todayMs = useTodayMs();
  const [isCreating, setIsCreating] = useState(false);
  const openNewChat = (): void => setIsCreating(true);

  return (
    <Screen>
      <TabHeader
        title="Conversations"
        actions={
          workspace.memberCount > 1 && (
            <IconButton icon="square-edit-outline" label="New chat" onPress={openNewChat} />
          )
        }
      />
      <QueryView
        query={list}
        skeleton={<ListSkeleton hasLabel={false} />}
        isEmpty={chats => chats.length === 0}
        emptyState={<NoChatsState onNewChat={openNewChat} />}
      >
        {chats => (
          <PanelList
            key={workspace.id}
            sections={[{ key: 'chats', data: chats }]}
            getKey={chat => chat.id}
            renderRow={chat => <ChatRow chat={chat} todayMs={todayMs} />}
            onRefresh={list.refetch}
            onEndReached={list.loadMore}
            isLoadingMore={list.isLoadingMore}
          />
        )}
      </QueryView>
      <NewChatSheet isVisible={isCreating} onClose={() => setIsCreating(false)} />
    </Screen>
  );
}
