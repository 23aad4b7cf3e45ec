import { z } from 'zod';

import { createTextSchema, idSchema } from '../http/common.schemas.js';

export const segmentSchema = z
  .object({
    id: idSchema,
    contextId: idSchema,
    index: z.int(),
    speakerId: idSchema,
    speaker: z.string().meta({ description: 'Display name' }),
    startMs: z.int(),
    endMs: z.int(),
    text: z.string(),
  })
  .meta({ id: 'Segment' });

export type SegmentView = z.output<typeof segmentSchema>;

export const segmentChangesSchema = z
  .object({ text: createTextSchema(1, 10_000), speakerId: idSchema })
  .partial()
  .meta({ id: 'SegmentChanges' });

export type SegmentChanges = z.output<typeof segmentChangesSchema>;

export const textReplacementSchema = z
  .object({ searchText: createTextSchema(1, 60), replacementText: createTextSchema(1, 60) })
  .meta({ id: 'TextReplacement' });

export type TextReplacement = z.output<typeof textReplacementSchema>;

export const replacementResultSchema = z.object({ changedSegmentCount: z.int() });

export type ReplacementResult = z.output<typeof replacementResultSchema>;
