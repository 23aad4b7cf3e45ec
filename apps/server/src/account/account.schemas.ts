import { z } from 'zod';

import { MAX_DISPLAY_NAME_LENGTH, MAX_HANDLE_LENGTH } from '../auth/auth.schemas.js';
import { createTextSchema } from '../http/common.schemas.js';

export const handleSchema = z
  .string()
  .trim()
  .max(MAX_HANDLE_LENGTH)
  .regex(/^[A-Za-z0-9._-]+$/, 'must consist of letters, digits, ".", "_" and "-"')
  .toLowerCase();

export const profileChangesSchema = z
  .object({ displayName: createTextSchema(1, MAX_DISPLAY_NAME_LENGTH), handle: handleSchema })
  .partial();

export type ProfileChanges = z.output<typeof profileChangesSchema>;
