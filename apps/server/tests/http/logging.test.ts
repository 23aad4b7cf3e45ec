import { describe, expect, it } from 'vitest';

import { createLogger } from '../../src/logger.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

const logLines: string[] = [];
const logger = createLogger('info', { write: line => logLines.push(line) });
const server = useTestServer({ overrides: { logger } });

async function waitForLogLine(text: string) {
  await expect.poll(() => logLines.join()).toContain(text);
  return logLines.find(line => line.includes(text));
}

describe('the log', () => {
  it('omits the session token of a request', async () => {
    const user = await createUser();

    const response = await user.api.get('/me');

    expect(await waitForLogLine(response.get('X-Request-Id')!)).not.toContain(user.sessionToken);
  });

  it('omits the query string of a request', async () => {
    const user = await createUser();

    const response = await user.api.get('/search').query({ query: 'marzipan' });

    expect(await waitForLogLine(response.get('X-Request-Id')!)).not.toContain('marzipan');
  });

  it('omits the parameters of a failed query', async () => {
    const queryError = await server.manager
      .query('INSERT INTO segments (text) VALUES ($1)', ['marzipan'])
      .catch(error => error);

    logger.error({ err: queryError }, 'query failed');

    expect(await waitForLogLine('not-null constraint')).not.toContain('marzipan');
  });
});
