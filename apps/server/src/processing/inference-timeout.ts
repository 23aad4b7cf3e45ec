import type { Transcriber } from '../transcription/transcription.types.js';

/** Below the transcription queue's timeout, so that the worker notices before the job expires. */
export const INFERENCE_TIMEOUT_MS = 45_000;

export function addInferenceTimeout(
  transcriber: Transcriber,
  timeoutMs: number,
  onTimeout: () => void
): Transcriber {
  return {
    transcribeAudio(input) {
      let timer: NodeJS.Timeout;
      const timeout = new Promise<never>((_resolve, reject) => {
        timer = setTimeout(() => {
          reject(new Error(`transcribeAudio exceeded timeoutMs ${timeoutMs}`));
          onTimeout();
        }, timeoutMs);
      });
      return Promise.race([transcriber.transcribeAudio(input), timeout]).finally(() =>
        clearTimeout(timer)
      );
    },
  };
}
