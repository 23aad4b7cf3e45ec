import { z } from 'zod';

import {
  createTextSchema,
  errorResponseSchema,
  idSchema,
  timeZoneSchema,
} from '../http/common.schemas.js';
import { mentionSchema, messageSchema, sequenceSchema } from './message.schemas.js';

const MAX_BODY_LENGTH = 4000;

export const sendMessageSchema = z.object({
  chatId: idSchema,
  clientId: createTextSchema(1, 64),
  body: createTextSchema(1, MAX_BODY_LENGTH),
  mentions: z.array(mentionSchema).max(50).optional(),
  addsMentionedMembers: z
    .boolean()
    .optional()
    .meta({ description: 'Confirms that mentioned members who are not in the chat join it' }),
  timeZone: timeZoneSchema.optional(),
});

export type SendMessageInput = z.output<typeof sendMessageSchema>;

export const readStateSchema = z.object({ chatId: idSchema, sequence: sequenceSchema });

export type ReadState = z.output<typeof readStateSchema>;

export const typingSchema = z.object({ chatId: idSchema });

export const acknowledgementSchema = z
  .discriminatedUnion('status', [
    z.object({
      status: z.literal('ok'),
      message: messageSchema.optional(),
    }),
    z.object({
      status: z
        .enum(['rejected', 'failed'])
        .meta({ description: 'A failed event can be retried; a rejected one would fail again' }),
      ...errorResponseSchema.shape,
    }),
  ])
  .meta({ id: 'Acknowledgement' });

export type Acknowledgement = z.output<typeof acknowledgementSchema>;

/** The payload of each chat event that the server emits, by event name. */
export const chatServerEventSchemas = {
  'message:new': messageSchema,
  'agent:reply': messageSchema,
  'chat:read': readStateSchema,
  typing: typingSchema.extend({ userId: idSchema }),
};

/** The payload of each event that the app emits, by event name. */
export const clientEventsSchema = z
  .object({ 'message:send': sendMessageSchema, 'chat:read': readStateSchema, typing: typingSchema })
  .meta({ id: 'ClientEvents' });
