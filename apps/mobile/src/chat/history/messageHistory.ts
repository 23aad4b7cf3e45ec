import type { Message } from '../../api/api.generated';
import type { Page } from '../../api/paging';

/** The loaded messages of a chat, newest first, and the cursor of the older ones. */
export type MessageHistory = Page<Message>;

export function insertMessage(history: MessageHistory, message: Message): MessageHistory {
  const isLoaded = history.items.some(item => item.sequence === message.sequence);
  const isInOlderPage =
    history.nextCursor !== null && message.sequence < getOldestSequence(history);
  if (isLoaded || isInOlderPage) return history;
  const items = [message, ...history.items].sort((left, right) => right.sequence - left.sequence);
  return { ...history, items };
}

/** Ignores a page whose `cursor` is stale because the history was replaced during the request. */
export function appendOlderPage(
  history: MessageHistory,
  cursor: string,
  page: MessageHistory
): MessageHistory {
  if (history.nextCursor !== cursor) return history;
  return { items: [...history.items, ...page.items], nextCursor: page.nextCursor };
}

/** Adds the messages that the socket delivered after the server had read `fetched`. */
export function keepNewerMessages(
  fetched: MessageHistory,
  cached: MessageHistory | undefined
): MessageHistory {
  const newerItems = cached?.items.filter(item => item.sequence > getNewestSequence(fetched));
  return { ...fetched, items: [...(newerItems ?? []), ...fetched.items] };
}

/** The server numbers a chat's messages consecutively, so a missing number is a missed message. */
export function hasSequenceGap(history: MessageHistory): boolean {
  return getNewestSequence(history) - getOldestSequence(history) >= history.items.length;
}

export function getNewestSequence(history: MessageHistory | undefined): number {
  return history?.items[0]?.sequence ?? 0;
}

export function getOldestSequence(history: MessageHistory | undefined): number {
  return history?.items.at(-1)?.sequence ?? Infinity;
}
