import { once } from 'node:events';
import { createServer } from 'node:http';

import express from 'express';

import type { Dependencies } from '../dependencies.js';
import { handleError } from '../http/error-handler.js';
import { checkHealth } from '../http/health.js';
import { listenOnPort } from '../http/listen.js';
import { createRequestLogger } from '../http/request-logger.js';
import type { Closable } from '../run-process.js';

interface HealthServer extends Closable {
  url: string;
}

/** Serves `GET /health` when `config.workerHealthPort` is set. */
export async function startHealthServer(dependencies: Dependencies): Promise<HealthServer | null> {
  const { host, workerHealthPort } = dependencies.config;
  if (workerHealthPort === null) {
    return null;
  }
  const app = express();
  app.use(createRequestLogger(dependencies.logger));
  app.get('/health', async (_request, response) => {
    response.json(await checkHealth(dependencies));
  });
  app.use(handleError);

  const httpServer = createServer(app);
  return {
    url: await listenOnPort(httpServer, host, workerHealthPort),
    async close() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
