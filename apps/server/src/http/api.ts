import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';

import type { VerifyIdentityToken } from '../auth/identity.js';
import type { Config } from '../config.js';
import { closeDependencies, openDependencies, type Dependencies } from '../dependencies.js';
import { acceptSockets } from '../realtime/accept-sockets.js';
import type { Closable } from '../run-process.js';
import { handleError } from './error-handler.js';
import { NotFoundError } from './errors.js';
import { createRequestLogger } from './request-logger.js';
import type { ApiDependencies } from './route.js';
import { createRouter } from './router.js';

export interface ApiOptions {
  config: Config;
  verifyIdentityToken: VerifyIdentityToken;
  /** Runs before the API's routes. */
  middleware?: RequestHandler[];
  overrides?: Partial<Dependencies>;
}

export interface RunningApi extends Closable {
  url: string;
  dependencies: ApiDependencies;
}

export async function startApi(options: ApiOptions): Promise<RunningApi> {
  const { config, verifyIdentityToken, middleware = [], overrides } = options;
  const dependencies = { ...(await openDependencies(config, overrides)), verifyIdentityToken };
  const httpServer = createServer(createApp(dependencies, middleware));
  acceptSockets(dependencies, httpServer);

  await once(httpServer.listen(config.port, config.host), 'listening');
  const url = `http://${config.host}:${(httpServer.address() as AddressInfo).port}`;
  dependencies.logger.info({ url }, 'API started');

  // Closing the Socket.IO server also closes `httpServer` and waits for its open requests.
  return { url, dependencies, close: () => closeDependencies(dependencies) };
}

function createApp(dependencies: ApiDependencies, middleware: RequestHandler[]): Express {
  const app = express();
  app.disable('etag');
  app.use(createRequestLogger(dependencies.logger), helmet(), forbidCaching, ...middleware);
  app.use(createRouter(dependencies));
  app.use(request => {
    throw new NotFoundError('route', `${request.method} ${request.path}`);
  });
  app.use(handleError);
  return app;
}

/** A phone's HTTP cache would keep responses after sign-out or a revoked share. */
const forbidCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};
