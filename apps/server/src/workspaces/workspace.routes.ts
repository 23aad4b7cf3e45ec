import { createPageSchema } from '../http/pagination.js';
import { defineRoute, type Route } from '../http/route.js';
import { workspaceSchema } from './workspace.schemas.js';
import { listWorkspaces } from './workspace.service.js';

export const workspaceRoutes: Route[] = [
  defineRoute({
    operationId: 'listWorkspaces',
    method: 'get',
    path: '/workspaces',
    summary: "List all of the user's workspaces",
    tags: ['Workspaces'],
    response: createPageSchema(workspaceSchema),
    handle: (dependencies, { userId }) => listWorkspaces(dependencies, userId),
  }),
];
