export const WAV_HEADER_BYTES = 44;

/** Returns the samples of a WAV file that has the canonical header, as the fixtures and the API do. */
export function getWavPcm(wav: Buffer) {
  return wav.subarray(WAV_HEADER_BYTES);
}
