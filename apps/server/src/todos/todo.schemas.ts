import { z } from 'zod';

import { personSchema } from '../auth/auth.schemas.js';
import { conversationTypeSchema } from '../contexts/context.schemas.js';
import { booleanQuerySchema, idSchema, timestampSchema } from '../http/common.schemas.js';
import { workspacePageQuerySchema } from '../http/pagination.js';
import { memberPageQuerySchema } from '../workspaces/member-paging.js';

export const todoSchema = z
  .object({
    id: idSchema.meta({ description: 'Also the id of the commitment: edit it at /points/{id}' }),
    contextId: idSchema,
    contextTitle: z.string(),
    contextType: conversationTypeSchema,
    workspaceId: idSchema,
    ownerId: idSchema,
    text: z.string(),
    sourceSegmentId: idSchema,
    dueDate: z.iso.date().nullable(),
    done: z.boolean(),
    doneAt: timestampSchema.nullable(),
    isPrivate: z.boolean(),
  })
  .meta({ id: 'Todo' });

export type TodoView = z.output<typeof todoSchema>;

export const listTodosQuerySchema = workspacePageQuerySchema.extend({
  done: booleanQuerySchema.optional(),
});

export type ListTodosQuery = z.output<typeof listTodosQuerySchema>;

export const todoCandidateSchema = z
  .object({
    contextId: idSchema,
    contextTitle: z.string(),
    contextType: conversationTypeSchema,
    startedAt: timestampSchema,
    commitments: z.array(
      z.object({ id: idSchema, text: z.string(), speakerId: idSchema, speakerName: z.string() })
    ),
  })
  .meta({ id: 'TodoCandidate' });

export type TodoCandidate = z.output<typeof todoCandidateSchema>;

export const MAX_OPEN_TODO_COUNT = 100;

export const teamMemberSchema = personSchema
  .extend({ openTodoCount: z.int().meta({ description: `Capped at ${MAX_OPEN_TODO_COUNT}` }) })
  .meta({ id: 'TeamTodoMember' });

export type TeamMember = z.output<typeof teamMemberSchema>;

export const listTeamMembersQuerySchema = memberPageQuerySchema.extend({ workspaceId: idSchema });

export type ListTeamMembersQuery = z.output<typeof listTeamMembersQuerySchema>;

export const teamTodoSchema = z
  .object({
    id: idSchema,
    text: z.string(),
    dueDate: z.iso.date().nullable(),
    source: z
      .object({
        contextId: idSchema,
        contextTitle: z.string(),
        contextType: conversationTypeSchema,
        sourceSegmentId: idSchema,
      })
      .nullable()
      .meta({ description: 'Null when the viewer cannot read the context' }),
  })
  .meta({ id: 'TeamTodo' });

export type TeamTodo = z.output<typeof teamTodoSchema>;

export const listTeamTodosQuerySchema = workspacePageQuerySchema.extend({ memberId: idSchema });

export type ListTeamTodosQuery = z.output<typeof listTeamTodosQuerySchema>;
