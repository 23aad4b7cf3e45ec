import { expect, it } from 'vitest';

import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

useTestServer();

it('stores a trimmed name and a lowercase handle', async () => {
  const { api } = await createUser();

  await api.patch('/me').send({ displayName: ' Zoë Adler ', handle: ' Zoe.Adler ' }).expect(200);

  expect((await api.get('/me')).body).toMatchObject({
    displayName: 'Zoë Adler',
    handle: 'zoe.adler',
  });
});

it('keeps the changes at the next sign-in', async () => {
  const user = await createUser();
  await user.api.patch('/me').send({ displayName: 'Sam', handle: 'sam' }).expect(200);

  const { api } = await createUser({ handle: user.handle });

  expect((await api.get('/me')).body).toMatchObject({
    id: user.id,
    displayName: 'Sam',
    handle: 'sam',
  });
});

it('gives a handle to one of two users who request it concurrently', async () => {
  const users = [await createUser(), await createUser()];

  const responses = await Promise.all(
    users.map(({ api }) => api.patch('/me').send({ handle: 'alex' }))
  );

  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
});

it.each(['', 'two words', 'zoë', 'x'.repeat(41)])('refuses the handle %j', async handle => {
  const { api } = await createUser();

  const response = await api.patch('/me').send({ handle });

  expect(response.status).toBe(400);
});
