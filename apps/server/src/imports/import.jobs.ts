import { IsNull } from 'typeorm';

import { defineJob, type Job } from '../jobs/job.js';
import { decodeAudioQueue } from '../processing/processing.queues.js';
import { failContext } from '../processing/progress.js';
import { decodeImportedAudio } from './audio/audio-decoding.service.js';

export const importJobs: Job[] = [
  defineJob({
    queue: decodeAudioQueue,
    handle: decodeImportedAudio,
    handleFailure: (dependencies, { contextId }) =>
      failContext(dependencies, { id: contextId, chunkCount: IsNull() }, 'decoding_failed'),
  }),
];
