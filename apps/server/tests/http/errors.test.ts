import { describe, expect, it } from 'vitest';

import { useTestServer } from '../support/test-server.js';
import { createAnonymousApi } from '../support/users.js';

useTestServer();

describe('the error format', () => {
  it('covers an unknown route', async () => {
    const response = await createAnonymousApi().get('/unknown');

    expect(response.body).toEqual({
      error: { code: 'route_not_found', message: 'route GET /unknown was not found' },
    });
  });

  it('covers an unsupported method, and names the supported ones', async () => {
    const response = await createAnonymousApi().put('/contexts');

    expect(response).toMatchObject({ status: 405, headers: { allow: 'POST, GET' } });
  });

  it('covers malformed JSON', async () => {
    const response = await createAnonymousApi().post('/auth/session').type('json').send('{');

    expect(response.body.error.code).toBe('invalid_request');
  });

  it('covers an oversized body', async () => {
    const identityToken = 'x'.repeat(300_000);

    const response = await createAnonymousApi().post('/auth/session').send({ identityToken });

    expect(response.body.error.code).toBe('payload_too_large');
  });
});
