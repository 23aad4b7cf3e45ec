import type { FailureReason } from '../api/api.generated';

export const FAILURE_TEXTS: Record<FailureReason, { title: string; message: string }> = {
  speech_models_missing: {
    title: 'Server isn’t ready',
    message: 'It has no speech models yet. The recording is safe: retry once they’re installed.',
  },
  decoding_failed: {
    title: 'Unreadable file',
    message: 'Saidso couldn’t read the audio. Retry, or import it in another format.',
  },
  transcription_failed: {
    title: 'Couldn’t transcribe',
    message: 'It stopped partway, but your recording is safe.',
  },
  summarization_failed: {
    title: 'Couldn’t write it up',
    message: 'The transcript is done, but the write-up isn’t. Nothing is lost, so you can retry.',
  },
};
