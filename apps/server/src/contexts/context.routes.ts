import { idParamsSchema } from '../http/common.schemas.js';
import { createPageSchema } from '../http/pagination.js';
import { defineRoute, type Route } from '../http/route.js';
import { deleteContext } from './context-deletion.service.js';
import { updateContext } from './context-update.service.js';
import {
  contextChangesSchema,
  contextListItemSchema,
  contextSchema,
  listContextsQuerySchema,
} from './context.schemas.js';
import { getContext, listContexts } from './context.service.js';

export const contextRoutes: Route[] = [
  defineRoute({
    operationId: 'listContexts',
    method: 'get',
    path: '/contexts',
    summary: 'List the contexts that the user can read, newest first',
    tags: ['Contexts'],
    query: listContextsQuerySchema,
    response: createPageSchema(contextListItemSchema),
    handle: (dependencies, { userId, query }) => listContexts(dependencies, userId, query),
  }),
  defineRoute({
    operationId: 'getContext',
    method: 'get',
    path: '/contexts/:id',
    summary: 'Get a context with its speakers and points',
    tags: ['Contexts'],
    params: idParamsSchema,
    response: contextSchema,
    handle: (dependencies, { userId, params }) => getContext(dependencies, userId, params.id),
  }),
  defineRoute({
    operationId: 'updateContext',
    method: 'patch',
    path: '/contexts/:id',
    summary: 'Edit a context; a new type regenerates its unedited summary points',
    tags: ['Contexts', 'Spaces', 'Todos'],
    params: idParamsSchema,
    body: contextChangesSchema,
    response: contextSchema,
    handle: (dependencies, { userId, params, body }) =>
      updateContext(dependencies, userId, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteContext',
    method: 'delete',
    path: '/contexts/:id',
    summary: 'Erase a context, its audio and everything derived from it',
    tags: ['Contexts', 'Spaces', 'Todos', 'Sharing'],
    params: idParamsSchema,
    handle: (dependencies, { userId, params }) => deleteContext(dependencies, userId, params.id),
  }),
];
