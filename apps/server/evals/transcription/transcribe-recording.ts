import { BYTES_PER_MS, MAX_CHUNK_BYTES } from '../../src/transcription/audio-format.js';
import type { SpeechPiece, Transcriber } from '../../src/transcription/transcription.types.js';

/** Feeds a whole recording to `transcriber` as the worker does: chunk by chunk, then a final call. */
export async function transcribeRecording(
  transcriber: Transcriber,
  pcm: Buffer,
  chunkBytes = MAX_CHUNK_BYTES
): Promise<SpeechPiece[]> {
  const pieces: SpeechPiece[] = [];
  const chunkCount = Math.ceil(pcm.length / chunkBytes);
  let startMs = 0;
  for (let callIndex = 0; callIndex <= chunkCount; callIndex++) {
    const result = await transcriber.transcribeAudio({
      pcm: pcm.subarray(startMs * BYTES_PER_MS, (callIndex + 1) * chunkBytes),
      startMs,
      isFinal: callIndex === chunkCount,
    });
    pieces.push(...result.pieces);
    startMs = result.transcribedUntilMs;
  }
  return pieces;
}
