import { idParamsSchema, workspaceQuerySchema } from '../http/common.schemas.js';
import { createPageSchema } from '../http/pagination.js';
import { defineRoute, type Route } from '../http/route.js';
import { newSpaceSchema, spaceChangesSchema, spaceSchema } from './space.schemas.js';
import { createSpace, deleteSpace, listSpaces, renameSpace } from './space.service.js';

export const spaceRoutes: Route[] = [
  defineRoute({
    operationId: 'listSpaces',
    method: 'get',
    path: '/spaces',
    summary: 'List all Spaces of a workspace, most recently used first',
    tags: ['Spaces'],
    query: workspaceQuerySchema,
    response: createPageSchema(spaceSchema),
    handle: (dependencies, { userId, query }) =>
      listSpaces(dependencies, userId, query.workspaceId),
  }),
  defineRoute({
    operationId: 'createSpace',
    method: 'post',
    path: '/spaces',
    summary: 'Create a Space',
    tags: ['Spaces'],
    body: newSpaceSchema,
    response: spaceSchema,
    handle: (dependencies, { userId, body }) => createSpace(dependencies, userId, body),
  }),
  defineRoute({
    operationId: 'renameSpace',
    method: 'patch',
    path: '/spaces/:id',
    summary: 'Rename a Space, as its creator or the workspace owner',
    tags: ['Spaces', 'Contexts'],
    params: idParamsSchema,
    body: spaceChangesSchema,
    handle: (dependencies, { userId, params, body }) =>
      renameSpace(dependencies, userId, params.id, body.name),
  }),
  defineRoute({
    operationId: 'deleteSpace',
    method: 'delete',
    path: '/spaces/:id',
    summary: 'Delete a Space and unfile its contexts, as its creator or the workspace owner',
    tags: ['Spaces', 'Contexts'],
    params: idParamsSchema,
    handle: (dependencies, { userId, params }) => deleteSpace(dependencies, userId, params.id),
  }),
];
