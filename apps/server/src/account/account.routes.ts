import { userSchema } from '../auth/auth.schemas.js';
import { defineRoute, type Route } from '../http/route.js';
import { deleteAccount } from './account-deletion.service.js';
import { profileChangesSchema } from './account.schemas.js';
import { updateProfile } from './profile.service.js';

export const accountRoutes: Route[] = [
  defineRoute({
    operationId: 'updateProfile',
    method: 'patch',
    path: '/me',
    summary: "Change the user's name or handle",
    tags: ['Account', 'Members'],
    body: profileChangesSchema,
    response: userSchema,
    handle: (dependencies, { userId, body }) => updateProfile(dependencies, userId, body),
  }),
  defineRoute({
    operationId: 'deleteAccount',
    method: 'delete',
    path: '/me',
    summary: "Erase the user's account, contexts, audio, messages and sessions",
    tags: [],
    handle: (dependencies, { userId }) => deleteAccount(dependencies, userId),
  }),
];
