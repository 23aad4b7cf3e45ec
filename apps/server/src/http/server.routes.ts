import { z } from 'zod';

import { readSpeechLanguage } from '../transcription/model-files.js';
import { checkHealth } from './health.js';
import { definePublicRoute, defineRoute, type Route } from './route.js';

export const serverRoutes: Route[] = [
  definePublicRoute({
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    summary: 'Check that the API can reach its database',
    tags: ['Server'],
    response: z.object({ status: z.literal('ok') }),
    handle: checkHealth,
  }),
  defineRoute({
    operationId: 'getServerInfo',
    method: 'get',
    path: '/server-info',
    summary: 'Get the language that the speech model recognizes',
    tags: ['Server'],
    response: z.object({ speechLanguage: z.string().nullable() }),
    handle: async ({ config }) => ({
      speechLanguage: await readSpeechLanguage(config.speech.recognizerDirectory),
    }),
  }),
];
