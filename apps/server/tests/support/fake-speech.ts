import { BYTES_PER_MS } from '../../src/transcription/audio-format.js';
import type { Transcriber } from '../../src/transcription/transcription.types.js';

/** Returns PCM that holds `text` as UTF-8 bytes, which `fakeTranscriber` reads back. */
export function encodeSpeech(text: string, durationMs = 1000) {
  const pcm = Buffer.alloc(durationMs * BYTES_PER_MS);
  pcm.write(text);
  return pcm;
}

/** Returns the text of `encodeSpeech` as one piece of one speaker, and carries nothing over. */
export const fakeTranscriber: Transcriber = {
  transcribeAudio({ pcm, startMs }) {
    const endMs = startMs + Math.floor(pcm.length / BYTES_PER_MS);
    const text = pcm.toString('utf8', 0, Math.max(pcm.indexOf(0), 0));
    const pieces = text ? [{ startMs, endMs, text, voiceFeatures: Buffer.alloc(0) }] : [];
    return Promise.resolve({ pieces, transcribedUntilMs: endMs });
  },
};
