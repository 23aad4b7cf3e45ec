import { z } from 'zod';

import { createTextSchema, idSchema, timestampSchema } from '../http/common.schemas.js';
import { INVITE_CODE_LENGTH } from './workspace.constants.js';

export const inviteSchema = z
  .object({ id: idSchema, workspaceId: idSchema, code: z.string(), expiresAt: timestampSchema })
  .meta({ id: 'Invite' });

export const inviteCodeSchema = z.object({
  code: createTextSchema(INVITE_CODE_LENGTH, INVITE_CODE_LENGTH).toUpperCase(),
});
