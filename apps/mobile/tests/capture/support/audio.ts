import { BYTES_PER_SECOND } from '../../../src/capture/audioFormat';
import { Buffer, hash, randomBytes } from './nodeModules';

/** Random bytes, so that any loss, repetition or reordering changes the digest. */
export function createAudio(durationSec: number): Uint8Array {
  return randomBytes(Math.round(durationSec * BYTES_PER_SECOND));
}

export function createSilence(durationSec: number) {
  return new Uint8Array(durationSec * BYTES_PER_SECOND);
}

/** A comparable summary of concatenated audio, which keeps megabytes out of a failure message. */
export function digestAudio(...parts: Uint8Array[]) {
  const audio = Buffer.concat(parts);
  return { durationSec: audio.length / BYTES_PER_SECOND, sha256: hash('sha256', audio) };
}
