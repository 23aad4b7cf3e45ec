import { idParamsSchema } from '../http/common.schemas.js';
import { createPageSchema } from '../http/pagination.js';
import { createRateLimiter } from '../http/rate-limit.js';
import { defineRoute, type Route } from '../http/route.js';
import { inviteCodeSchema, inviteSchema } from './invite.schemas.js';
import { createInvite, listInvites, redeemInvite, revokeInvite } from './invite.service.js';
import { MAX_FAILED_JOIN_COUNT } from './workspace.constants.js';
import { workspaceSchema } from './workspace.schemas.js';

export const inviteRoutes: Route[] = [
  defineRoute({
    operationId: 'createInvite',
    method: 'post',
    path: '/workspaces/:id/invites',
    summary: 'Create a single-use code that is valid for 7 days, as the workspace owner',
    tags: ['Members'],
    params: idParamsSchema,
    response: inviteSchema,
    createMiddleware: dependencies =>
      createRateLimiter(dependencies, { action: 'createInvite', limit: 100 }),
    handle: (dependencies, { userId, params }) => createInvite(dependencies, userId, params.id),
  }),
  defineRoute({
    operationId: 'listInvites',
    method: 'get',
    path: '/workspaces/:id/invites',
    summary: 'List all codes that can still be redeemed, as the workspace owner',
    tags: ['Members'],
    params: idParamsSchema,
    response: createPageSchema(inviteSchema),
    handle: (dependencies, { userId, params }) => listInvites(dependencies, userId, params.id),
  }),
  defineRoute({
    operationId: 'revokeInvite',
    method: 'delete',
    path: '/invites/:id',
    summary: 'Revoke an unused code, as the workspace owner',
    tags: ['Members'],
    params: idParamsSchema,
    handle: (dependencies, { userId, params }) => revokeInvite(dependencies, userId, params.id),
  }),
  defineRoute({
    operationId: 'redeemInvite',
    method: 'post',
    path: '/invite-redemptions',
    summary: 'Join a workspace with a code',
    tags: ['Workspaces'],
    body: inviteCodeSchema,
    response: workspaceSchema,
    createMiddleware: dependencies =>
      createRateLimiter(dependencies, {
        action: 'redeemInvite',
        limit: MAX_FAILED_JOIN_COUNT,
        skipSuccessfulRequests: true,
      }),
    handle: (dependencies, { userId, body }) => redeemInvite(dependencies, userId, body.code),
  }),
];
