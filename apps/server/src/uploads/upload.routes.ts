import { raw } from 'express';

import { contextSchema } from '../contexts/context.schemas.js';
import { idParamsSchema } from '../http/common.schemas.js';
import { defineRoute, type Route } from '../http/route.js';
import { retryContext } from '../processing/retry.service.js';
import { MAX_CHUNK_BYTES } from '../transcription/audio-format.js';
import { createContext } from './capture.service.js';
import { uploadChunk } from './chunk.service.js';
import { finishContext, finishContextPartially } from './finish.service.js';
import { chunkParamsSchema, finishSchema, newContextSchema } from './upload.schemas.js';

export const uploadRoutes: Route[] = [
  defineRoute({
    operationId: 'createContext',
    method: 'post',
    path: '/contexts',
    summary: 'Start a capture under a client-generated id; idempotent',
    tags: ['Contexts'],
    body: newContextSchema,
    response: contextSchema,
    handle: (dependencies, { userId, body }) => createContext(dependencies, userId, body),
  }),
  defineRoute({
    operationId: 'uploadChunk',
    method: 'put',
    path: '/contexts/:id/chunks/:chunkIndex',
    summary: 'Upload at most 60 s of 16 kHz mono 16-bit little-endian PCM; idempotent',
    tags: [],
    params: chunkParamsSchema,
    hasBinaryBody: true,
    createMiddleware: () => raw({ limit: MAX_CHUNK_BYTES }),
    handle: (dependencies, { userId, params, request }) =>
      uploadChunk(dependencies, userId, params.id, params.chunkIndex, request.body),
  }),
  defineRoute({
    operationId: 'finishContext',
    method: 'post',
    path: '/contexts/:id/finish',
    summary: 'Declare the chunk count; the response names the missing chunks; idempotent',
    tags: ['Contexts'],
    params: idParamsSchema,
    body: finishSchema,
    response: contextSchema,
    handle: (dependencies, { userId, params, body }) =>
      finishContext(dependencies, userId, params.id, body.chunkCount),
  }),
  defineRoute({
    operationId: 'finishContextPartially',
    method: 'post',
    path: '/contexts/:id/finish-partially',
    summary: 'Finish with the audio received, after 24 h without a chunk',
    tags: ['Contexts'],
    params: idParamsSchema,
    response: contextSchema,
    handle: (dependencies, { userId, params }) =>
      finishContextPartially(dependencies, userId, params.id),
  }),
  defineRoute({
    operationId: 'retryContext',
    method: 'post',
    path: '/contexts/:id/retry',
    summary: 'Process a failed context again from its stored audio',
    tags: ['Contexts'],
    params: idParamsSchema,
    response: contextSchema,
    handle: (dependencies, { userId, params }) => retryContext(dependencies, userId, params.id),
  }),
];
