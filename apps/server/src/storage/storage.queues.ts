import { z } from 'zod';

import type { Queue } from '../jobs/job.js';

export const deleteAudioQueue: Queue<{ audioKey: string }> = {
  name: 'delete-audio',
  payloadSchema: z.object({ audioKey: z.uuid() }),
  getTimeoutSeconds: () => 60,
  // With exponential backoff, the attempts outlast a storage outage of several days.
  retryLimit: 25,
};
