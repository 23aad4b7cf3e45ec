/** Captures are 16 kHz mono 16-bit PCM. Every duration and limit derives from a byte count. */
export const SAMPLE_RATE_HZ = 16_000;
export const BYTES_PER_SAMPLE = 2;
export const BYTES_PER_SECOND = SAMPLE_RATE_HZ * BYTES_PER_SAMPLE;

export const CHUNK_BYTES = 60 * BYTES_PER_SECOND;
export const MIN_CAPTURE_BYTES = 5 * BYTES_PER_SECOND;
export const MAX_CAPTURE_BYTES = 4 * 60 * 60 * BYTES_PER_SECOND;

export function getDurationMs(byteCount: number): number {
  return Math.floor((byteCount * 1000) / BYTES_PER_SECOND);
}
