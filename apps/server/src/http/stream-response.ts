import { pipeline } from 'node:stream/promises';

import type { Response } from 'express';

/** Writes `body` with backpressure. A client that disconnects, as on a seek, is not an error. */
export async function streamResponse(
  response: Response,
  body: AsyncIterable<string | Uint8Array>
): Promise<void> {
  try {
    await pipeline(body, response);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      throw error;
    }
  }
}
