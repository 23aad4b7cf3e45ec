import { createPageSchema, workspacePageQuerySchema } from '../http/pagination.js';
import { defineRoute, type Route } from '../http/route.js';
import { listTeamMembers, listTeamTodos } from './team-todo.service.js';
import {
  listTeamMembersQuerySchema,
  listTeamTodosQuerySchema,
  listTodosQuerySchema,
  teamMemberSchema,
  teamTodoSchema,
  todoCandidateSchema,
  todoSchema,
} from './todo.schemas.js';
import { listTodoCandidates, listTodos } from './todo.service.js';

export const todoRoutes: Route[] = [
  defineRoute({
    operationId: 'listTodos',
    method: 'get',
    path: '/todos',
    summary: "List the user's to-dos by due date, undated ones last",
    tags: ['Todos'],
    query: listTodosQuerySchema,
    response: createPageSchema(todoSchema),
    handle: (dependencies, { userId, query }) => listTodos(dependencies, userId, query),
  }),
  defineRoute({
    operationId: 'listTodoCandidates',
    method: 'get',
    path: '/todos/candidates',
    summary: 'List the open commitments of contexts in which the user is not identified yet',
    tags: ['Todos'],
    query: workspacePageQuerySchema,
    response: createPageSchema(todoCandidateSchema),
    handle: (dependencies, { userId, query }) => listTodoCandidates(dependencies, userId, query),
  }),
  defineRoute({
    operationId: 'listTeamTodoMembers',
    method: 'get',
    path: '/team-todos/members',
    summary: 'List members by name, those with open to-dos that are not private first',
    tags: ['Todos', 'Members'],
    query: listTeamMembersQuerySchema,
    response: createPageSchema(teamMemberSchema),
    handle: (dependencies, { userId, query }) => listTeamMembers(dependencies, userId, query),
  }),
  defineRoute({
    operationId: 'listTeamTodos',
    method: 'get',
    path: '/team-todos',
    summary: "List a member's open to-dos that are not private",
    tags: ['Todos'],
    query: listTeamTodosQuerySchema,
    response: createPageSchema(teamTodoSchema),
    handle: (dependencies, { userId, query }) => listTeamTodos(dependencies, userId, query),
  }),
];
