import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { generateEndpoints } from '@rtk-query/codegen-openapi';

const document = JSON.parse(await readFile('../server/openapi.json', 'utf8'));

// The generator emits only schemas that an operation refers to, which would omit the socket
// payloads. A reference from a non-2xx response includes them and changes no endpoint's type.
const schemaReferences = Object.keys(document.components.schemas).map(schemaName => ({
  $ref: `#/components/schemas/${schemaName}`,
}));
document.paths['/health'].get.responses[101] = {
  description: 'Every schema',
  content: { 'application/json': { schema: { anyOf: schemaReferences } } },
};

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'saidso-openapi-'));
try {
  const schemaFile = path.join(temporaryDirectory, 'openapi.json');
  await writeFile(schemaFile, JSON.stringify(document));
  await generateEndpoints({
    schemaFile,
    apiFile: './src/api/baseApi.ts',
    apiImport: 'baseApi',
    outputFile: './src/api/api.generated.ts',
    exportName: 'api',
    hooks: { queries: true, lazyQueries: true, mutations: true },
    tag: true,
    encodePathParams: true,
    useUnknown: true,
  });
} finally {
  await rm(temporaryDirectory, { recursive: true });
}
