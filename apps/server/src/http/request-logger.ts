import { randomUUID } from 'node:crypto';

import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

import { serializeError } from '../logger.js';

const REQUEST_ID_PATTERN = /^[\w-]{8,64}$/;

/** Logs each request without its headers and query string, which hold tokens and user text. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    genReqId(request: Request, response) {
      const proxyRequestId = request.get('X-Request-Id') ?? '';
      const requestId = REQUEST_ID_PATTERN.test(proxyRequestId) ? proxyRequestId : randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    wrapSerializers: false,
    serializers: {
      req: ({ id, method, path }: Request) => ({ id, method, path }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      err: serializeError,
    },
  });
}
