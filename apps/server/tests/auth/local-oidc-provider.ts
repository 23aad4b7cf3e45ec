import { hash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { exportJWK, generateKeyPair } from 'jose';
import Provider from 'oidc-provider';
import supertest from 'supertest';

const REDIRECT_URI = 'app.saidso.auth:/callback';

/** Starts a real OpenID provider on loopback, with one public client for each of `clientIds`. */
export async function startOidcProvider(clientIds: string[]) {
  const httpServer = createServer();
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const issuer = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  const { privateKey } = await generateKeyPair('RS256', { extractable: true });
  const provider = new Provider(issuer, {
    clients: clientIds.map(clientId => ({
      client_id: clientId,
      application_type: 'native',
      token_endpoint_auth_method: 'none',
      redirect_uris: [REDIRECT_URI],
    })),
    jwks: { keys: [await exportJWK(privateKey)] },
    claims: { openid: ['sub', 'name', 'preferred_username'] },
    ttl: { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 },
    findAccount: (_context, accountId) => ({
      accountId,
      claims: () => ({ sub: accountId, name: 'Maya Okafor', preferred_username: accountId }),
    }),
  });
  const handleRequest = provider.callback();
  httpServer.on('request', (request, response) => void handleRequest(request, response));

  return {
    issuer,
    signIn: (clientId: string, login: string) => runAuthorizationCodeFlow(issuer, clientId, login),
    close: () => httpServer.close(),
  };
}

/** Signs in with PKCE through the provider's login and consent pages; returns the identity token. */
async function runAuthorizationCodeFlow(issuer: string, clientId: string, login: string) {
  const browser = supertest.agent(issuer);
  const codeVerifier = randomBytes(32).toString('base64url');
  const client = { client_id: clientId, redirect_uri: REDIRECT_URI };
  const getLocation = (response: supertest.Response) => new URL(response.get('Location')!, issuer);

  let response = await browser.get('/auth').query({
    ...client,
    response_type: 'code',
    scope: 'openid',
    code_challenge: hash('sha256', codeVerifier, 'base64url'),
    code_challenge_method: 'S256',
  });
  for (const form of [{ prompt: 'login', login }, { prompt: 'consent' }]) {
    response = await browser.post(getLocation(response).pathname).type('form').send(form);
    response = await browser.get(getLocation(response).pathname);
  }
  const tokens = await browser
    .post('/token')
    .type('form')
    .send({
      ...client,
      grant_type: 'authorization_code',
      code: getLocation(response).searchParams.get('code'),
      code_verifier: codeVerifier,
    })
    .expect(200);
  return tokens.body.id_token as string;
}
