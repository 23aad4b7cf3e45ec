import concurrently from 'concurrently';

import { probePort, waitUntilServing } from './network';
import {
  assertServerPackagesInstalled,
  MOBILE_DIRECTORY,
  readServerEnvironment,
  SERVER_DIRECTORY,
} from './server-environment';

const environment = readServerEnvironment();

/** Starts the API with its worker, Metro and the browser preview. When one exits, all stop. */
async function startDevelopment(): Promise<void> {
  assertServerPackagesInstalled();
  const serverPort = await getAvailablePort('PORT', 3000);
  const metroPort = await getAvailablePort('RCT_METRO_PORT', 8081);
  const previewPort = await getAvailablePort('PREVIEW_PORT', 5173);

  const serverUrl = `http://${environment.HOST ?? '127.0.0.1'}:${serverPort}`;
  const metroUrl = `http://localhost:${metroPort}`;
  const previewUrl = `http://127.0.0.1:${previewPort}`;

  const { result } = concurrently(
    [
      { name: 'server', command: 'npm run --silent dev', cwd: SERVER_DIRECTORY },
      {
        name: 'metro',
        command: `npm run --silent start -- --port ${metroPort} --no-interactive`,
        cwd: MOBILE_DIRECTORY,
      },
      {
        name: 'preview',
        command: 'npm run --silent preview -- --logLevel warn',
        cwd: MOBILE_DIRECTORY,
        env: { VITE_SERVER_URL: serverUrl, PREVIEW_PORT: previewPort },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['green', 'blue', 'magenta'] }
  );

  const shutdown = new AbortController();
  result.then(
    () => shutdown.abort(),
    () => {
      // The process that failed has already printed its reason.
      process.exitCode = 1;
      shutdown.abort();
    }
  );

  const readinessUrls = [`${serverUrl}/health`, `${metroUrl}/status`, previewUrl];
  await Promise.allSettled(readinessUrls.map(url => waitUntilServing(url, shutdown.signal)));
  if (shutdown.signal.aborted) return;

  console.log(`
Saidso is running. Press Ctrl-C to stop it.

  Browser preview  ${previewUrl}
  API and worker   ${serverUrl}
  Metro            ${metroUrl}  (npm run android, npm run ios)
`);
}

async function getAvailablePort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(environment[variableName] ?? defaultPort);
  try {
    return await probePort(port);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is in use. Stop the process that listens on it, or set ${variableName} to a free port.`
    );
  }
}

startDevelopment().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
