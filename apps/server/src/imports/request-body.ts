import type { IncomingMessage } from 'node:http';

import { ApiError, BadRequestError } from '../http/errors.js';

/** Streams a non-empty body of at most `maxBytes`. A larger declared length is refused unread. */
export async function* readRequestBody(
  request: IncomingMessage,
  maxBytes: number
): AsyncGenerator<Buffer> {
  assertSize(Number(request.headers['content-length'] ?? 0), maxBytes);
  let byteCount = 0;
  try {
    // Destroying the request would close the socket before the error response is sent.
    for await (const part of request.iterator({
      destroyOnReturn: false,
    }) as AsyncIterable<Buffer>) {
      byteCount += part.length;
      assertSize(byteCount, maxBytes);
      yield part;
    }
  } catch (error) {
    throw request.readableAborted
      ? new BadRequestError('upload_aborted', `body ended after ${byteCount} bytes`)
      : error;
  } finally {
    request.resume();
  }
  if (byteCount === 0) {
    throw new BadRequestError('empty_file', 'file is empty (0 bytes)');
  }
}

function assertSize(byteCount: number, maxBytes: number): void {
  if (byteCount > maxBytes) {
    const message = `file is too large: its size exceeds the limit of ${maxBytes / 2 ** 20} MB`;
    throw new ApiError(413, 'file_too_large', message);
  }
}
