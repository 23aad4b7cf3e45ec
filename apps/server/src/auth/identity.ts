import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import { createTextSchema } from '../http/common.schemas.js';
import { UnauthorizedError } from '../http/errors.js';

/** A malformed profile claim counts as absent, so that it cannot block sign-in. */
const profileClaimSchema = createTextSchema(1, 320).optional().catch(undefined);

const identitySchema = z.object({
  iss: z.string(),
  sub: z.string(),
  name: profileClaimSchema,
  preferred_username: profileClaimSchema,
  email: profileClaimSchema,
  email_verified: z.boolean().optional().catch(undefined),
});

/** The claims of a verified OpenID Connect identity token. */
export type Identity = z.output<typeof identitySchema>;

export type VerifyIdentityToken = (identityToken: string) => Promise<Identity>;

export interface TrustedIssuer {
  issuer: string;
  audiences: string[];
  getKey: JWTVerifyGetKey;
}

/** jose's codes for a key set that could not be fetched or parsed; the token itself may be valid. */
const KEY_SET_ERROR_CODES = ['ERR_JOSE_GENERIC', 'ERR_JWKS_TIMEOUT', 'ERR_JWKS_INVALID'];

export async function verifyIdentity(
  { issuer, audiences, getKey }: TrustedIssuer,
  identityToken: string
): Promise<Identity> {
  try {
    const { payload } = await jwtVerify(identityToken, getKey, {
      issuer,
      audience: audiences,
      requiredClaims: ['sub', 'exp'],
    });
    return identitySchema.parse(payload);
  } catch (error) {
    if (error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(error.code)) {
      throw new UnauthorizedError(`identityToken is invalid: ${error.message}`);
    }
    throw error;
  }
}
