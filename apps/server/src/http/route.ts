import type { Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';

import type { VerifyIdentityToken } from '../auth/identity.js';
import type { Caller } from '../auth/session.service.js';
import type { Dependencies } from '../dependencies.js';
import type { CacheTag } from './common.schemas.js';
import { parseInput } from './parse-input.js';

export interface ApiDependencies extends Dependencies {
  verifyIdentityToken: VerifyIdentityToken;
}

/** One declaration gives validation, handler types, response filtering and the OpenAPI entry. */
interface RouteContract<Params = unknown, Query = unknown, Body = unknown, Result = unknown> {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  /** The cache tags that a GET provides, or that another method invalidates. */
  tags: CacheTag[];
  params?: z.ZodType<Params> & z.ZodObject;
  query?: z.ZodType<Query> & z.ZodObject;
  body?: z.ZodType<Body>;
  /** The request body is `application/octet-stream`, which the handler reads from `request`. */
  hasBinaryBody?: boolean;
  /** Fields outside this schema are dropped. Without it and `responseTypes`, the status is 204. */
  response?: z.ZodType<Result>;
  /** Content types of a response that the handler writes to `response` itself. */
  responseTypes?: string[];
  /** Creates middleware that runs after authentication. */
  createMiddleware?: (dependencies: ApiDependencies) => RequestHandler;
}

interface PublicRouteInput<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

type Handler<Input, Result> = (dependencies: ApiDependencies, input: Input) => Promise<Result>;

export interface Route extends RouteContract {
  isPublic: boolean;
  serveRequest: (
    dependencies: ApiDependencies,
    request: Request,
    response: Response
  ) => Promise<void>;
}

/** Declares a route that requires a session. The handler also receives `userId` and `sessionId`. */
export function defineRoute<Params, Query, Body, Result = void>(
  contract: RouteContract<Params, Query, Body, Result> & {
    handle: Handler<PublicRouteInput<Params, Query, Body> & Caller, NoInfer<Result>>;
  }
): Route {
  const route = definePublicRoute<Params, Query, Body, Result>({
    ...contract,
    handle: (dependencies, input) =>
      contract.handle(dependencies, { ...input, ...getCaller(input.response) }),
  });
  return { ...route, isPublic: false };
}

export function definePublicRoute<Params, Query, Body, Result = void>({
  handle,
  ...contract
}: RouteContract<Params, Query, Body, Result> & {
  handle: Handler<PublicRouteInput<Params, Query, Body>, NoInfer<Result>>;
}): Route {
  return {
    ...contract,
    isPublic: true,
    async serveRequest(dependencies, request, response) {
      const result = await handle(dependencies, {
        params: parseRequestPart<Params>(contract.params, request, 'params'),
        query: parseRequestPart<Query>(contract.query, request, 'query'),
        body: parseRequestPart(contract.body, request, 'body'),
        request,
        response,
      });
      if (contract.response) {
        response.json(contract.response.parse(result));
      } else if (!contract.responseTypes) {
        response.status(204).end();
      }
    },
  };
}

/** Returns the caller that the authentication middleware stored. */
export function getCaller(response: Response): Caller {
  return response.locals.caller as Caller;
}

function parseRequestPart<Output>(
  schema: z.ZodType<Output> | undefined,
  request: Request,
  part: 'params' | 'query' | 'body'
): Output {
  // Without a schema, `Output` is inferred as `unknown`.
  return schema ? parseInput(schema, request[part], part) : (undefined as Output);
}
