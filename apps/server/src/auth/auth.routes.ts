import { User } from '../database/entities/index.js';
import { createSignInLimiter } from '../http/request-limits.js';
import { definePublicRoute, defineRoute, type Route } from '../http/route.js';
import { createSessionSchema, sessionSchema, userSchema } from './auth.schemas.js';
import { createSession, deleteSession } from './session.service.js';

export const authRoutes: Route[] = [
  definePublicRoute({
    operationId: 'createSession',
    method: 'post',
    path: '/auth/session',
    summary: 'Exchange an identity token for a session token',
    tags: [],
    body: createSessionSchema,
    response: sessionSchema,
    createMiddleware: ({ config }) => createSignInLimiter(config),
    handle: async (dependencies, { body }) =>
      createSession(dependencies, await dependencies.verifyIdentityToken(body.identityToken)),
  }),
  defineRoute({
    operationId: 'deleteSession',
    method: 'delete',
    path: '/auth/session',
    summary: 'Revoke the session token and end its sockets',
    tags: [],
    handle: (dependencies, { sessionId }) => deleteSession(dependencies, sessionId),
  }),
  defineRoute({
    operationId: 'getCurrentUser',
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user',
    tags: ['Account'],
    response: userSchema,
    handle: ({ dataSource }, { userId }) =>
      dataSource.manager.findOneByOrFail(User, { id: userId }),
  }),
];
