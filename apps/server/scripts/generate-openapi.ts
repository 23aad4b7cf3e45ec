import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { SERVER_DIRECTORY } from '../src/config.js';
import { createOpenApiDocument } from '../src/http/openapi.js';

const content = `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`;
await writeFile(path.join(SERVER_DIRECTORY, 'openapi.json'), content);
