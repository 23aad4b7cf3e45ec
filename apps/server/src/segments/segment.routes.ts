import { idParamsSchema } from '../http/common.schemas.js';
import { createPageSchema } from '../http/pagination.js';
import { defineRoute, type Route } from '../http/route.js';
import {
  replacementResultSchema,
  segmentChangesSchema,
  segmentSchema,
  textReplacementSchema,
} from './segment.schemas.js';
import { listSegments, updateSegment } from './segment.service.js';
import { replaceText } from './text-replacement.service.js';

export const segmentRoutes: Route[] = [
  defineRoute({
    operationId: 'listSegments',
    method: 'get',
    path: '/contexts/:id/segments',
    summary: 'List every segment of a context',
    tags: ['Segments'],
    params: idParamsSchema,
    response: createPageSchema(segmentSchema),
    handle: (dependencies, { userId, params }) => listSegments(dependencies, userId, params.id),
  }),
  defineRoute({
    operationId: 'updateSegment',
    method: 'patch',
    path: '/segments/:id',
    summary: "Correct a segment's text or speaker",
    tags: ['Contexts', 'Segments', 'Todos'],
    params: idParamsSchema,
    body: segmentChangesSchema,
    response: segmentSchema,
    handle: (dependencies, { userId, params, body }) =>
      updateSegment(dependencies, userId, params.id, body),
  }),
  defineRoute({
    operationId: 'replaceText',
    method: 'post',
    path: '/contexts/:id/replacements',
    summary: 'Replace a misrecognized name throughout a context, by whole words in any case',
    tags: ['Contexts', 'Segments', 'Todos'],
    params: idParamsSchema,
    body: textReplacementSchema,
    response: replacementResultSchema,
    handle: (dependencies, { userId, params, body }) =>
      replaceText(dependencies, userId, params.id, body),
  }),
];
