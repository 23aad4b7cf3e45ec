import { json, Router, type RequestHandler } from 'express';

import { authenticateSession } from '../auth/session.service.js';
import { createUserRequestLimiter, MAX_JSON_BYTES } from './request-limits.js';
import type { ApiDependencies } from './route.js';
import { routes } from './routes.js';

export function createRouter(dependencies: ApiDependencies): Router {
  const router = Router();
  const parseJson = json({ limit: MAX_JSON_BYTES });
  const limitUserRequests = createUserRequestLimiter(dependencies.config);
  const requireSession: RequestHandler = async (request, response, next) => {
    const sessionToken = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    response.locals.caller = await authenticateSession(dependencies, sessionToken);
    next();
  };

  for (const route of routes) {
    const middleware: RequestHandler[] = [];
    if (!route.isPublic) middleware.push(requireSession, limitUserRequests);
    if (route.createMiddleware) middleware.push(route.createMiddleware(dependencies));
    if (route.body) middleware.push(parseJson);
    router[route.method](route.path, ...middleware, (request, response) =>
      route.serveRequest(dependencies, request, response)
    );
  }
  return router;
}
