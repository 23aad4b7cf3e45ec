import { z } from 'zod';

import { personSchema } from '../auth/auth.schemas.js';
import { idParamsSchema, idSchema } from '../http/common.schemas.js';

export const memberSchema = personSchema
  .extend({ role: z.enum(['owner', 'member']), agentAutoReply: z.boolean() })
  .meta({ id: 'Member' });

export type Member = z.output<typeof memberSchema>;

export const memberParamsSchema = idParamsSchema.extend({ userId: idSchema });

export const membershipChangesSchema = z.object({ agentAutoReply: z.boolean() });

export type MembershipChanges = z.output<typeof membershipChangesSchema>;
