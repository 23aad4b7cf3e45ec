import { defineJob, type Job } from '../jobs/job.js';
import { agentMentionQueue, agentTimerQueue } from './agent.queues.js';
import { discardTimer, sendAutoReply } from './auto-reply.service.js';
import { replyToMention } from './mention-reply.service.js';

export const agentJobs: Job[] = [
  defineJob({ queue: agentMentionQueue, handle: replyToMention }),
  defineJob({ queue: agentTimerQueue, handle: sendAutoReply, handleFailure: discardTimer }),
];
