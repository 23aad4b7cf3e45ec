import { createServer, type Server } from 'node:http';

import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';

import type { VerifyIdentityToken } from '../auth/identity.js';
import type { Config } from '../config.js';
import { closeDependencies, openDependencies, type Dependencies } from '../dependencies.js';
import { acceptSockets } from '../realtime/accept-sockets.js';
import { DRAIN_TIMEOUT_MS, type Closable } from '../run-process.js';
import { handleError } from './error-handler.js';
import { listenOnPort } from './listen.js';
import { createRequestLogger } from './request-logger.js';
import type { ApiDependencies } from './route.js';
import { createRouter } from './router.js';
import { rejectUnknownRoute } from './unknown-route.js';

const HTTP_TIMEOUTS_MS = {
  // Exceeds the 60 s for which common proxies reuse an idle connection.
  keepAliveTimeout: 65_000,
  // The default of 5 minutes would abort a large import over a mobile network.
  requestTimeout: 2 * 3_600_000,
};

export interface ApiOptions {
  config: Config;
  verifyIdentityToken: VerifyIdentityToken;
  /** Runs before the API's routes. */
  middleware?: RequestHandler[];
  drainTimeoutMs?: number;
  overrides?: Partial<Dependencies>;
}

export interface RunningApi extends Closable {
  url: string;
  dependencies: ApiDependencies;
}

export async function startApi(options: ApiOptions): Promise<RunningApi> {
  const { config, verifyIdentityToken, middleware = [], overrides } = options;
  const dependencies = { ...(await openDependencies(config, overrides)), verifyIdentityToken };
  const httpServer = createServer(HTTP_TIMEOUTS_MS, createApp(dependencies, middleware));
  acceptSockets(dependencies, httpServer);

  const url = await listenOnPort(httpServer, config.host, config.port);
  dependencies.logger.info({ url }, 'API started');

  return {
    url,
    dependencies,
    close: () => closeApi(dependencies, httpServer, options.drainTimeoutMs),
  };
}

/** Refuses new connections, and aborts the requests that are still active after `drainTimeoutMs`. */
async function closeApi(
  dependencies: Dependencies,
  httpServer: Server,
  drainTimeoutMs = DRAIN_TIMEOUT_MS
): Promise<void> {
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), 100);
  const drainTimer = setTimeout(() => httpServer.closeAllConnections(), drainTimeoutMs);
  try {
    // Closing the Socket.IO server also closes `httpServer` and waits for its connections.
    await closeDependencies(dependencies);
  } finally {
    clearInterval(idleTimer);
    clearTimeout(drainTimer);
  }
}

function createApp(dependencies: ApiDependencies, middleware: RequestHandler[]): Express {
  const app = express();
  app.disable('etag');
  app.set('trust proxy', dependencies.config.trustedProxyCount);
  app.use(createRequestLogger(dependencies.logger), helmet(), disableCaching, ...middleware);
  app.use(createRouter(dependencies));
  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
}

/** A phone's HTTP cache would keep responses after sign-out or a revoked share. */
const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};
