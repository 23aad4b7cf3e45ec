import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  timestampInputSchema,
  timeZoneSchema,
} from '../http/common.schemas.js';

export const importQuerySchema = z.object({
  workspaceId: idSchema,
  fileName: createTextSchema(1, 255).meta({ description: 'Its extension selects audio or text' }),
  startedAt: timestampInputSchema,
  timeZone: timeZoneSchema,
});

export type ImportQuery = z.output<typeof importQuerySchema>;
