import { personSchema } from '../auth/auth.schemas.js';
import { idParamsSchema } from '../http/common.schemas.js';
import { createPageSchema } from '../http/pagination.js';
import { createRateLimiter } from '../http/rate-limit.js';
import { defineRoute, type Route } from '../http/route.js';
import { invitationSchema, newInvitationSchema } from './invitation.schemas.js';
import {
  acceptInvitation,
  declineInvitation,
  inviteMember,
  listInvitations,
  listInvitees,
  revokeInvitation,
} from './invitation.service.js';
import { memberParamsSchema } from './member.schemas.js';
import { workspaceSchema } from './workspace.schemas.js';

/** An invitation names a user by handle. An invite is a code for whoever holds it. */
export const invitationRoutes: Route[] = [
  defineRoute({
    operationId: 'inviteMember',
    method: 'post',
    path: '/workspaces/:id/invitees',
    summary: 'Invite a user by handle, as the workspace owner',
    tags: ['Members'],
    params: idParamsSchema,
    body: newInvitationSchema,
    response: personSchema,
    createMiddleware: dependencies =>
      createRateLimiter(dependencies, {
        action: 'inviteMember',
        limit: 20,
        skipSuccessfulRequests: true,
      }),
    handle: (dependencies, { userId, params, body }) =>
      inviteMember(dependencies, userId, params.id, body.handle),
  }),
  defineRoute({
    operationId: 'listInvitees',
    method: 'get',
    path: '/workspaces/:id/invitees',
    summary: 'List all users with an open invitation, as the workspace owner',
    tags: ['Members'],
    params: idParamsSchema,
    response: createPageSchema(personSchema),
    handle: (dependencies, { userId, params }) => listInvitees(dependencies, userId, params.id),
  }),
  defineRoute({
    operationId: 'revokeInvitation',
    method: 'delete',
    path: '/workspaces/:id/invitees/:userId',
    summary: 'Revoke an open invitation, as the workspace owner',
    tags: ['Members'],
    params: memberParamsSchema,
    handle: (dependencies, { userId, params }) =>
      revokeInvitation(dependencies, userId, params.id, params.userId),
  }),
  defineRoute({
    operationId: 'listInvitations',
    method: 'get',
    path: '/invitations',
    summary: "List all of the user's open invitations",
    tags: ['Workspaces'],
    response: createPageSchema(invitationSchema),
    handle: (dependencies, { userId }) => listInvitations(dependencies, userId),
  }),
  defineRoute({
    operationId: 'acceptInvitation',
    method: 'post',
    path: '/workspaces/:id/invitation/accept',
    summary: 'Accept the invitation to a workspace',
    tags: ['Workspaces'],
    params: idParamsSchema,
    response: workspaceSchema,
    handle: (dependencies, { userId, params }) => acceptInvitation(dependencies, userId, params.id),
  }),
  defineRoute({
    operationId: 'declineInvitation',
    method: 'post',
    path: '/workspaces/:id/invitation/decline',
    summary: 'Decline the invitation to a workspace',
    tags: ['Workspaces'],
    params: idParamsSchema,
    handle: (dependencies, { userId, params }) =>
      declineInvitation(dependencies, userId, params.id),
  }),
];
