import type { Request, Response } from 'express';

import { ApiError } from '../http/errors.js';
import { streamResponse } from '../http/stream-response.js';
import type { WavFile } from './wav-file.js';

const UNSATISFIABLE_RANGE = -1;

/** Sends the first requested range, or the whole file when the Range header is absent or malformed. */
export async function sendWavFile(
  request: Request,
  response: Response,
  file: WavFile
): Promise<void> {
  const ranges = request.range(file.byteCount);
  if (ranges === UNSATISFIABLE_RANGE) {
    response.set('Content-Range', `bytes */${file.byteCount}`);
    const message = `Range lies outside the file's ${file.byteCount} bytes`;
    throw new ApiError(416, 'range_not_satisfiable', message);
  }
  const range = Array.isArray(ranges) ? ranges[0] : undefined;
  if (range) {
    response
      .status(206)
      .set('Content-Range', `bytes ${range.start}-${range.end}/${file.byteCount}`);
  }
  const startByte = range?.start ?? 0;
  const endByte = range ? range.end + 1 : file.byteCount;
  // A browser saves an attachment; a player ignores the header.
  response.attachment(file.fileName).set({
    'Accept-Ranges': 'bytes',
    'Content-Length': endByte - startByte,
    'Content-Type': 'audio/wav',
  });
  await streamResponse(response, file.readRange({ startByte, endByte }));
}
