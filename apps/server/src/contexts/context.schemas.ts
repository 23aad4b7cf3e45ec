import { z } from 'zod';

import { personSchema } from '../auth/auth.schemas.js';
import {
  booleanQuerySchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../http/common.schemas.js';
import { workspacePageQuerySchema } from '../http/pagination.js';
import { pointSchema, sectionSchema } from '../points/point.schemas.js';
import { speakerSchema } from '../speakers/speaker.schemas.js';
import { CONVERSATION_TYPES } from '../summarization/conversation-types.js';
import {
  CONTEXT_SOURCES,
  CONTEXT_STATUSES,
  FAILURE_REASONS,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
} from './context.constants.js';

export const conversationTypeSchema = z.enum(CONVERSATION_TYPES).meta({ id: 'ConversationType' });

export const noteSchema = createTextSchema(0, 10_000);

export const contextListItemSchema = z
  .object({
    id: idSchema,
    workspaceId: idSchema,
    spaceId: idSchema.nullable(),
    ownerId: idSchema,
    title: z.string(),
    type: conversationTypeSchema,
    status: z.enum(CONTEXT_STATUSES).meta({ id: 'ContextStatus' }),
    failureReason: z.enum(FAILURE_REASONS).meta({ id: 'FailureReason' }).nullable(),
    startedAt: timestampSchema,
    timeZone: z.string(),
    durationSec: z.int(),
    topicTags: z.array(z.string()),
    isPrivate: z.boolean(),
    chunkCount: z.int().nullable().meta({ description: 'Null until the capture is finished' }),
    receivedChunkCount: z.int(),
    processedChunkCount: z.int(),
  })
  .meta({ id: 'ContextListItem' });

export type ContextListItem = z.output<typeof contextListItemSchema>;

export const contextSchema = contextListItemSchema
  .extend({
    owner: personSchema,
    spaceName: z.string().nullable(),
    source: z.enum(CONTEXT_SOURCES),
    note: z.string().nullable().meta({ description: 'Null for everyone but the owner' }),
    isPrivacyAuto: z.boolean(),
    hasAudio: z.boolean().meta({ description: 'False for everyone but the owner' }),
    hasSpeech: z.boolean(),
    needsSpeakerConfirmation: z.boolean(),
    isSummaryPending: z.boolean(),
    missingChunkIndexes: z.array(z.int()),
    canFinishPartially: z.boolean(),
    sections: z.array(sectionSchema).meta({ description: "The type's sections, in order" }),
    speakers: z.array(speakerSchema),
    points: z.array(pointSchema),
  })
  .meta({ id: 'Context' });

export type ContextView = z.output<typeof contextSchema>;

export const listContextsQuerySchema = workspacePageQuerySchema.extend({
  spaceId: idSchema.optional(),
  isOwned: booleanQuerySchema.optional(),
});

export type ListContextsQuery = z.output<typeof listContextsQuerySchema>;

export const contextChangesSchema = z
  .object({
    title: createTextSchema(1, MAX_TITLE_LENGTH),
    type: conversationTypeSchema,
    spaceId: idSchema.nullable(),
    isPrivate: z.boolean(),
    note: noteSchema,
    topicTags: z.array(createTextSchema(1, MAX_TAG_LENGTH)).max(30),
  })
  .partial()
  .meta({ id: 'ContextChanges' });

export type ContextChanges = z.output<typeof contextChangesSchema>;
