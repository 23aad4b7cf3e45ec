import { act } from '@testing-library/react-native';

import type { Chat, Message, Person } from '../../src/api/api.generated';
import type { OutgoingMessage } from '../../src/chat/outbox/outboxSlice';
import {
  createFakes,
  createPage,
  currentUser,
  NOW,
  otherUser,
  personalWorkspace,
  teamWorkspace,
} from '../support';

export const CHAT_ID = 'chat-1';

export const thirdUser: Person = {
  id: 'user-priya',
  handle: 'priya',
  displayName: 'Priya Nair',
  avatarColor: 'pink',
};

export function createChat(overrides: Partial<Chat> = {}): Chat {
  const people = [currentUser, otherUser];
  return {
    id: CHAT_ID,
    workspaceId: teamWorkspace.id,
    title: null,
    isGroup: false,
    participantIds: people.map(person => person.id),
    participants: people.map(person => ({ ...person, isActive: true, agentAutoReply: false })),
    lastMessage: null,
    lastActivityAt: NOW,
    lastReadSequence: 0,
    unreadCount: 0,
    ...overrides,
  };
}

export function createMessage(sequence: number, overrides: Partial<Message> = {}): Message {
  const { author = otherUser } = overrides;
  return {
    id: `message-${sequence}`,
    chatId: CHAT_ID,
    sequence,
    clientId: `client-${sequence}`,
    authorId: author?.id ?? null,
    author,
    isAgent: false,
    agentOfUserId: null,
    body: `Message ${sequence}`,
    mentions: [],
    createdAt: NOW,
    answerStatus: null,
    emphasis: [],
    citations: [],
    rating: 'none',
    ...overrides,
  };
}

/** Fakes with a server that holds one chat of `currentUser` and `otherUser`. */
export function createChatFakes({ messageCount = 0 } = {}) {
  const fakes = createFakes();
  /** Oldest first. */
  const storedMessages: Message[] = [];

  function storeMessage(overrides: Partial<Message> = {}) {
    const message = createMessage(storedMessages.length + 1, overrides);
    storedMessages.push(message);
    return message;
  }

  function storeMessages(count: number) {
    return Array.from({ length: count }, () => storeMessage());
  }

  function acceptMessage(_eventName: string, { clientId, body }: OutgoingMessage) {
    const storedMessage = storedMessages.find(message => message.clientId === clientId);
    const message = storedMessage ?? storeMessage({ clientId, body, author: currentUser });
    return Promise.resolve({ status: 'ok', message });
  }

  storeMessages(messageCount);
  fakes.socket.emitWithAck.mockImplementation(acceptMessage);
  fakes.server.setResponse(
    'GET /workspaces',
    createPage([personalWorkspace, { ...teamWorkspace, memberCount: 3 }])
  );
  fakes.server.setResponse('GET /chats', createPage([createChat()]));
  fakes.server.setResponse(`GET /chats/${CHAT_ID}`, createChat());
  fakes.server.setResponse(
    'GET /workspaces/:id/members',
    createPage([currentUser, thirdUser, otherUser])
  );
  fakes.server.setResponse('GET /chats/:id/messages', ({ query }) => {
    const endIndex = query.before ? Number(query.before) - 1 : storedMessages.length;
    const startIndex = Math.max(endIndex - Number(query.limit), 0);
    const items = storedMessages.slice(startIndex, endIndex).reverse();
    return createPage(items, startIndex > 0 ? String(startIndex + 1) : null);
  });

  return {
    ...fakes,
    storedMessages,
    storeMessage,
    storeMessages,
    acceptMessage,
    getStoredBodies: () => storedMessages.map(message => message.body),
    /** Stores a message and delivers it through the socket. */
    deliverMessage(overrides: Partial<Message> = {}) {
      const message = storeMessage(overrides);
      act(() =>
        fakes.socket.receiveEvent(message.isAgent ? 'agent:reply' : 'message:new', message)
      );
    },
  };
}
