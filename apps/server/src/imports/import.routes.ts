import { contextSchema } from '../contexts/context.schemas.js';
import { defineRoute, type Route } from '../http/route.js';
import { importQuerySchema } from './import.schemas.js';
import { importContext } from './import.service.js';
import { readRequestBody } from './request-body.js';

export const importRoutes: Route[] = [
  defineRoute({
    operationId: 'importContext',
    method: 'post',
    path: '/contexts/import',
    summary: 'Create a context from an audio file or a transcript',
    tags: ['Contexts'],
    query: importQuerySchema,
    hasBinaryBody: true,
    response: contextSchema,
    handle: (dependencies, { userId, query, request }) =>
      importContext(dependencies, userId, query, maxBytes => readRequestBody(request, maxBytes)),
  }),
];
