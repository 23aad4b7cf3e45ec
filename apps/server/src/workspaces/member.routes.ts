import { idParamsSchema } from '../http/common.schemas.js';
import { createPageSchema } from '../http/pagination.js';
import { defineRoute, type Route } from '../http/route.js';
import { memberPageQuerySchema } from './member-paging.js';
import { memberParamsSchema, memberSchema, membershipChangesSchema } from './member.schemas.js';
import { leaveWorkspace, listMembers, removeMember, updateMembership } from './member.service.js';

export const memberRoutes: Route[] = [
  defineRoute({
    operationId: 'listMembers',
    method: 'get',
    path: '/workspaces/:id/members',
    summary: 'List the active members by name, the owner first',
    tags: ['Members'],
    params: idParamsSchema,
    query: memberPageQuerySchema,
    response: createPageSchema(memberSchema),
    handle: (dependencies, { userId, params, query }) =>
      listMembers(dependencies, userId, params.id, query),
  }),
  defineRoute({
    operationId: 'removeMember',
    method: 'delete',
    path: '/workspaces/:id/members/:userId',
    summary: 'Remove a member, as the workspace owner',
    tags: ['Members', 'Workspaces', 'Contexts', 'Sharing', 'Todos'],
    params: memberParamsSchema,
    handle: (dependencies, { userId, params }) =>
      removeMember(dependencies, userId, params.id, params.userId),
  }),
  defineRoute({
    operationId: 'updateMembership',
    method: 'patch',
    path: '/workspaces/:id/membership',
    summary: "Change the user's own settings in a workspace",
    tags: ['Members'],
    params: idParamsSchema,
    body: membershipChangesSchema,
    handle: (dependencies, { userId, params, body }) =>
      updateMembership(dependencies, userId, params.id, body),
  }),
  defineRoute({
    operationId: 'leaveWorkspace',
    method: 'delete',
    path: '/workspaces/:id/membership',
    summary: 'Leave a workspace',
    tags: ['Workspaces'],
    params: idParamsSchema,
    handle: (dependencies, { userId, params }) => leaveWorkspace(dependencies, userId, params.id),
  }),
];
