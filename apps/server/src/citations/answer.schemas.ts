import { z } from 'zod';

import { conversationTypeSchema } from '../contexts/context.schemas.js';
import { idSchema, timestampSchema } from '../http/common.schemas.js';
import { RATINGS } from './answer.constants.js';

const ratingSchema = z.enum(RATINGS).meta({ id: 'Rating' });

export const textRangeSchema = z
  .object({ start: z.int(), end: z.int() })
  .meta({ id: 'TextRange', description: 'UTF-16 offsets; `end` is exclusive' });

export const citationSchema = z
  .object({
    contextId: idSchema,
    segmentId: idSchema,
    quote: z.string().meta({ description: 'The current text of the segment' }),
    speakerName: z.string(),
    isViewerSpeaking: z.boolean(),
    startMs: z.int(),
    contextTitle: z.string(),
    contextType: conversationTypeSchema,
    contextStartedAt: timestampSchema,
    canOpen: z.boolean().meta({ description: 'False when the viewer cannot read the context' }),
  })
  .meta({ id: 'Citation' });

/** What an AskTurn and an agent's Message carry beside the answer's text. */
export const answerDetailsSchema = z.object({
  answerStatus: z.enum(['answered', 'not_found', 'source_removed']).meta({ id: 'AnswerStatus' }),
  emphasis: z.array(textRangeSchema).meta({ description: 'The key phrases of the text, in order' }),
  citations: z.array(citationSchema),
  rating: ratingSchema,
});

export type AnswerDetails = z.output<typeof answerDetailsSchema>;

export const ratingChangeSchema = z.object({ rating: ratingSchema }).meta({ id: 'RatingChange' });
