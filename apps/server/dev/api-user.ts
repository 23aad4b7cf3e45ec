import { randomBytes } from 'node:crypto';

import { createSession } from '../src/auth/session.service.js';
import { Workspace } from '../src/database/entities/index.js';
import type { RunningApi } from '../src/http/api.js';
import { ApiClient } from './processes/api-client.js';
import { createTestIdentity } from './test-identity-provider.js';

export interface ApiUser {
  userId: string;
  /** The user's personal workspace. */
  workspaceId: string;
  /** Sends a POST with `body`, or else a GET, and returns the JSON response. */
  sendRequest: <Result>(path: string, body?: object) => Promise<Result>;
}

export async function signUpUser(api: RunningApi, displayName: string): Promise<ApiUser> {
  const handle = `user${randomBytes(5).toString('hex')}`;
  const identity = createTestIdentity({ handle, displayName });
  const { sessionToken, user } = await createSession(api.dependencies, identity);
  const { manager } = api.dependencies.dataSource;
  const workspace = await manager.findOneByOrFail(Workspace, { ownerId: user.id });
  const client = new ApiClient(api.url, sessionToken);
  return {
    userId: user.id,
    workspaceId: workspace.id,
    sendRequest: (path, body) => client.fetchJson(body ? 'POST' : 'GET', path, body),
  };
}
