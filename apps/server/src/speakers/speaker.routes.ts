import { idParamsSchema, type CacheTag } from '../http/common.schemas.js';
import { defineRoute, type Route } from '../http/route.js';
import {
  mergeSpeakerSchema,
  newSpeakerSchema,
  ownSpeakerSchema,
  speakerChangesSchema,
  speakerSchema,
} from './speaker.schemas.js';
import { createSpeaker, mergeSpeaker, setOwnSpeaker, updateSpeaker } from './speaker.service.js';

const SPEAKER_TAGS: CacheTag[] = ['Contexts', 'Segments', 'Todos'];

export const speakerRoutes: Route[] = [
  defineRoute({
    operationId: 'createSpeaker',
    method: 'post',
    path: '/contexts/:id/speakers',
    summary: 'Add a speaker to whom segments can be reassigned',
    tags: ['Contexts'],
    params: idParamsSchema,
    body: newSpeakerSchema,
    response: speakerSchema,
    handle: (dependencies, { userId, params, body }) =>
      createSpeaker(dependencies, userId, params.id, body.name ?? null),
  }),
  defineRoute({
    operationId: 'updateSpeaker',
    method: 'patch',
    path: '/speakers/:id',
    summary: 'Name a speaker, or link it to a member',
    tags: SPEAKER_TAGS,
    params: idParamsSchema,
    body: speakerChangesSchema,
    response: speakerSchema,
    handle: (dependencies, { userId, params, body }) =>
      updateSpeaker(dependencies, userId, params.id, body),
  }),
  defineRoute({
    operationId: 'mergeSpeaker',
    method: 'post',
    path: '/speakers/:id/merge',
    summary: 'Merge a speaker into another speaker of the same context',
    tags: SPEAKER_TAGS,
    params: idParamsSchema,
    body: mergeSpeakerSchema,
    response: speakerSchema,
    handle: (dependencies, { userId, params, body }) =>
      mergeSpeaker(dependencies, userId, params.id, body.targetSpeakerId),
  }),
  defineRoute({
    operationId: 'setOwnSpeaker',
    method: 'put',
    path: '/contexts/:id/own-speaker',
    summary: "Confirm which speaker is the user; that speaker's commitments become to-dos",
    tags: SPEAKER_TAGS,
    params: idParamsSchema,
    body: ownSpeakerSchema,
    handle: (dependencies, { userId, params, body }) =>
      setOwnSpeaker(dependencies, userId, params.id, body.speakerId),
  }),
];
