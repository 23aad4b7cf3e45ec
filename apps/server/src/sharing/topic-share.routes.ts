import { idParamsSchema } from '../http/common.schemas.js';
import { createPageSchema, workspacePageQuerySchema } from '../http/pagination.js';
import { defineRoute, type Route } from '../http/route.js';
import {
  newTopicShareSchema,
  topicShareChangesSchema,
  topicShareSchema,
} from './sharing.schemas.js';
import {
  createTopicShare,
  deleteTopicShare,
  listTopicShares,
  updateTopicShare,
} from './topic-share.service.js';

export const topicShareRoutes: Route[] = [
  defineRoute({
    operationId: 'listTopicShares',
    method: 'get',
    path: '/topic-shares',
    summary: 'List the topics that the user shares, newest first',
    tags: ['Sharing'],
    query: workspacePageQuerySchema,
    response: createPageSchema(topicShareSchema),
    handle: (dependencies, { userId, query }) => listTopicShares(dependencies, userId, query),
  }),
  defineRoute({
    operationId: 'createTopicShare',
    method: 'post',
    path: '/topic-shares',
    summary: 'Raise a share request for each later context on a topic',
    tags: ['Sharing'],
    body: newTopicShareSchema,
    response: topicShareSchema,
    handle: (dependencies, { userId, body }) => createTopicShare(dependencies, userId, body),
  }),
  defineRoute({
    operationId: 'updateTopicShare',
    method: 'patch',
    path: '/topic-shares/:id',
    summary: 'Pause or resume a topic share',
    tags: ['Sharing'],
    params: idParamsSchema,
    body: topicShareChangesSchema,
    handle: (dependencies, { userId, params, body }) =>
      updateTopicShare(dependencies, userId, params.id, body.active),
  }),
  defineRoute({
    operationId: 'deleteTopicShare',
    method: 'delete',
    path: '/topic-shares/:id',
    summary: 'Delete a topic share and cancel its pending requests',
    tags: ['Sharing'],
    params: idParamsSchema,
    handle: (dependencies, { userId, params }) => deleteTopicShare(dependencies, userId, params.id),
  }),
];
