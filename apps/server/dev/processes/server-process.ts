import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { listenOnPort } from '../../src/http/listen.js';
import { waitUntil } from './wait-until.js';

export const LOOPBACK_HOST = '127.0.0.1';
const MAX_OUTPUT_LENGTH = 20_000;

/** A child process that listens on a loopback port, and can be started again after it stops. */
export class ServerProcess {
  /** The end of the process's stdout and stderr. */
  output = '';
  private child: ChildProcess | null = null;

  constructor(
    readonly port: number,
    private readonly command: string,
    private readonly commandArguments: string[],
    private readonly options: SpawnOptions = {}
  ) {}

  get url(): string {
    return `http://${LOOPBACK_HOST}:${this.port}`;
  }

  /** Undefined unless the process is running. */
  get pid(): number | undefined {
    return this.child?.pid;
  }

  /** Resolves once the port accepts connections. Has no effect on a running process. */
  async start(): Promise<void> {
    if (this.child) {
      return;
    }
    if (await isPortOpen(this.port)) {
      throw new Error(`port ${this.port} is in use`);
    }
    const child = spawn(this.command, this.commandArguments, this.options);
    const appendOutput = (data: unknown): void => {
      this.output = (this.output + String(data)).slice(-MAX_OUTPUT_LENGTH);
    };
    child.stdout?.on('data', appendOutput);
    child.stderr?.on('data', appendOutput);
    this.child = child.on('error', appendOutput).once('close', () => (this.child = null));

    await waitUntil(`${this.command} listens on port ${this.port}`, () => {
      if (!this.child) {
        throw new Error(`${child.spawnargs.join(' ')} exited:\n${this.output}`);
      }
      return isPortOpen(this.port);
    });
  }

  sendSignal(signal: NodeJS.Signals): void {
    this.child?.kill(signal);
  }

  /** Returns the exit code, which is null after a fatal signal or when nothing was running. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    const { child } = this;
    if (child) {
      child.kill(signal);
      await once(child, 'close');
    }
    return child?.exitCode ?? null;
  }
}

export async function findFreePort(): Promise<number> {
  const server = createServer();
  const url = await listenOnPort(server, LOOPBACK_HOST, 0);
  await once(server.close(), 'close');
  return Number(new URL(url).port);
}

function isPortOpen(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_HOST);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false
    )
    .finally(() => socket.destroy());
}
