import type { Chat, Message } from '../api/api.generated';
import { DELETED_MESSAGE_TEXT, getAgentName, getShortName } from './chatNames';

/** The chat's last message as one line, with its sender unless the title already names them. */
export function getChatPreview(chat: Chat, userId: string): string {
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
