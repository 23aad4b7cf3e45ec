import { z } from 'zod';

import { personSchema } from '../auth/auth.schemas.js';
import { MAX_TAG_LENGTH } from '../contexts/context.constants.js';
import { contextListItemSchema } from '../contexts/context.schemas.js';
import { createTextSchema, idSchema, timestampSchema } from '../http/common.schemas.js';
import { normalizeWords } from '../summarization/text/whole-words.js';

export const topicShareSchema = z
  .object({
    id: idSchema,
    workspaceId: idSchema,
    topic: z.string(),
    active: z.boolean(),
    recipient: personSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'TopicShare' });

export type TopicShareView = z.output<typeof topicShareSchema>;

export const newTopicShareSchema = z.object({
  workspaceId: idSchema,
  recipientId: idSchema,
  topic: createTextSchema(1, MAX_TAG_LENGTH).refine(
    topic => normalizeWords(topic) !== '',
    'must contain a letter or digit'
  ),
});

export type NewTopicShare = z.output<typeof newTopicShareSchema>;

export const topicShareChangesSchema = z.object({ active: z.boolean() });

export const approvalSchema = z
  .object({
    id: idSchema,
    topic: z.string(),
    recipient: personSchema,
    context: contextListItemSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'Approval', description: 'A pending share request' });

export type Approval = z.output<typeof approvalSchema>;

export const contextShareSchema = z
  .object({ id: idSchema, state: z.enum(['pending', 'approved']), recipient: personSchema })
  .meta({ id: 'ContextShare' });

export type ContextShare = z.output<typeof contextShareSchema>;

export const newContextShareSchema = z.object({ recipientId: idSchema });

export const inboxItemSchema = z
  .object({
    id: idSchema,
    topic: z.string().nullable(),
    sender: personSchema,
    context: contextListItemSchema,
    sharedAt: timestampSchema,
    isRead: z.boolean(),
  })
  .meta({ id: 'InboxItem', description: 'An approved share request' });

export type InboxItem = z.output<typeof inboxItemSchema>;

export const sharingCountsSchema = z
  .object({ pendingCount: z.int(), unreadCount: z.int() })
  .meta({ id: 'SharingCounts', description: 'Each count stops at 100' });

export type SharingCounts = z.output<typeof sharingCountsSchema>;
