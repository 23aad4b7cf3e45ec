import { listAgentTriggers, scheduleAgentReplies } from '../agent/agent-triggers.js';
import { getChatAccess, getRecipientIds, type ChatAccess } from '../authorization/chat-access.js';
import { runTransaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { ConflictError } from '../http/errors.js';
import type { EmitEvent } from '../realtime/realtime.js';
import type { SendMessageInput } from './chat-event.schemas.js';
import { createChatNotification } from './chat-notification.js';
import { addParticipants, listMentionedNonParticipantIds } from './mentioned-members.js';
import { appendMessage, findTypedMessage, type NewMessage } from './message-store.js';
import { toMessageView } from './message-view.js';
import type { MessageView } from './message.schemas.js';

/** Stores and delivers a message. Repeating a `clientId` returns the stored message instead. */
export async function sendMessage(
  dependencies: Dependencies,
  userId: string,
  { addsMentionedMembers = false, mentions = [], timeZone = 'UTC', ...input }: SendMessageInput
): Promise<MessageView> {
  const { manager } = dependencies.dataSource;
  const access = await getChatAccess(manager, userId, input.chatId);
  const createdAt = dependencies.getNow();
  const newMessage = { ...input, mentions, timeZone, authorId: userId, answerId: null, createdAt };
  try {
    return await postMessage(dependencies, access, newMessage, addsMentionedMembers);
  } catch (error) {
    const storedRow = await findTypedMessage(manager, newMessage);
    if (!storedRow) {
      throw error;
    }
    return toMessageView(storedRow);
  }
}

async function postMessage(
  dependencies: Dependencies,
  access: ChatAccess,
  newMessage: NewMessage,
  addsMentionedMembers: boolean
): Promise<MessageView> {
  const { manager } = dependencies.dataSource;
  const addedIds = await listMentionedNonParticipantIds(manager, access, newMessage.mentions);
  if (addedIds.length > 0 && !addsMentionedMembers) {
    throw new ConflictError(
      'confirmation_required',
      `mentioning the non-participants ${addedIds.join(', ')} requires addsMentionedMembers`
    );
  }

  // Most messages are a single statement, and skip the round trips of a transaction.
  if (addedIds.length === 0 && listAgentTriggers(newMessage, access.participants).length === 0) {
    const message = toMessageView(await appendMessage(manager, newMessage));
    deliverMessage(dependencies.realtime.emitEvent, access, message);
    return message;
  }

  return runTransaction(dependencies, async transaction => {
    const message = toMessageView(await appendMessage(transaction.manager, newMessage));
    await addParticipants(transaction.manager, message, addedIds);
    const newAccess = await getChatAccess(transaction.manager, access.caller.id, message.chatId);
    const triggers = listAgentTriggers(newMessage, newAccess.participants);
    await scheduleAgentReplies(dependencies, transaction, message, triggers);
    deliverMessage(transaction.emitEvent, newAccess, message);
    return message;
  });
}

function deliverMessage(
  emitEvent: EmitEvent,
  { caller, participants }: ChatAccess,
  message: MessageView
): void {
  emitEvent(getRecipientIds(participants), 'message:new', message);
  emitEvent(
    getRecipientIds(participants, caller.id),
    'notification:new',
    createChatNotification(caller, caller.displayName, message.body)
  );
}
