import { defineJob, type Job } from '../jobs/job.js';
import { regenerateSummaryQueue, summarizeQueue, transcribeQueue } from './processing.queues.js';
import { failContext } from './progress.js';
import { keepSummary, regenerateSummary } from './regeneration.service.js';
import { summarizeContext } from './summarization.service.js';
import { transcribeChunk } from './transcription.service.js';

export const processingJobs: Job[] = [
  defineJob({
    queue: transcribeQueue,
    handle: transcribeChunk,
    handleFailure: (dependencies, { contextId, chunkIndex }) =>
      failContext(
        dependencies,
        { id: contextId, nextChunkIndex: chunkIndex, hasTranscript: false },
        'transcription_failed'
      ),
  }),
  defineJob({
    queue: summarizeQueue,
    handle: summarizeContext,
    handleFailure: (dependencies, { contextId }) =>
      failContext(dependencies, { id: contextId, status: 'processing' }, 'summarization_failed'),
  }),
  defineJob({
    queue: regenerateSummaryQueue,
    handle: regenerateSummary,
    handleFailure: keepSummary,
  }),
];
