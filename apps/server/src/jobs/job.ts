import type { z } from 'zod';

import type { Config } from '../config.js';
import type { Dependencies } from '../dependencies.js';
import type { Summarizer } from '../summarization/summarization.types.js';
import type { Transcriber } from '../transcription/transcription.types.js';

export interface WorkerDependencies extends Dependencies {
  transcriber: Transcriber;
  summarizer: Summarizer;
}

export interface Queue<Payload extends object = object> {
  name: string;
  /** Payloads hold ids only, never user text. */
  payloadSchema: z.ZodType<Payload>;
  /** A job that is still active after this time counts as failed, which covers a killed worker. */
  getTimeoutSeconds: (config: Config) => number;
  retryLimit: number;
}

export interface EnqueueOptions {
  /** Higher values run first; the default is 0. */
  priority?: number;
  startAfter?: Date;
}

export type JobHandler<Payload> = (
  dependencies: WorkerDependencies,
  payload: Payload
) => Promise<void>;

export interface Job<Payload extends object = object> {
  queue: Queue<Payload>;
  /** Must be idempotent: a job can be delivered more than once. */
  handle: JobHandler<Payload>;
  /** Runs after the last attempt has failed. */
  handleFailure?: JobHandler<Payload>;
}

/** Binds handlers to a queue, and validates each stored payload before they receive it. */
export function defineJob<Payload extends object>(job: Job<Payload>): Job {
  const { queue, handle, handleFailure } = job;
  const addValidation =
    (handler: JobHandler<Payload>): JobHandler<object> =>
    (dependencies, payload) =>
      handler(dependencies, queue.payloadSchema.parse(payload));
  return {
    queue,
    handle: addValidation(handle),
    handleFailure: handleFailure && addValidation(handleFailure),
  };
}

export function getDeadLetterName(queue: Queue): string {
  return `${queue.name}-failed`;
}
