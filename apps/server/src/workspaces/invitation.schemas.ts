import { z } from 'zod';

import { handleSchema } from '../account/account.schemas.js';
import { personSchema } from '../auth/auth.schemas.js';
import { idSchema } from '../http/common.schemas.js';

export const invitationSchema = z
  .object({ workspaceId: idSchema, workspaceName: z.string(), owner: personSchema })
  .meta({ id: 'Invitation' });

export type Invitation = z.output<typeof invitationSchema>;

export const newInvitationSchema = z.object({ handle: handleSchema });
