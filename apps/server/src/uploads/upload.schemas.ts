import { z } from 'zod';

import { noteSchema } from '../contexts/context.schemas.js';
import { idSchema, timestampInputSchema, timeZoneSchema } from '../http/common.schemas.js';
import { MAX_CHUNK_COUNT } from '../transcription/audio-format.js';

const MAX_CHUNK_INDEX = MAX_CHUNK_COUNT - 1;

export const newContextSchema = z
  .object({
    id: idSchema,
    workspaceId: idSchema,
    spaceId: idSchema.nullish(),
    startedAt: timestampInputSchema,
    timeZone: timeZoneSchema,
    isPrivate: z.boolean().nullish().meta({ description: 'Omit to let the summary decide' }),
    note: noteSchema.optional(),
  })
  .meta({ id: 'NewContext' });

export type NewContext = z.output<typeof newContextSchema>;

export const chunkParamsSchema = z.object({
  id: idSchema,
  chunkIndex: z.coerce
    .number()
    .int()
    .min(0)
    .max(MAX_CHUNK_INDEX, {
      error: issue => `${String(issue.input)} exceeds the maximum of ${MAX_CHUNK_INDEX}`,
    }),
});

export const finishSchema = z.object({ chunkCount: z.int().min(1).max(MAX_CHUNK_COUNT) });
