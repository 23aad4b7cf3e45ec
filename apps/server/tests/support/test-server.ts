import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, afterEach, beforeAll, inject } from 'vitest';

import {
  createMissingDatabase,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/database-admin.js';
import { startDevApi } from '../../dev/dev-api.js';
import { DISABLED_RATE_LIMITS, readDevEnvironment } from '../../dev/environment.js';
import { parseConfig, type Config, type Environment } from '../../src/config.js';
import type { Dependencies } from '../../src/dependencies.js';
import type { RunningApi } from '../../src/http/api.js';
import {
  startWorker,
  type RunningWorker,
  type WorkerOptions,
} from '../../src/jobs/start-worker.js';
import { fakeTranscriber } from './fake-speech.js';

interface TestServerOptions {
  environment?: Environment;
  overrides?: Partial<Dependencies>;
  worker?: Partial<WorkerOptions>;
}

/** The real API and one worker, on a database and an audio directory of their own. */
class TestServer {
  config!: Config;
  api!: RunningApi;
  worker: RunningWorker | null = null;
  private clockOffsetMs = 0;

  constructor(private readonly options: TestServerOptions) {}

  get url() {
    return this.api.url;
  }

  get dependencies() {
    return this.api.dependencies;
  }

  get manager() {
    return this.dependencies.dataSource.manager;
  }

  async start() {
    const databaseName = `saidso_test_${randomBytes(6).toString('hex')}`;
    this.config = parseConfig({
      DATABASE_URL: replaceDatabaseName(readDevEnvironment().DATABASE_URL, databaseName),
      AUDIO_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'saidso-audio-')),
      SIGNING_SECRET: randomBytes(32).toString('hex'),
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
      PORT: '0',
      ...DISABLED_RATE_LIMITS,
      ...this.options.environment,
    });
    await createMissingDatabase(this.config.databaseUrl, inject('templateDatabaseName'));
    this.api = await startDevApi(this.config, this.getOverrides());
    await this.startWorker();
  }

  async close() {
    await Promise.all([this.stopWorker(), this.api.close()]);
    await dropDatabase(this.config.databaseUrl);
    await rm(this.config.audioDirectory, { recursive: true, force: true });
  }

  async startWorker(options: Partial<WorkerOptions> = {}) {
    this.worker = await startWorker({
      config: this.config,
      transcriber: fakeTranscriber,
      onInferenceTimeout: () => undefined,
      overrides: this.getOverrides(),
      ...this.options.worker,
      ...options,
    });
  }

  async stopWorker() {
    await this.worker?.close();
    this.worker = null;
  }

  /** Restarts the API on the same port. */
  async restartApi() {
    const port = Number(new URL(this.url).port);
    await this.api.close();
    this.api = await startDevApi({ ...this.config, port }, this.getOverrides());
  }

  /** Moves `getNow` ahead of the real time until the test ends. */
  setClockOffset(offsetMs: number) {
    this.clockOffsetMs = offsetMs;
  }

  private getOverrides() {
    return { getNow: () => new Date(Date.now() + this.clockOffsetMs), ...this.options.overrides };
  }
}

let currentServer: TestServer | undefined;

/** Runs a server for the tests of the calling file. The factories use it. */
export function useTestServer(options: TestServerOptions = {}) {
  const server = new TestServer(options);
  currentServer = server;
  beforeAll(() => server.start());
  afterEach(() => server.setClockOffset(0));
  afterAll(() => server.close());
  return server;
}

export function getTestServer() {
  if (!currentServer) {
    throw new Error('useTestServer() must be called at the top of the test file');
  }
  return currentServer;
}
