import { idParamsSchema, workspaceQuerySchema } from '../http/common.schemas.js';
import { createPageSchema, workspacePageQuerySchema } from '../http/pagination.js';
import { defineRoute, type Route } from '../http/route.js';
import {
  decideShareRequest,
  listContextShares,
  shareContext,
  type ShareDecision,
} from './share-request.service.js';
import {
  getSharingCounts,
  listApprovals,
  listInbox,
  markContextRead,
} from './sharing-lists.service.js';
import {
  approvalSchema,
  contextShareSchema,
  inboxItemSchema,
  newContextShareSchema,
  sharingCountsSchema,
} from './sharing.schemas.js';
import { topicShareRoutes } from './topic-share.routes.js';

export const sharingRoutes: Route[] = [
  ...topicShareRoutes,
  defineRoute({
    operationId: 'listApprovals',
    method: 'get',
    path: '/share-requests',
    summary: "List the share requests that await the user's decision, newest first",
    tags: ['Sharing'],
    query: workspacePageQuerySchema,
    response: createPageSchema(approvalSchema),
    handle: (dependencies, { userId, query }) => listApprovals(dependencies, userId, query),
  }),
  defineDecisionRoute('approve', 'Send the context to the recipient'),
  defineDecisionRoute('decline', 'Skip a pending request; it is never raised again'),
  defineDecisionRoute('revoke', "End the recipient's access to the context"),
  defineRoute({
    operationId: 'listContextShares',
    method: 'get',
    path: '/contexts/:id/shares',
    summary: 'List all pending and approved share requests of a context, as its owner',
    tags: ['Sharing'],
    params: idParamsSchema,
    response: createPageSchema(contextShareSchema),
    handle: (dependencies, { userId, params }) =>
      listContextShares(dependencies, userId, params.id),
  }),
  defineRoute({
    operationId: 'shareContext',
    method: 'post',
    path: '/contexts/:id/shares',
    summary: 'Send one ready context to a member, as its owner',
    tags: ['Sharing'],
    params: idParamsSchema,
    body: newContextShareSchema,
    handle: (dependencies, { userId, params, body }) =>
      shareContext(dependencies, userId, params.id, body.recipientId),
  }),
  defineRoute({
    operationId: 'listInbox',
    method: 'get',
    path: '/inbox',
    summary: 'List the contexts that the user received, newest first',
    tags: ['Sharing'],
    query: workspacePageQuerySchema,
    response: createPageSchema(inboxItemSchema),
    handle: (dependencies, { userId, query }) => listInbox(dependencies, userId, query),
  }),
  defineRoute({
    operationId: 'markContextRead',
    method: 'post',
    path: '/contexts/:id/read',
    summary: 'Clear the unread mark of a received context',
    tags: ['Sharing'],
    params: idParamsSchema,
    handle: (dependencies, { userId, params }) => markContextRead(dependencies, userId, params.id),
  }),
  defineRoute({
    operationId: 'getSharingCounts',
    method: 'get',
    path: '/sharing-counts',
    summary: "Count the user's pending approvals and unread inbox items",
    tags: ['Sharing'],
    query: workspaceQuerySchema,
    response: sharingCountsSchema,
    handle: (dependencies, { userId, query }) =>
      getSharingCounts(dependencies, userId, query.workspaceId),
  }),
];

function defineDecisionRoute(decision: ShareDecision, summary: string): Route {
  return defineRoute({
    operationId: `${decision}ShareRequest`,
    method: 'post',
    path: `/share-requests/:id/${decision}`,
    summary,
    tags: ['Sharing'],
    params: idParamsSchema,
    handle: (dependencies, { userId, params }) =>
      decideShareRequest(dependencies, userId, params.id, decision),
  });
}
