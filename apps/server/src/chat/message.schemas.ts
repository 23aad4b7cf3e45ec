import { z } from 'zod';

import { personSchema } from '../auth/auth.schemas.js';
import { answerDetailsSchema } from '../citations/answer.schemas.js';
import { createTextSchema, idSchema, timestampSchema } from '../http/common.schemas.js';
import { limitSchema } from '../http/pagination.js';

export const sequenceSchema = z.int32().min(0);

export const mentionSchema = z
  .object({
    userId: idSchema,
    isAgent: z.boolean().meta({ description: "True when it names the member's agent" }),
    text: createTextSchema(1, 120).meta({ description: 'The part of `body` that is the mention' }),
  })
  .meta({ id: 'Mention', outputId: 'StoredMention' });

export type Mention = z.output<typeof mentionSchema>;

export const messageSchema = z
  .object({
    id: idSchema,
    chatId: idSchema,
    sequence: sequenceSchema,
    clientId: z.string(),
    authorId: idSchema.nullable().meta({ description: "Null after the account's deletion" }),
    author: personSchema.nullable(),
    isAgent: z.boolean(),
    agentOfUserId: idSchema.nullable(),
    body: z.string(),
    mentions: z.array(mentionSchema),
    createdAt: timestampSchema,
    ...answerDetailsSchema.shape,
    answerStatus: answerDetailsSchema.shape.answerStatus.nullable(),
  })
  .meta({ id: 'Message' });

export type MessageView = z.output<typeof messageSchema>;

export const listMessagesQuerySchema = z.object({
  before: z
    .string()
    .regex(/^\d{1,9}$/)
    .meta({ description: 'The `nextCursor` of the previous page' })
    .transform(Number)
    .optional(),
  limit: limitSchema,
});

export type ListMessagesQuery = z.output<typeof listMessagesQuerySchema>;
