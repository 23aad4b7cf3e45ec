import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../../state/hooks';
import { selectOutboxEntries, type OutboxEntry } from './outboxSlice';

/** The chat's unsent messages, oldest first. */
export function useOutboxEntries(chatId: string): OutboxEntry[] {
  return useAppSelector(
    state => selectOutboxEntries(state).filter(entry => entry.message.chatId === chatId),
    shallowEqual
  );
}
