import { describe, expect, it } from 'vitest';

import { connectToChat, createDirectChat } from '../support/chats.js';
import { useTestServer } from '../support/test-server.js';
import { createAnonymousApi, createUser } from '../support/users.js';

const REQUEST_LIMIT = 3;
const SIGN_IN_LIMIT = 20;

useTestServer({
  environment: {
    MAX_REQUESTS_PER_MINUTE: String(REQUEST_LIMIT),
    MAX_SIGN_INS_PER_MINUTE: String(SIGN_IN_LIMIT),
    TRUSTED_PROXY_COUNT: '1',
  },
});

function repeatCall(callCount: number, call: () => Promise<unknown>) {
  return Promise.all(Array.from({ length: callCount }, call));
}

function attemptSignIn(forwardedFor: string) {
  return createAnonymousApi()
    .post('/auth/session')
    .set('X-Forwarded-For', forwardedFor)
    .send({ identityToken: 'invalid' });
}

describe('MAX_REQUESTS_PER_MINUTE', () => {
  it('refuses a request past the limit, with Retry-After', async () => {
    const user = await createUser();
    await repeatCall(REQUEST_LIMIT, () => user.api.get('/me').expect(200));

    const response = await user.api.get('/me');

    expect(response).toMatchObject({ status: 429, headers: { 'retry-after': expect.any(String) } });
  });

  it('counts each user separately', async () => {
    const [limitedUser, otherUser] = [await createUser(), await createUser()];
    await repeatCall(REQUEST_LIMIT + 1, () => limitedUser.api.get('/me'));

    expect((await otherUser.api.get('/me')).status).toBe(200);
  });

  it('acknowledges a socket event past the limit as retryable', async () => {
    const { maya, chat } = await createDirectChat();
    const { sendMessage } = await connectToChat(maya, chat);
    await repeatCall(REQUEST_LIMIT, () => sendMessage('ok'));

    const acknowledgement = await sendMessage('ok');

    expect(acknowledgement).toMatchObject({
      status: 'failed',
      error: { code: 'too_many_requests' },
    });
  });
});

describe('MAX_SIGN_INS_PER_MINUTE behind one proxy', () => {
  it('refuses a sign-in past the limit', async () => {
    await repeatCall(SIGN_IN_LIMIT, () => attemptSignIn('192.0.2.1').expect(401));

    expect((await attemptSignIn('192.0.2.1')).status).toBe(429);
  });

  it('counts each client address separately', async () => {
    await repeatCall(SIGN_IN_LIMIT, () => attemptSignIn('192.0.2.2'));

    expect((await attemptSignIn('192.0.2.3')).status).toBe(401);
  });

  it('uses only the address that the proxy appended', async () => {
    await repeatCall(SIGN_IN_LIMIT, () => attemptSignIn('192.0.2.4'));

    expect((await attemptSignIn('192.0.2.5, 192.0.2.4')).status).toBe(429);
  });
});
