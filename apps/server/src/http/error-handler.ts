import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';

import { ApiError } from './errors.js';

/** The shape of the client errors that Express and its body parsers throw. */
const requestErrorSchema = z.object({
  status: z.int().min(400).max(499),
  limit: z.number().optional(),
  message: z.string(),
});

/** Maps any thrown value to an `ApiError`, and logs the unexpected ones. */
export function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const requestError = requestErrorSchema.safeParse(error).data;
  if (requestError?.status === 413) {
    const message = `request body exceeds the maximum of ${requestError.limit} bytes`;
    return new ApiError(413, 'payload_too_large', message);
  }
  if (requestError) {
    return new ApiError(requestError.status, 'invalid_request', requestError.message);
  }
  logger.error({ err: error }, 'unhandled error');
  return new ApiError(500, 'internal_error', 'internal server error');
}

export const handleError: ErrorRequestHandler = (error, request, response, next) => {
  const { status, code, message } = toApiError(error, request.log);
  if (response.headersSent) {
    next(error);
    return;
  }
  response.status(status).type('json').json({ error: { code, message } });
};
