import { z } from 'zod';

import type { Queue } from '../jobs/job.js';

export interface AgentPayload {
  chatId: string;
  /** The member whose agent replies. */
  memberId: string;
  /** The message that mentioned the agent or started its timer. */
  sequence: number;
}

const QUEUE_OPTIONS: Omit<Queue<AgentPayload>, 'name'> = {
  payloadSchema: z.object({ chatId: z.uuid(), memberId: z.uuid(), sequence: z.int() }),
  getTimeoutSeconds: config => (config.languageModel ? 10 * 60 : 30),
  retryLimit: 3,
};

export const agentMentionQueue: Queue<AgentPayload> = { name: 'agent-mention', ...QUEUE_OPTIONS };

export const agentTimerQueue: Queue<AgentPayload> = { name: 'agent-timer', ...QUEUE_OPTIONS };
