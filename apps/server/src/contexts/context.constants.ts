export { MAX_TITLE_LENGTH } from '../summarization/conversation-types.js';

export const MAX_TAG_LENGTH = 60;

export const CONTEXT_STATUSES = [
  'recording',
  'uploading',
  'processing',
  'ready',
  'failed',
] as const;
export type ContextStatus = (typeof CONTEXT_STATUSES)[number];

export const CONTEXT_SOURCES = ['capture', 'audio_import', 'transcript_import'] as const;
export type ContextSource = (typeof CONTEXT_SOURCES)[number];

export const FAILURE_REASONS = [
  'speech_models_missing',
  'decoding_failed',
  'transcription_failed',
  'summarization_failed',
] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];
