import { agentJobs } from '../agent/agent.jobs.js';
import { importJobs } from '../imports/import.jobs.js';
import { processingJobs } from '../processing/processing.jobs.js';
import { storageJobs } from '../storage/storage.jobs.js';
import type { Job } from './job.js';

export const jobs: Job[] = [...processingJobs, ...storageJobs, ...importJobs, ...agentJobs];
