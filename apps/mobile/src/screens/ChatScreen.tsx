import type { ReactElement } from 'react';

import { isGoneError } from '../api/errors';
import { ChatSkeleton } from '../chat/components/ChatSkeleton';
import { ChatView } from '../chat/components/ChatView';
import { useChatQuery } from '../chat/useChatQuery';
import { QueryView, Screen, StackHeader } from '../design';
import type { RootScreenProps } from '../navigation/routes';

export function ChatScreen({ route }: RootScreenProps<'Chat'>): ReactElement {
  const query = useChatQuery(route.params.chatId);
  const hasChat = query.currentData !== undefined && !isGoneError(query.error);

  return (
    <Screen>
      {!hasChat && <StackHeader hasDivider />}
      <QueryView query={query} skeleton={<ChatSkeleton />}>
        {chat => <ChatView key={chat.id} chat={chat} />}
      </QueryView>
    </Screen>
  );
}
