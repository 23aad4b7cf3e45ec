import { z } from 'zod';

import { chatServerEventSchemas } from '../chat/chat-event.schemas.js';
import { cacheTagSchema, idSchema } from '../http/common.schemas.js';

const notificationSchema = z
  .object({
    kind: z.enum([
      'context_ready',
      'approval_requested',
      'share_received',
      'invitation',
      'message',
      'agent_replied',
    ]),
    workspaceId: idSchema,
    title: z.string(),
    body: z.string(),
    contextId: idSchema.optional(),
    chatId: idSchema.optional(),
  })
  .meta({ id: 'PushMessage' });

const cacheInvalidationSchema = z
  .object({ tags: z.array(cacheTagSchema), contextId: z.uuid().optional() })
  .meta({ id: 'CacheInvalidation' });

/** The payload of each event that the server emits, by event name. */
export const serverEventsSchema = z
  .object({
    'cache:invalidate': cacheInvalidationSchema,
    'notification:new': notificationSchema,
    ...chatServerEventSchemas,
  })
  .meta({ id: 'ServerEvents' });

export type ServerEvents = z.output<typeof serverEventsSchema>;
