import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { waitUntilServing } from '../../scripts/network';

const START_TIMEOUT_MS = 600_000;

interface NodeServerOptions {
  args: string[];
  cwd: string;
  env: NodeJS.ProcessEnv;
  readinessUrl: string;
}

/** Starts a Node.js process, waits until it serves `readinessUrl`, and returns its stop function. */
export async function startNodeServer({
  args,
  cwd,
  env,
  readinessUrl,
}: NodeServerOptions): Promise<() => Promise<void>> {
  const child = spawn(process.execPath, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const startup = new AbortController();
  const exit = once(child, 'exit').then(() => startup.abort());
  const timer = setTimeout(() => startup.abort(), START_TIMEOUT_MS);

  async function stopServer(): Promise<void> {
    child.kill();
    await exit;
  }

  try {
    await waitUntilServing(readinessUrl, startup.signal);
    return stopServer;
  } catch (cause) {
    await stopServer();
    throw new Error(`node ${args.join(' ')} did not serve ${readinessUrl}`, { cause });
  } finally {
    clearTimeout(timer);
  }
}
