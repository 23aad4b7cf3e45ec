import { useEffect, useRef, useState } from 'react';

import { useDependencies } from '../state/hooks';

const ANNOUNCEMENT_INTERVAL_MS = 2500;
const TYPING_TIMEOUT_MS = 5000;

/** Returns a function to call on each keystroke. It emits `typing` at a limited rate. */
export function useAnnounceTyping(chatId: string): () => void {
  const { socket, clock } = useDependencies();
  const announcedAtMs = useRef(0);

  return () => {
    if (clock.getTimeMs() - announcedAtMs.current < ANNOUNCEMENT_INTERVAL_MS) return;
    announcedAtMs.current = clock.getTimeMs();
    socket.emitEvent('typing', { chatId });
  };
}

/** A user stops typing when their message arrives, or when their `typing` events time out. */
export function useTypingUserIds(chatId: string): string[] {
  const { socket } = useDependencies();
  const [userIds, setUserIds] = useState<string[]>([]);

  useEffect(() => {
    const timersByUserId = new Map<string, ReturnType<typeof setTimeout>>();

    function removeUser(userId: string): void {
      clearTimeout(timersByUserId.get(userId));
      if (timersByUserId.delete(userId)) setUserIds([...timersByUserId.keys()]);
    }

    function addUser(userId: string): void {
      clearTimeout(timersByUserId.get(userId));
      const timer = setTimeout(() => removeUser(userId), TYPING_TIMEOUT_MS);
      setUserIds([...timersByUserId.set(userId, timer).keys()]);
    }

    const subscriptions = [
      socket.onEvent('typing', event => {
        if (event.chatId === chatId) addUser(event.userId);
      }),
      socket.onEvent('message:new', message => {
        if (message.chatId === chatId && message.authorId !== null) removeUser(message.authorId);
      }),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      timersByUserId.forEach(timer => clearTimeout(timer));
    };
  }, [chatId, socket]);

  return userIds;
}
