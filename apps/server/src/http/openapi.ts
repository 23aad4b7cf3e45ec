import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathItemObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiRequestBodyObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';

import { acknowledgementSchema, clientEventsSchema } from '../chat/chat-event.schemas.js';
import { serverEventsSchema } from '../realtime/event.schemas.js';
import { errorResponseSchema } from './common.schemas.js';
import type { Route } from './route.js';
import { routes } from './routes.js';

const BINARY_CONTENT = { schema: { type: 'string', format: 'binary' } } as const;

/** Not an HTTP path. It publishes the Socket.IO payloads, each as an input or an output only. */
const SOCKET_EVENTS: ZodOpenApiPathItemObject = {
  get: {
    summary: 'The Socket.IO events that the server emits, by name',
    responses: describeSuccess({ response: serverEventsSchema }),
  },
  post: {
    summary: 'The Socket.IO events that the app emits, by name, and their acknowledgement',
    requestBody: describeRequestBody({ body: clientEventsSchema }),
    responses: describeSuccess({ response: acknowledgementSchema }),
  },
};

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
      pathItems: { SocketEvents: SOCKET_EVENTS },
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

function describeRequestBody(route: Partial<Route>): ZodOpenApiRequestBodyObject | undefined {
  if (route.hasBinaryBody) {
    return { required: true, content: { 'application/octet-stream': BINARY_CONTENT } };
  }
  return route.body && { required: true, content: { 'application/json': { schema: route.body } } };
}

function describeSuccess({ response, responseTypes }: Partial<Route>): ZodOpenApiResponsesObject {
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
