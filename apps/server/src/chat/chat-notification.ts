import type { Participant } from '../authorization/chat-access.js';
import type { ServerEvents } from '../realtime/event.schemas.js';

const MAX_PREVIEW_LENGTH = 200;

export function createChatNotification(
  { workspaceId, chatId, chatTitle }: Participant,
  heading: string,
  text: string
): ServerEvents['notification:new'] {
  const preview = [...text].slice(0, MAX_PREVIEW_LENGTH).join('');
  return {
    kind: 'message',
    workspaceId,
    chatId,
    title: chatTitle === null ? heading : `${heading} in ${chatTitle}`,
    body: preview === text ? text : `${preview}…`,
  };
}
