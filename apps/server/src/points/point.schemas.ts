import { z } from 'zod';

import { createTextSchema, dateSchema, idSchema, timestampSchema } from '../http/common.schemas.js';
import { SUMMARY_SECTIONS } from '../summarization/conversation-types.js';
import { POINT_KINDS } from './point.constants.js';

const kindSchema = z.enum(POINT_KINDS).meta({ id: 'PointKind' });
export const sectionSchema = z.enum(SUMMARY_SECTIONS).meta({ id: 'SummarySection' });
const textSchema = createTextSchema(1, 1000);

export const pointSchema = z
  .object({
    id: idSchema,
    contextId: idSchema,
    kind: kindSchema,
    section: sectionSchema.nullable(),
    text: z.string(),
    order: z.int(),
    sourceSegmentId: idSchema,
    sourceStartMs: z.int(),
    ownerSpeakerId: idSchema.nullable(),
    ownerName: z.string().nullable(),
    dueDate: z.iso.date().nullable(),
    done: z.boolean(),
    editedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Point' });

export type PointView = z.output<typeof pointSchema>;

export const newPointSchema = z
  .object({
    kind: kindSchema,
    text: textSchema,
    sourceSegmentId: idSchema,
    section: sectionSchema.optional().meta({ description: 'Summary points only' }),
    ownerSpeakerId: idSchema.nullish().meta({ description: 'Omit to assign it to the user' }),
    dueDate: dateSchema.nullish(),
  })
  .meta({ id: 'NewPoint' });

export type NewPoint = z.output<typeof newPointSchema>;

export const pointChangesSchema = z
  .object({
    text: textSchema,
    done: z.boolean(),
    ownerSpeakerId: idSchema.nullable(),
    dueDate: dateSchema.nullable(),
  })
  .partial()
  .meta({ id: 'PointChanges' });

export type PointChanges = z.output<typeof pointChangesSchema>;
