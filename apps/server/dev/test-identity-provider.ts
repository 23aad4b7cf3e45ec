import { randomBytes } from 'node:crypto';

import { json, Router } from 'express';
import { SignJWT } from 'jose';
import { z } from 'zod';

import { verifyIdentity, type Identity, type VerifyIdentityToken } from '../src/auth/identity.js';
import { createTextSchema } from '../src/http/common.schemas.js';
import { parseInput } from '../src/http/parse-input.js';
import { TEST_ACCOUNTS } from './test-accounts.js';

const ISSUER = 'urn:saidso:test-identity-provider';
const AUDIENCE = 'saidso-dev';

const loginSchema = z.object({
  handle: createTextSchema(1, 100).toLowerCase(),
  displayName: createTextSchema(1, 100),
});

export interface TestIdentityProvider {
  router: Router;
  verifyIdentityToken: VerifyIdentityToken;
}

export function createTestIdentity({
  handle,
  displayName,
}: z.output<typeof loginSchema>): Identity {
  return { iss: ISSUER, sub: handle, preferred_username: handle, name: displayName };
}

/** Signs an identity token for any handle, without a password. */
export function createTestIdentityProvider(): TestIdentityProvider {
  const signingKey = randomBytes(32);
  const router = Router();

  router.get('/dev/accounts', (_request, response) => {
    response.json({ items: TEST_ACCOUNTS, nextCursor: null });
  });
  router.post('/dev/identity-tokens', json(), async (request, response) => {
    const identity = createTestIdentity(parseInput(loginSchema, request.body, 'body'));
    const identityToken = await new SignJWT(identity)
      .setProtectedHeader({ alg: 'HS256' })
      .setAudience(AUDIENCE)
      .setExpirationTime('10m')
      .sign(signingKey);
    response.json({ identityToken });
  });

  const trustedIssuer = { issuer: ISSUER, audiences: [AUDIENCE], getKey: () => signingKey };
  return { router, verifyIdentityToken: token => verifyIdentity(trustedIssuer, token) };
}
