import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Client, escapeIdentifier } from 'pg';

import { probePort } from '../../scripts/network';
import {
  assertServerPackagesInstalled,
  MOBILE_DIRECTORY,
  readServerEnvironment,
} from '../../scripts/server-environment';
import { startNodeServer } from './processes';
import { startServer } from './server';

const DEFAULT_DATABASE_URL = 'postgres://saidso:saidso@127.0.0.1:5432/saidso';
const PREVIEW_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dev/preview');
const VITE_PATH = path.resolve(__dirname, '../../node_modules/.bin/vite');

type Cleanup = () => Promise<void>;

/** Starts the server on a new database, and a built preview. Returns the global teardown. */
export default async function startTestEnvironment(): Promise<Cleanup> {
  assertServerPackagesInstalled();
  const directory = await mkdtemp(path.join(tmpdir(), 'saidso-e2e-'));
  const databaseName = `saidso_e2e_${randomBytes(6).toString('hex')}`;
  const cleanups: Cleanup[] = [
    () => rm(directory, { recursive: true }),
    () => dropDatabase(databaseName),
  ];

  async function runCleanups(): Promise<void> {
    for (const cleanup of cleanups) await cleanup();
  }

  try {
    cleanups.unshift(await startSharedServer(databaseName, path.join(directory, 'audio')));
    cleanups.unshift(await startPreview(path.join(directory, 'preview')));
  } catch (error) {
    await runCleanups();
    throw error;
  }
  return runCleanups;
}

async function startSharedServer(databaseName: string, audioDirectory: string): Promise<Cleanup> {
  const port = await probePort(0);
  process.env.E2E_SERVER_URL = `http://127.0.0.1:${port}`;
  process.env.E2E_DATABASE_URL = getDatabaseUrl(databaseName);
  process.env.E2E_AUDIO_DIRECTORY = audioDirectory;
  return startServer(port);
}

async function startPreview(outputDirectory: string): Promise<Cleanup> {
  const viteOptions = ['--outDir', outputDirectory, '--logLevel', 'error'];
  execFileSync(process.execPath, [VITE_PATH, 'build', ...viteOptions], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, VITE_SERVER_URL: process.env.E2E_SERVER_URL },
  });

  const port = await probePort(0);
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${port}`;
  return startNodeServer({
    args: [VITE_PATH, 'preview', ...viteOptions],
    cwd: PREVIEW_DIRECTORY,
    env: { PREVIEW_PORT: String(port) },
    readinessUrl: process.env.E2E_PREVIEW_URL,
  });
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(readServerEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function dropDatabase(databaseName: string): Promise<void> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)}`);
  } finally {
    await client.end();
  }
}
