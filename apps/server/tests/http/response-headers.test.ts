import { describe, expect, it } from 'vitest';

import { useTestServer } from '../support/test-server.js';
import { createAnonymousApi, createUser } from '../support/users.js';

useTestServer();

async function getResponseId(requestId: string) {
  const response = await createAnonymousApi().get('/health').set('X-Request-Id', requestId);
  return response.get('X-Request-Id');
}

describe('X-Request-Id', () => {
  it("repeats the proxy's id", async () => {
    expect(await getResponseId('proxy-request-1')).toBe('proxy-request-1');
  });

  it('replaces a malformed id with a UUID', async () => {
    expect(await getResponseId('not an id')).toMatch(/^[0-9a-f-]{36}$/);
  });
});

describe('Cache-Control', () => {
  it('is no-store, so that a phone keeps no response after sign-out', async () => {
    const response = await (await createUser()).api.get('/me');

    expect(response.get('Cache-Control')).toBe('no-store');
  });
});
