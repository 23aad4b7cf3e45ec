import { z } from 'zod';

import { answerDetailsSchema } from '../citations/answer.schemas.js';
import {
  createTextSchema,
  idSchema,
  timestampSchema,
  timeZoneSchema,
} from '../http/common.schemas.js';
import { workspacePageQuerySchema } from '../http/pagination.js';
import { MAX_QUESTION_LENGTH, SCOPE_KINDS } from '../retrieval/retrieval.constants.js';

const scopeKindSchema = z.enum(SCOPE_KINDS).meta({ id: 'AskScope' });

export const askScopeSchema = z.object({
  workspaceId: idSchema,
  scope: scopeKindSchema,
  scopeId: idSchema
    .nullish()
    .meta({ description: 'The Space or context; ignored for scope `all`' }),
});

export type AskScope = z.output<typeof askScopeSchema>;

export const newQuestionSchema = askScopeSchema
  .extend({
    question: createTextSchema(1, MAX_QUESTION_LENGTH),
    timeZone: timeZoneSchema,
    previousTurnId: idSchema.nullish().meta({ description: 'The turn that this may follow up on' }),
  })
  .meta({ id: 'NewQuestion' });

export type NewQuestion = z.output<typeof newQuestionSchema>;

export const askHistoryQuerySchema = workspacePageQuerySchema.extend({
  scopeId: idSchema.optional().meta({ description: 'Only the turns about this Space or context' }),
});

export type AskHistoryQuery = z.output<typeof askHistoryQuerySchema>;

export const askTurnSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    workspaceId: idSchema,
    scope: scopeKindSchema,
    scopeId: idSchema.nullable(),
    question: z.string(),
    answer: z.string(),
    ...answerDetailsSchema.shape,
    suggestions: z.array(z.string()).meta({ description: 'Follow-up questions that have answers' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AskTurn' });

export type AskTurnView = z.output<typeof askTurnSchema>;

export const suggestionsSchema = z.object({ suggestions: z.array(z.string()) });
