import { useCallback, useMemo, useState, type ReactElement, type Ref } from 'react';

import type { Chat } from '../../api/api.generated';
import { EmptyState, InvertedList, QueryView, type InvertedListHandle } from '../../design';
import { useTodayMs } from '../../state/useTodayMs';
import { useGetMessageHistoryQuery } from '../history/historyApi';
import { getNewestSequence } from '../history/messageHistory';
import { useOlderMessages } from '../history/useOlderMessages';
import { buildMessageRows, type MessageRowData } from '../messageRows';
import { useOutboxEntries } from '../outbox/useOutboxEntries';
import { useMarkChatRead } from '../useMarkChatRead';
import { ChatSkeleton } from './ChatSkeleton';
import { MessageRow } from './MessageRow';

interface MessageListProps {
  chat: Chat;
  listRef: Ref<InvertedListHandle>;
}

export function MessageList({ chat, listRef }: MessageListProps): ReactElement {
  const { id: chatId, participants } = chat;
  const todayMs = useTodayMs();
  const query = useGetMessageHistoryQuery({ id: chatId });
  const history = query.currentData;
  const entries = useOutboxEntries(chatId);
  const { isLoadingOlder, loadOlder } = useOlderMessages(chatId);
  const [isAtNewest, setIsAtNewest] = useState(true);
  // Fixed when the chat opens, so the divider stays after the messages are marked as read.
  const [firstUnreadSequence] = useState(chat.unreadCount > 0 ? chat.lastReadSequence + 1 : null);
  useMarkChatRead(chat, getNewestSequence(history), isAtNewest);

  const rows = useMemo(() => buildMessageRows(history?.items ?? [], entries), [entries, history]);
  const renderRow = useCallback(
    ({ item }: { item: MessageRowData }) => (
      <MessageRow
        {...item}
        participants={participants}
        todayMs={todayMs}
        firstUnreadSequence={firstUnreadSequence}
      />
    ),
    [firstUnreadSequence, participants, todayMs]
  );
  // Queued messages show even when the history could not be loaded.
  const hasContent = history !== undefined || entries.length > 0;

  return (
    <QueryView
      query={{ ...query, currentData: hasContent ? rows : undefined }}
      skeleton={<ChatSkeleton />}
      isEmpty={() => rows.length === 0}
      emptyState={
        <EmptyState
          illustration="chat"
          title="No messages yet"
          message="Say hello, or type @ to ask an agent about what was said."
        />
      }
    >
      {() => (
        <InvertedList
          ref={listRef}
          label="Messages"
          items={rows}
          getKey={getRowKey}
          renderItem={renderRow}
          initialItemCount={20}
          hasOlder={Boolean(history?.nextCursor)}
          isLoadingOlder={isLoadingOlder}
          onLoadOlder={loadOlder}
          onAtNewestChange={setIsAtNewest}
        />
      )}
    </QueryView>
  );
}

function getRowKey(row: MessageRowData): string {
  return row.rowKey;
}
