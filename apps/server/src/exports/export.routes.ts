import { signatureQuerySchema, signedUrlSchema } from '../auth/auth.schemas.js';
import { idParamsSchema } from '../http/common.schemas.js';
import { definePublicRoute, defineRoute, type Route } from '../http/route.js';
import { streamResponse } from '../http/stream-response.js';
import { ARCHIVE_PATH, createArchiveUrl, openAccountArchive } from './account-archive.service.js';
import { streamAccountJson } from './account-json.service.js';
import { exportContext } from './context-export.service.js';
import { exportedFileSchema, exportQuerySchema } from './export.schemas.js';
import { ACCOUNT_JSON_FILE_NAME } from './file-name.js';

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
      streamResponse(
        response.attachment(ACCOUNT_JSON_FILE_NAME).type('application/octet-stream'),
        streamAccountJson(dependencies, userId)
      ),
  }),
  defineRoute({
    operationId: 'createExportUrl',
    method: 'post',
    path: '/me/export-url',
    summary: "Sign a URL that downloads the user's data and recordings for 5 minutes",
    tags: [],
    response: signedUrlSchema,
    handle: (dependencies, { sessionId }) => createArchiveUrl(dependencies, sessionId),
  }),
  definePublicRoute({
    operationId: 'streamAccountArchive',
    method: 'get',
    path: ARCHIVE_PATH,
    summary: "Stream the user's data and recordings as a ZIP file, through a signed URL",
    tags: [],
    query: signatureQuerySchema,
    responseTypes: ['application/zip'],
    async handle(dependencies, { query, response }) {
      const archive = await openAccountArchive(dependencies, query.signature);
      await streamResponse(response.attachment('saidso-data.zip'), archive);
    },
  }),
];
