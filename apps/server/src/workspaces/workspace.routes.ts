import { idParamsSchema } from '../http/common.schemas.js';
import { createPageSchema } from '../http/pagination.js';
import { defineRoute, type Route } from '../http/route.js';
import { moveContexts } from './context-move.service.js';
import { invitationRoutes } from './invitation.routes.js';
import { inviteRoutes } from './invite.routes.js';
import { memberRoutes } from './member.routes.js';
import { deleteWorkspace } from './workspace-deletion.service.js';
import {
  contextMoveSchema,
  workspaceNameSchema,
  workspaceSchema,
  workspaceTransferSchema,
} from './workspace.schemas.js';
import {
  createWorkspace,
  listWorkspaces,
  renameWorkspace,
  transferWorkspace,
} from './workspace.service.js';

export const workspaceRoutes: Route[] = [
  defineRoute({
    operationId: 'listWorkspaces',
    method: 'get',
    path: '/workspaces',
    summary: "List all of the user's workspaces, the personal one first",
    tags: ['Workspaces'],
    response: createPageSchema(workspaceSchema),
    handle: (dependencies, { userId }) => listWorkspaces(dependencies, userId),
  }),
  defineRoute({
    operationId: 'createWorkspace',
    method: 'post',
    path: '/workspaces',
    summary: 'Create a workspace',
    tags: ['Workspaces'],
    body: workspaceNameSchema,
    response: workspaceSchema,
    handle: (dependencies, { userId, body }) => createWorkspace(dependencies, userId, body.name),
  }),
  defineRoute({
    operationId: 'renameWorkspace',
    method: 'patch',
    path: '/workspaces/:id',
    summary: 'Rename a workspace, as its owner',
    tags: ['Workspaces'],
    params: idParamsSchema,
    body: workspaceNameSchema,
    handle: (dependencies, { userId, params, body }) =>
      renameWorkspace(dependencies, userId, params.id, body.name),
  }),
  defineRoute({
    operationId: 'transferWorkspace',
    method: 'post',
    path: '/workspaces/:id/transfer',
    summary: 'Make another member the owner',
    tags: ['Workspaces', 'Members'],
    params: idParamsSchema,
    body: workspaceTransferSchema,
    handle: (dependencies, { userId, params, body }) =>
      transferWorkspace(dependencies, userId, params.id, body.newOwnerId),
  }),
  defineRoute({
    operationId: 'deleteWorkspace',
    method: 'delete',
    path: '/workspaces/:id',
    summary: "Delete a workspace; each context moves to its owner's personal workspace",
    tags: ['Workspaces', 'Contexts', 'Todos'],
    params: idParamsSchema,
    handle: (dependencies, { userId, params }) => deleteWorkspace(dependencies, userId, params.id),
  }),
  defineRoute({
    operationId: 'moveContexts',
    method: 'post',
    path: '/context-moves',
    summary: "Move the user's own contexts to a workspace, which ends their shares",
    tags: ['Contexts', 'Spaces', 'Todos', 'Sharing', 'Search', 'Ask'],
    body: contextMoveSchema,
    handle: (dependencies, { userId, body }) => moveContexts(dependencies, userId, body),
  }),
  ...memberRoutes,
  ...invitationRoutes,
  ...inviteRoutes,
];
