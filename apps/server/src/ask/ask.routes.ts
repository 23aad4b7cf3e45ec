import { ratingChangeSchema } from '../citations/answer.schemas.js';
import { idParamsSchema } from '../http/common.schemas.js';
import { createPageSchema } from '../http/pagination.js';
import { defineRoute, type Route } from '../http/route.js';
import { searchQuerySchema, searchResultSchema } from '../retrieval/search.schemas.js';
import { searchSegments } from '../retrieval/search.service.js';
import {
  askHistoryQuerySchema,
  askScopeSchema,
  askTurnSchema,
  newQuestionSchema,
  suggestionsSchema,
} from './ask.schemas.js';
import { askQuestion, listAskTurns, listSuggestions, rateAskTurn } from './ask.service.js';

export const askRoutes: Route[] = [
  defineRoute({
    operationId: 'askQuestion',
    method: 'post',
    path: '/ask',
    summary: 'Answer a question from the contexts that the user can read',
    tags: ['Ask'],
    body: newQuestionSchema,
    response: askTurnSchema,
    handle: (dependencies, { userId, body }) => askQuestion(dependencies, userId, body),
  }),
  defineRoute({
    operationId: 'listAskSuggestions',
    method: 'get',
    path: '/ask/suggestions',
    summary: 'Suggest questions that have an answer in the scope',
    tags: ['Search'],
    query: askScopeSchema,
    response: suggestionsSchema,
    handle: async (dependencies, { userId, query }) => ({
      suggestions: await listSuggestions(dependencies, userId, query),
    }),
  }),
  defineRoute({
    operationId: 'listAskTurns',
    method: 'get',
    path: '/ask-turns',
    summary: "List the user's questions and answers, newest first",
    tags: ['Ask'],
    query: askHistoryQuerySchema,
    response: createPageSchema(askTurnSchema),
    handle: (dependencies, { userId, query }) => listAskTurns(dependencies, userId, query),
  }),
  defineRoute({
    operationId: 'rateAskTurn',
    method: 'put',
    path: '/ask-turns/:id/rating',
    summary: 'Rate an answer',
    tags: ['Ask'],
    params: idParamsSchema,
    body: ratingChangeSchema,
    handle: (dependencies, { userId, params, body }) =>
      rateAskTurn(dependencies, userId, params.id, body.rating),
  }),
  defineRoute({
    operationId: 'searchSegments',
    method: 'get',
    path: '/search',
    summary: 'Find segments by word prefixes, newest context first',
    tags: ['Search'],
    query: searchQuerySchema,
    response: searchResultSchema,
    handle: (dependencies, { userId, query }) => searchSegments(dependencies, userId, query),
  }),
];
