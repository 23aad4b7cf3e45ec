import { z } from 'zod';

import { idSchema, timestampSchema } from '../http/common.schemas.js';
import { AVATAR_COLORS } from './avatar-colors.js';

export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_HANDLE_LENGTH = 40;

/** What teammates see of a user. */
export const personSchema = z
  .object({
    id: idSchema,
    handle: z.string(),
    displayName: z.string(),
    avatarColor: z.enum(AVATAR_COLORS).meta({ id: 'AvatarColor' }),
  })
  .meta({ id: 'Person' });

export type Person = z.output<typeof personSchema>;

export const userSchema = personSchema.extend({ createdAt: timestampSchema }).meta({ id: 'User' });

export const createSessionSchema = z.object({ identityToken: z.string().min(1).max(16_384) });

export const sessionSchema = z
  .object({ sessionToken: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export type SessionView = z.output<typeof sessionSchema>;

export const signedUrlSchema = z
  .object({
    path: z.string().meta({ description: "Signed path and query, relative to the server's URL" }),
    expiresAt: timestampSchema,
  })
  .meta({ id: 'SignedUrl' });

export type SignedUrl = z.output<typeof signedUrlSchema>;

export const signatureQuerySchema = z.object({ signature: z.string().max(1024) });
