import { z } from 'zod';

import { createTextSchema, idSchema, timestampSchema } from '../http/common.schemas.js';

export const spaceSchema = z
  .object({
    id: idSchema,
    workspaceId: idSchema,
    name: z.string(),
    createdBy: idSchema.nullable(),
    contextCount: z.int().meta({ description: 'Covers only the contexts that the user can read' }),
    lastContextAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Space' });

export type SpaceView = z.output<typeof spaceSchema>;

export const spaceChangesSchema = z.object({ name: createTextSchema(1, 60) });

export const newSpaceSchema = spaceChangesSchema.extend({ workspaceId: idSchema });

export type NewSpace = z.output<typeof newSpaceSchema>;
