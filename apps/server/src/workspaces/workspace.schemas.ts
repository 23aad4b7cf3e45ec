import { z } from 'zod';

import { createTextSchema, idSchema, timestampSchema } from '../http/common.schemas.js';
import { MAX_MOVED_CONTEXT_COUNT } from './workspace.constants.js';

export const workspaceSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    ownerId: idSchema,
    isPersonal: z.boolean(),
    memberCount: z.int(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Workspace' });

export type WorkspaceView = z.output<typeof workspaceSchema>;

export const workspaceNameSchema = z.object({ name: createTextSchema(1, 60) });

export const workspaceTransferSchema = z.object({ newOwnerId: idSchema });

export const contextMoveSchema = z.object({
  contextIds: z.array(idSchema).min(1).max(MAX_MOVED_CONTEXT_COUNT),
  workspaceId: idSchema.meta({ description: 'The destination' }),
});

export type ContextMove = z.output<typeof contextMoveSchema>;
