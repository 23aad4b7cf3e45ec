import { z } from 'zod';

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
const STEP_LIMITS = { timeoutSeconds: 50, retryLimit: 1 };
const SUMMARY_LIMITS = { ...STEP_LIMITS, languageModelTimeoutSeconds: 30 * 60 };

export const decodeAudioQueue: Queue<ContextPayload> = {
  name: 'decode-audio',
  payloadSchema: z.object({ contextId: z.uuid() }),
  ...STEP_LIMITS,
};

export const transcribeQueue: Queue<TranscriptionPayload> = {
  name: 'transcribe',
  payloadSchema: z.object({ contextId: z.uuid(), chunkIndex: z.int() }),
  ...STEP_LIMITS,
};

export const summarizeQueue: Queue<ContextPayload> = {
  name: 'summarize',
  payloadSchema: z.object({ contextId: z.uuid() }),
  ...SUMMARY_LIMITS,
};

export const regenerateSummaryQueue: Queue<RegenerationPayload> = {
  name: 'regenerate-summary',
  payloadSchema: z.object({ contextId: z.uuid(), type: z.enum(CONVERSATION_TYPES) }),
  ...SUMMARY_LIMITS,
};
