import { defineJob, type Job } from '../jobs/job.js';
import { deleteAudioQueue } from './storage.queues.js';

export const storageJobs: Job[] = [
  defineJob({
    queue: deleteAudioQueue,
    handle: ({ storage }, { audioKey }) => storage.deleteAll(audioKey),
  }),
];
