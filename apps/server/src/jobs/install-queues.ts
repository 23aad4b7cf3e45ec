import PgBoss from 'pg-boss';

import { getDeadLetterName } from './job.js';
import { jobs } from './jobs.js';

/** Creates or upgrades the pg-boss schema, and creates the queues that do not exist. */
export async function installQueues(databaseUrl: string): Promise<void> {
  const boss = new PgBoss({ connectionString: databaseUrl, supervise: false, schedule: false });
  await boss.start();
  try {
    for (const { queue, handleFailure } of jobs) {
      const deadLetter = handleFailure && getDeadLetterName(queue);
      if (deadLetter) {
        await boss.createQueue(deadLetter);
      }
      await boss.createQueue(queue.name, { name: queue.name, ...(deadLetter && { deadLetter }) });
    }
  } finally {
    await boss.stop({ graceful: false });
  }
}
