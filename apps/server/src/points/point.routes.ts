import { idParamsSchema } from '../http/common.schemas.js';
import { defineRoute, type Route } from '../http/route.js';
import { newPointSchema, pointChangesSchema, pointSchema } from './point.schemas.js';
import { createPoint, deletePoint, updatePoint } from './point.service.js';

export const pointRoutes: Route[] = [
  defineRoute({
    operationId: 'createPoint',
    method: 'post',
    path: '/contexts/:id/points',
    summary: 'Add a summary point, a decision or a commitment',
    tags: ['Contexts', 'Todos'],
    params: idParamsSchema,
    body: newPointSchema,
    response: pointSchema,
    handle: (dependencies, { userId, params, body }) =>
      createPoint(dependencies, userId, params.id, body),
  }),
  defineRoute({
    operationId: 'updatePoint',
    method: 'patch',
    path: '/points/:id',
    summary: 'Edit a point; a to-do has the id of its commitment',
    tags: ['Contexts', 'Todos'],
    params: idParamsSchema,
    body: pointChangesSchema,
    response: pointSchema,
    handle: (dependencies, { userId, params, body }) =>
      updatePoint(dependencies, userId, params.id, body),
  }),
  defineRoute({
    operationId: 'deletePoint',
    method: 'delete',
    path: '/points/:id',
    summary: 'Remove a point and its to-do',
    tags: ['Contexts', 'Todos'],
    params: idParamsSchema,
    handle: (dependencies, { userId, params }) => deletePoint(dependencies, userId, params.id),
  }),
];
