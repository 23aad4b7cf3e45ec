/** All stored audio is 16 kHz mono 16-bit little-endian PCM. */
export const SAMPLE_RATE_HZ = 16_000;
export const BYTES_PER_SAMPLE = 2;
export const BYTES_PER_MS = (SAMPLE_RATE_HZ * BYTES_PER_SAMPLE) / 1000;
export const MAX_CHUNK_BYTES = 60_000 * BYTES_PER_MS;
/** Four hours of 60 s chunks. */
export const MAX_CHUNK_COUNT = 240;
