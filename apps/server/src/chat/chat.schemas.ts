import { z } from 'zod';

import { personSchema } from '../auth/auth.schemas.js';
import { createTextSchema, idSchema, timestampSchema } from '../http/common.schemas.js';
import { messageSchema, sequenceSchema } from './message.schemas.js';

/** Unread messages are counted among this many of a chat's newest, which bounds the query. */
export const MAX_UNREAD_COUNT = 100;

const titleSchema = createTextSchema(1, 60);

const participantSchema = personSchema
  .extend({
    isActive: z.boolean().meta({ description: 'False after leaving the workspace' }),
    agentAutoReply: z.boolean(),
  })
  .meta({ id: 'ChatParticipant' });

export type ParticipantView = z.output<typeof participantSchema>;

export const chatSchema = z
  .object({
    id: idSchema,
    workspaceId: idSchema,
    title: z.string().nullable(),
    isGroup: z.boolean(),
    participantIds: z.array(idSchema),
    participants: z.array(participantSchema),
    lastMessage: messageSchema.nullable(),
    lastActivityAt: timestampSchema,
    lastReadSequence: sequenceSchema,
    unreadCount: z.int().max(MAX_UNREAD_COUNT),
  })
  .meta({ id: 'Chat' });

export type ChatView = z.output<typeof chatSchema>;

export const unreadCountSchema = z.object({ unreadCount: z.int() });

export const createChatSchema = z.object({
  workspaceId: idSchema,
  participantIds: z.array(idSchema).min(1).max(100),
  title: titleSchema.optional().meta({ description: 'Applies to a group only' }),
});

export type CreateChatInput = z.output<typeof createChatSchema>;

export const renameChatSchema = z.object({ title: titleSchema.nullable() });
