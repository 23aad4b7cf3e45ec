import { z } from 'zod';

import type { Config } from '../config.js';
import type { Queue } from '../jobs/job.js';
import { CONVERSATION_TYPES, type ConversationType } from '../summarization/conversation-types.js';

export interface ContextPayload {
  contextId: string;
}

export interface TranscriptionPayload extends ContextPayload {
  /** A `chunkIndex` equal to the context's `chunkCount` requests finalization. */
  chunkIndex: number;
}

export interface RegenerationPayload extends ContextPayload {
  type: ConversationType;
}

/** Two attempts of 50 s end every step, successful or failed, within 2 minutes. */
const STEP_TIMEOUT_SECONDS = 50;
const STEP_RETRY_LIMIT = 1;
const LANGUAGE_MODEL_SUMMARY_TIMEOUT_SECONDS = 30 * 60;
/** Lets the worker detect an inference timeout before the job expires. */
const INFERENCE_TIMEOUT_MARGIN_SECONDS = 5;

export const decodeAudioQueue: Queue<ContextPayload> = {
  name: 'decode-audio',
  payloadSchema: z.object({ contextId: z.uuid() }),
  getTimeoutSeconds: () => STEP_TIMEOUT_SECONDS,
  retryLimit: STEP_RETRY_LIMIT,
};

export const transcribeQueue: Queue<TranscriptionPayload> = {
  name: 'transcribe',
  payloadSchema: z.object({ contextId: z.uuid(), chunkIndex: z.int() }),
  getTimeoutSeconds: config =>
    Math.ceil(config.speechTimeoutMs / 1000) + INFERENCE_TIMEOUT_MARGIN_SECONDS,
  retryLimit: STEP_RETRY_LIMIT,
};

export const summarizeQueue: Queue<ContextPayload> = {
  name: 'summarize',
  payloadSchema: z.object({ contextId: z.uuid() }),
  getTimeoutSeconds: getSummaryTimeoutSeconds,
  retryLimit: STEP_RETRY_LIMIT,
};

export const regenerateSummaryQueue: Queue<RegenerationPayload> = {
  name: 'regenerate-summary',
  payloadSchema: z.object({ contextId: z.uuid(), type: z.enum(CONVERSATION_TYPES) }),
  getTimeoutSeconds: getSummaryTimeoutSeconds,
  retryLimit: STEP_RETRY_LIMIT,
};

function getSummaryTimeoutSeconds(config: Config): number {
  return config.languageModel ? LANGUAGE_MODEL_SUMMARY_TIMEOUT_SECONDS : STEP_TIMEOUT_SECONDS;
}
