import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import type { Identity } from '../../src/auth/identity.js';
import { createSession } from '../../src/auth/session.service.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer({
  environment: { SIGN_UP_EMAIL_DOMAINS: 'northwind.example, Acme.example' },
});

function signIn(claims: Partial<Identity>) {
  const defaults = { iss: 'urn:issuer', sub: randomUUID(), email_verified: true };
  return createSession(server.dependencies, { ...defaults, ...claims });
}

describe('SIGN_UP_EMAIL_DOMAINS', () => {
  it.each(['maya@northwind.example', 'Dana@ACME.example'])('admits %s', async email => {
    await expect(signIn({ email })).resolves.toHaveProperty('sessionToken');
  });

  it.each([
    ['another domain', { email: 'maya@other.example' }],
    ['a domain with a listed suffix', { email: 'maya@not-northwind.example' }],
    ['a subdomain', { email: 'maya@guests.northwind.example' }],
    ['an unverified address', { email: 'maya@northwind.example', email_verified: false }],
    ['a token without an address', {}],
  ])('refuses %s', async (_name, claims) => {
    await expect(signIn(claims)).rejects.toMatchObject({ code: 'sign_up_not_allowed' });
  });

  it('does not apply to an existing user', async () => {
    const { user } = await signIn({ sub: 'theo', email: 'theo@northwind.example' });

    const session = await signIn({ sub: 'theo', email: 'theo@other.example' });

    expect(session.user.id).toBe(user.id);
  });
});
