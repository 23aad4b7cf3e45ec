import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { createOidcVerifier, parseOidcConfig } from '../../src/auth/oidc-verifier.js';
import { startApi, type RunningApi } from '../../src/http/api.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';
import { startOidcProvider } from './local-oidc-provider.js';

const CLIENT_ID = 'saidso';
const server = useTestServer();
const provider = await startOidcProvider([CLIENT_ID, 'other-client']);
const verifyIdentityToken = createOidcVerifier({ issuer: provider.issuer, audiences: [CLIENT_ID] });
let productionApi: RunningApi;

beforeAll(async () => {
  productionApi = await startApi({ config: server.config, verifyIdentityToken });
});

afterAll(async () => {
  provider.close();
  await productionApi.close();
});

function createSession(identityToken: string) {
  return supertest(productionApi.url).post('/auth/session').send({ identityToken });
}

describe('POST /auth/session with an OpenID provider', () => {
  it("creates the user from the token's claims", async () => {
    const response = await createSession(await provider.signIn(CLIENT_ID, 'Maya.O'));

    expect(response.body.user).toMatchObject({ handle: 'maya.o', displayName: 'Maya Okafor' });
  });

  it('creates one personal workspace under concurrent first sign-ins', async () => {
    const identityToken = await provider.signIn(CLIENT_ID, 'concurrent');

    const [session] = await Promise.all(
      Array.from({ length: 8 }, () => createSession(identityToken).expect(200))
    );

    const workspaces = await supertest(productionApi.url)
      .get('/workspaces')
      .auth(session?.body.sessionToken, { type: 'bearer' });
    expect(workspaces.body.items).toMatchObject([{ name: 'Personal', isPersonal: true }]);
  });

  it('treats the same subject of another issuer as another user', async () => {
    await createUser({ handle: 'sam' });

    const response = await createSession(await provider.signIn(CLIENT_ID, 'sam'));

    expect(response.body.user.handle).toBe('sam2');
  });

  it('refuses a token for another audience', async () => {
    const response = await createSession(await provider.signIn('other-client', 'maya'));

    expect(response.status).toBe(401);
  });

  it('refuses a token of another provider', async () => {
    const otherProvider = await startOidcProvider([CLIENT_ID]);
    onTestFinished(() => void otherProvider.close());

    const response = await createSession(await otherProvider.signIn(CLIENT_ID, 'maya'));

    expect(response.status).toBe(401);
  });

  it('refuses text that is not a token', async () => {
    expect((await createSession('not-a-token')).status).toBe(401);
  });

  it('refuses an expired token', async () => {
    const identityToken = await provider.signIn(CLIENT_ID, 'maya');
    vi.setSystemTime(Date.now() + 3_600_000);
    onTestFinished(() => void vi.useRealTimers());

    await expect(verifyIdentityToken(identityToken)).rejects.toThrow('"exp" claim');
  });
});

describe('the production API', () => {
  it('has no test logins', async () => {
    const response = await supertest(productionApi.url)
      .post('/dev/identity-tokens')
      .send({ handle: 'maya', displayName: 'Maya' });

    expect(response.status).toBe(404);
  });

  it('requires OIDC_ISSUER', () => {
    expect(() => parseOidcConfig({ OIDC_AUDIENCE: CLIENT_ID })).toThrow('OIDC_ISSUER');
  });
});
