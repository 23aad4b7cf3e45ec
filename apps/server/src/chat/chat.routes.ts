import { ratingChangeSchema } from '../citations/answer.schemas.js';
import { idParamsSchema, workspaceQuerySchema } from '../http/common.schemas.js';
import { createPageSchema, workspacePageQuerySchema } from '../http/pagination.js';
import { defineRoute, type Route } from '../http/route.js';
import { countUnreadMessages, getChat, listChats } from './chat-list.service.js';
import {
  chatSchema,
  createChatSchema,
  renameChatSchema,
  unreadCountSchema,
} from './chat.schemas.js';
import { createChat, renameChat } from './chat.service.js';
import { listMessagesQuerySchema, messageSchema } from './message.schemas.js';
import { listMessages, rateMessage } from './message.service.js';

export const chatRoutes: Route[] = [
  defineRoute({
    operationId: 'listChats',
    method: 'get',
    path: '/chats',
    summary: "List the user's chats, most recently active first",
    tags: ['Chats'],
    query: workspacePageQuerySchema,
    response: createPageSchema(chatSchema),
    handle: (dependencies, { userId, query }) => listChats(dependencies, userId, query),
  }),
  defineRoute({
    operationId: 'createChat',
    method: 'post',
    path: '/chats',
    summary: 'Create a chat, or return the existing chat of the same two people',
    tags: ['Chats'],
    body: createChatSchema,
    response: chatSchema,
    handle: (dependencies, { userId, body }) => createChat(dependencies, userId, body),
  }),
  defineRoute({
    operationId: 'countUnreadMessages',
    method: 'get',
    path: '/chats/unread-count',
    summary: "Count the user's unread messages in a workspace",
    tags: ['Chats'],
    query: workspaceQuerySchema,
    response: unreadCountSchema,
    handle: (dependencies, { userId, query }) =>
      countUnreadMessages(dependencies, userId, query.workspaceId),
  }),
  defineRoute({
    operationId: 'getChat',
    method: 'get',
    path: '/chats/:id',
    summary: 'Get a chat',
    tags: ['Chats'],
    params: idParamsSchema,
    response: chatSchema,
    handle: (dependencies, { userId, params }) => getChat(dependencies, userId, params.id),
  }),
  defineRoute({
    operationId: 'renameChat',
    method: 'patch',
    path: '/chats/:id',
    summary: "Set or clear a chat's title",
    tags: ['Chats'],
    params: idParamsSchema,
    body: renameChatSchema,
    response: chatSchema,
    handle: (dependencies, { userId, params, body }) =>
      renameChat(dependencies, userId, params.id, body.title),
  }),
  defineRoute({
    operationId: 'listMessages',
    method: 'get',
    path: '/chats/:id/messages',
    summary: "List a chat's messages, newest first",
    tags: ['Messages'],
    params: idParamsSchema,
    query: listMessagesQuerySchema,
    response: createPageSchema(messageSchema),
    handle: (dependencies, { userId, params, query }) =>
      listMessages(dependencies, userId, params.id, query),
  }),
  defineRoute({
    operationId: 'rateMessage',
    method: 'put',
    path: '/messages/:id/rating',
    summary: "Set the user's rating of an agent's message",
    tags: ['Messages'],
    params: idParamsSchema,
    body: ratingChangeSchema,
    handle: (dependencies, { userId, params, body }) =>
      rateMessage(dependencies, userId, params.id, body.rating),
  }),
];
