import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Chat } from '../../api/api.generated';
import { useCurrentUser } from '../../auth/signedInScope';
import { spacing, Text, type InvertedListHandle } from '../../design';
import { getOtherParticipants } from '../chatNames';
import { ChatComposer } from './ChatComposer';
import { ChatHeader } from './ChatHeader';
import { MessageList } from './MessageList';

interface ChatViewProps {
  chat: Chat;
}

export function ChatView({ chat }: ChatViewProps): ReactElement {
  const { id: userId } = useCurrentUser();
  const listRef = useRef<InvertedListHandle>(null);
  const canSend =
    chat.isGroup || getOtherParticipants(chat, userId).some(({ isActive }) => isActive);

  return (
    <>
      <ChatHeader chat={chat} />
      <MessageList chat={chat} listRef={listRef} />
      {canSend ? (
        <ChatComposer chat={chat} onSent={() => listRef.current?.scrollToNewest()} />
      ) : (
        <Text variant="detail" color="textSecondary" align="center" style={styles.notice}>
          This person is no longer in this workspace.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.gutter },
});
