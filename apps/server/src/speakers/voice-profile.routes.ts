import { defineRoute, type Route } from '../http/route.js';
import { newVoiceProfileSchema, voiceProfileSchema } from './speaker.schemas.js';
import { deleteVoiceProfile, hasVoiceProfile, saveVoiceProfile } from './voice-profile.service.js';

export const voiceProfileRoutes: Route[] = [
  defineRoute({
    operationId: 'getVoiceProfile',
    method: 'get',
    path: '/me/voice-profile',
    summary: 'Check whether the user has a voice profile',
    tags: ['Account'],
    response: voiceProfileSchema,
    handle: async (dependencies, { userId }) => ({
      isSaved: await hasVoiceProfile(dependencies, userId),
    }),
  }),
  defineRoute({
    operationId: 'saveVoiceProfile',
    method: 'put',
    path: '/me/voice-profile',
    summary: "Save the user's voice from a context in which they are identified",
    tags: ['Account'],
    body: newVoiceProfileSchema,
    handle: (dependencies, { userId, body }) =>
      saveVoiceProfile(dependencies, userId, body.contextId),
  }),
  defineRoute({
    operationId: 'deleteVoiceProfile',
    method: 'delete',
    path: '/me/voice-profile',
    summary: "Erase the user's voice profile",
    tags: ['Account'],
    handle: (dependencies, { userId }) => deleteVoiceProfile(dependencies, userId),
  }),
];
