import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Chat } from '../api/api.generated';
import { useDependencies } from '../state/hooks';

/** Reports `sequence` as read while the chat is in view, and again after a reconnection. */
export function useMarkChatRead(chat: Chat, sequence: number, isAtNewest: boolean): void {
  const { socket, appLifecycle } = useDependencies();
  const isFocused = useIsFocused();
  const chatId = chat.id;
  const isReadingUnread = isFocused && isAtNewest && sequence > chat.lastReadSequence;

  useEffect(() => {
    if (!isReadingUnread) return undefined;
    function reportRead(): void {
      if (appLifecycle.isForeground()) socket.emitEvent('chat:read', { chatId, sequence });
    }
    reportRead();
    const subscriptions = [
      appLifecycle.subscribe(reportRead),
      socket.onConnectionChange(reportRead),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [appLifecycle, chatId, isReadingUnread, sequence, socket]);
}
