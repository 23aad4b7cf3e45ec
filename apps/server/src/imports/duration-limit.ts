import { BadRequestError } from '../http/errors.js';
import { MAX_DURATION_MS } from './import.constants.js';

/** Encoders pad a file by a fraction of a second. */
const TOLERANCE_MS = 500;

export function assertDurationWithinLimit(durationMs: number): void {
  if (durationMs > MAX_DURATION_MS + TOLERANCE_MS) {
    const message = `file is too long: its duration of ${Math.round(durationMs / 1000)} s exceeds the limit of 4 h`;
    throw new BadRequestError('file_too_long', message);
  }
}
