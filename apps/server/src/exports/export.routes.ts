import { pipeline } from 'node:stream/promises';

import { idParamsSchema } from '../http/common.schemas.js';
import { defineRoute, type Route } from '../http/route.js';
import { streamAccountJson } from './account-export.service.js';
import { exportedFileSchema, exportQuerySchema } from './export.schemas.js';
import { exportContext } from './export.service.js';

export const exportRoutes: Route[] = [
  defineRoute({
    operationId: 'exportContext',
    method: 'get',
    path: '/contexts/:id/export',
    summary: 'Format the recap or the transcript of a ready context',
    tags: [],
    params: idParamsSchema,
    query: exportQuerySchema,
    response: exportedFileSchema,
    handle: (dependencies, { userId, params, query }) =>
      exportContext(dependencies, userId, params.id, query.format),
  }),
  defineRoute({
    operationId: 'exportAccount',
    method: 'get',
    path: '/me/export',
    summary: "Stream the user's own data as one JSON document",
    tags: [],
    responseTypes: ['application/octet-stream'],
    handle: (dependencies, { userId, response }) =>
      pipeline(
        streamAccountJson(dependencies, userId),
        response.attachment('saidso-data.json').type('application/octet-stream')
      ),
  }),
];
