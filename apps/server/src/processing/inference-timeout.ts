import type { Transcriber } from '../transcription/transcription.types.js';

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
