import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiRequestBodyObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';

import { socketSchemas } from '../realtime/event.schemas.js';
import { errorResponseSchema } from './common.schemas.js';
import type { Route } from './route.js';
import { routes } from './routes.js';

const BINARY_CONTENT = { schema: { type: 'string', format: 'binary' } } as const;

export function createOpenApiDocument(): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Saidso API', version: '0.1.0' },
    paths,
    components: {
      schemas: socketSchemas,
      securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } },
    },
  });
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const errorContent = { 'application/json': { schema: errorResponseSchema } };
  return {
    operationId: route.operationId,
    summary: route.summary,
    tags: route.tags,
    security: route.isPublic ? [] : [{ sessionToken: [] }],
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
    },
    requestBody: describeRequestBody(route),
    responses: {
      ...describeSuccess(route),
      '4XX': { description: 'The request was refused', content: errorContent },
      '5XX': { description: 'The server failed', content: errorContent },
    },
  };
}

function describeRequestBody(route: Route): ZodOpenApiRequestBodyObject | undefined {
  if (route.hasBinaryBody) {
    return { required: true, content: { 'application/octet-stream': BINARY_CONTENT } };
  }
  return route.body && { required: true, content: { 'application/json': { schema: route.body } } };
}

function describeSuccess({ response, responseTypes }: Route): ZodOpenApiResponsesObject {
  if (response) {
    return {
      200: { description: 'Success', content: { 'application/json': { schema: response } } },
    };
  }
  if (responseTypes) {
    const content = Object.fromEntries(responseTypes.map(type => [type, BINARY_CONTENT]));
    return { '2XX': { description: 'Success', content } };
  }
  return { 204: { description: 'Success' } };
}
