import { z } from 'zod';

import { MAX_DISPLAY_NAME_LENGTH } from '../auth/auth.schemas.js';
import { createTextSchema, idSchema } from '../http/common.schemas.js';

const nameSchema = createTextSchema(1, MAX_DISPLAY_NAME_LENGTH);

export const speakerSchema = z
  .object({
    id: idSchema,
    label: z.string(),
    name: z.string().nullable(),
    displayName: z.string(),
    userId: idSchema.nullable().meta({ description: 'The member who is this speaker' }),
  })
  .meta({ id: 'Speaker' });

export type SpeakerView = z.output<typeof speakerSchema>;

export const newSpeakerSchema = z.object({ name: nameSchema.nullish() });

export const speakerChangesSchema = z
  .object({ name: nameSchema.nullable(), userId: idSchema.nullable() })
  .partial()
  .meta({ id: 'SpeakerChanges' });

export type SpeakerChanges = z.output<typeof speakerChangesSchema>;

export const mergeSpeakerSchema = z.object({ targetSpeakerId: idSchema });

export const ownSpeakerSchema = z.object({
  speakerId: idSchema.nullable().meta({ description: 'Null when the user did not speak' }),
});

export const voiceProfileSchema = z.object({ isSaved: z.boolean() });

export const newVoiceProfileSchema = z.object({ contextId: idSchema });
