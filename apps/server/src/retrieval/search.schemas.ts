import { z } from 'zod';

import { citationSchema, textRangeSchema } from '../citations/answer.schemas.js';
import { createTextSchema, idSchema } from '../http/common.schemas.js';
import { workspacePageQuerySchema } from '../http/pagination.js';
import { MAX_QUESTION_LENGTH } from './retrieval.constants.js';

export const searchQuerySchema = workspacePageQuerySchema.extend({
  query: createTextSchema(0, MAX_QUESTION_LENGTH),
  spaceId: idSchema.optional(),
  contextId: idSchema.optional(),
});

export type SearchQuery = z.output<typeof searchQuerySchema>;

const searchMatchSchema = citationSchema
  .omit({ canOpen: true })
  .extend({ highlights: z.array(textRangeSchema) })
  .meta({ id: 'SearchMatch' });

export type SearchMatch = z.output<typeof searchMatchSchema>;

const titleMatchSchema = citationSchema
  .pick({ contextId: true, contextTitle: true, contextType: true, contextStartedAt: true })
  .meta({ id: 'TitleMatch' });

export type TitleMatch = z.output<typeof titleMatchSchema>;

export const searchResultSchema = z.object({
  items: z.array(searchMatchSchema),
  nextCursor: z.string().nullable(),
  titleMatches: z
    .array(titleMatchSchema)
    .meta({ description: 'The newest contexts whose title or tags match; first page only' }),
});

export type SearchResult = z.output<typeof searchResultSchema>;
