import path from 'node:path';

import { environmentSchema, SERVER_DIRECTORY, type Environment } from '../../src/config.js';
import { ServerProcess } from './server-process.js';

/** An empty value counts as unset, and keeps the developer's `.env` from applying. */
const UNSET_SETTINGS = Object.fromEntries(
  Object.keys(environmentSchema.shape).map(name => [name, ''])
);

/** Runs an entry point of the production build. A worker serves its health check on `port`. */
export function createProductionProcess(
  entryPoint: 'main' | 'worker',
  port: number,
  settings: Environment
): ServerProcess {
  const entryPath = path.join(SERVER_DIRECTORY, 'dist', `${entryPoint}.js`);
  return new ServerProcess(port, process.execPath, [entryPath], {
    env: {
      ...process.env,
      ...UNSET_SETTINGS,
      NODE_ENV: 'production',
      PORT: String(port),
      WORKER_HEALTH_PORT: String(port),
      ...settings,
    },
  });
}
