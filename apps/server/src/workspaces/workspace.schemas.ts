import { z } from 'zod';

import { idSchema, timestampSchema } from '../http/common.schemas.js';

export const workspaceSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    ownerId: idSchema,
    isPersonal: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Workspace' });
