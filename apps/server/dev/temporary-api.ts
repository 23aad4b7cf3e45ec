import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parseConfig } from '../src/config.js';
import { Workspace } from '../src/database/entities/index.js';
import { migrateDatabase } from '../src/database/migrate-database.js';
import type { RunningApi } from '../src/http/api.js';
import { createMissingDatabase, dropDatabase, replaceDatabaseName } from './database-admin.js';
import { startDevApi } from './dev-api.js';
import { readDevEnvironment } from './environment.js';

export interface ApiUser {
  userId: string;
  /** The user's personal workspace. */
  workspaceId: string;
  /** Sends a POST with `body`, or else a GET, and returns the JSON response. */
  sendRequest: <Result>(path: string, body?: object) => Promise<Result>;
}

/** Runs `work` against the API on a new database and audio directory, and removes both. */
export async function runWithTemporaryApi<Result>(
  work: (api: RunningApi) => Promise<Result>
): Promise<Result> {
  const environment = readDevEnvironment();
  const databaseName = `saidso_temporary_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(environment.DATABASE_URL, databaseName);
  const audioDirectory = join(tmpdir(), databaseName);
  await createMissingDatabase(databaseUrl);
  try {
    await migrateDatabase(databaseUrl);
    const api = await startDevApi({
      ...parseConfig(environment),
      databaseUrl,
      port: 0,
      audioDirectory,
      s3: null,
    });
    return await work(api).finally(() => api.close());
  } finally {
    await dropDatabase(databaseUrl);
    await rm(audioDirectory, { recursive: true, force: true });
  }
}

export async function signUpUser(api: RunningApi, displayName: string): Promise<ApiUser> {
  const headers = new Headers({ 'Content-Type': 'application/json' });
  async function sendRequest<Result>(path: string, body?: object): Promise<Result> {
    const method = body ? 'POST' : 'GET';
    const response = await fetch(api.url + path, { method, headers, body: JSON.stringify(body) });
    if (!response.ok) {
      throw new Error(`${method} ${path} responded ${response.status}: ${await response.text()}`);
    }
    return (await response.json()) as Result;
  }

  const handle = `user${randomBytes(5).toString('hex')}`;
  const identity = await sendRequest<object>('/dev/identity-tokens', { handle, displayName });
  const { sessionToken, user } = await sendRequest<{ sessionToken: string; user: { id: string } }>(
    '/auth/session',
    identity
  );
  headers.set('Authorization', `Bearer ${sessionToken}`);
  const { manager } = api.dependencies.dataSource;
  const workspace = await manager.findOneByOrFail(Workspace, { ownerId: user.id });
  return { userId: user.id, workspaceId: workspace.id, sendRequest };
}
