import { z } from 'zod';

import { timestampSchema } from '../http/common.schemas.js';

export const audioUrlSchema = z
  .object({
    path: z.string().meta({ description: "Signed path and query, relative to the server's URL" }),
    expiresAt: timestampSchema,
  })
  .meta({ id: 'AudioUrl' });

export type AudioUrl = z.output<typeof audioUrlSchema>;

export const audioQuerySchema = z.object({ signature: z.string().max(1024) });
