import type { Chat, Message } from '../api/api.generated';
import type { ColorName, IconName } from '../design';
import { DELETED_MESSAGE_TEXT, getAgentName, getShortName } from './chatNames';
import type { OutboxEntry } from './outbox/outboxSlice';

interface ChatPreview {
  text: string;
  color: ColorName;
  icon?: IconName;
}

/** A chat's preview in the list: a rejected message, else a queued one, else the last one. */
export function getChatPreview(chat: Chat, userId: string, entries: OutboxEntry[]): ChatPreview {
  const rejectedBody = entries.find(entry => entry.rejectionCode !== null)?.message.body;
  const queuedBody = entries.at(-1)?.message.body;
  if (rejectedBody)
    return { text: `Not sent: ${rejectedBody}`, color: 'error', icon: 'alert-circle' };
  if (queuedBody) return { text: queuedBody, color: 'textSecondary', icon: 'clock-outline' };
  const color = chat.unreadCount > 0 ? 'text' : 'textSecondary';
  return { text: describeLastMessage(chat, userId), color };
}

/** Names the sender unless the chat's title already does. */
function describeLastMessage(chat: Chat, userId: string): string {
  const message = chat.lastMessage;
  if (!message) return 'No messages yet';
  if (!message.author) return DELETED_MESSAGE_TEXT;

  const isOwn = message.authorId === userId;
  const text = getPreviewText(message).replace(/\s+/g, ' ');
  if (message.isAgent) {
    return `${isOwn ? 'Your agent' : getAgentName(message.author, chat.participants)}: ${text}`;
  }
  if (isOwn) return `You: ${text}`;
  return chat.isGroup ? `${getShortName(message.author, chat.participants)}: ${text}` : text;
}

/** An agent's text often only introduces its quote. */
function getPreviewText({ body, citations: [citation] }: Message): string {
  return citation ? `“${citation.quote}”` : body;
}
