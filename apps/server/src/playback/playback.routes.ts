import { signatureQuerySchema, signedUrlSchema } from '../auth/auth.schemas.js';
import { idParamsSchema } from '../http/common.schemas.js';
import { definePublicRoute, defineRoute, type Route } from '../http/route.js';
import { createAudioUrl, openAudioFile } from './playback.service.js';
import { sendWavFile } from './range-response.js';

export const playbackRoutes: Route[] = [
  defineRoute({
    operationId: 'createAudioUrl',
    method: 'post',
    path: '/contexts/:id/audio-url',
    summary: "Sign a URL that plays the owner's recording for 15 minutes",
    tags: [],
    params: idParamsSchema,
    response: signedUrlSchema,
    handle: (dependencies, { userId, sessionId, params }) =>
      createAudioUrl(dependencies, { userId, sessionId }, params.id),
  }),
  definePublicRoute({
    operationId: 'streamAudio',
    method: 'get',
    path: '/contexts/:id/audio.wav',
    summary: 'Stream the recording through a signed URL; supports Range',
    tags: [],
    params: idParamsSchema,
    query: signatureQuerySchema,
    responseTypes: ['audio/wav'],
    handle: async (dependencies, { params, query, request, response }) =>
      sendWavFile(request, response, await openAudioFile(dependencies, params.id, query.signature)),
  }),
];
