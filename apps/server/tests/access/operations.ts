import { readFileSync } from 'node:fs';

import type { TestUser } from '../support/users.js';
import type { AccessRequest } from './access-case.js';

interface Schema {
  $ref?: string;
  properties?: Record<string, Schema>;
}

interface OperationObject {
  operationId: string;
  requestBody?: { content: Record<string, { schema: Schema }> };
}

interface OpenApiDocument {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, Schema> };
}

export type Operation = (typeof operations)[number];

const document: OpenApiDocument = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8')
);

export const operations = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, { operationId, requestBody }]) => ({
    operationId,
    path,
    method: method as 'get' | 'post' | 'put' | 'patch' | 'delete',
    bodyIdNames: listIdProperties(requestBody?.content['application/json']?.schema),
  }))
);

export function sendRequest(
  api: TestUser['api'],
  { method, path }: Operation,
  { params = {}, query = {}, body }: AccessRequest
) {
  const url = path.replace(/{(\w+)}/g, (_match, name) => String(params[name]));
  const type = Buffer.isBuffer(body) ? 'application/octet-stream' : 'json';
  return api[method](url).query(query).type(type).send(body);
}

function listIdProperties(schema: Schema = {}): string[] {
  if (schema.$ref) {
    return listIdProperties(
      document.components.schemas[schema.$ref.replace('#/components/schemas/', '')]
    );
  }
  return Object.entries(schema.properties ?? {})
    .filter(([, property]) => JSON.stringify(property).includes('"format":"uuid"'))
    .map(([name]) => name);
}
