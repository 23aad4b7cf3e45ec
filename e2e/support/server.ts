import { SERVER_DIRECTORY } from '../../scripts/server-environment';
import { startNodeServer } from './processes';

const AUTO_REPLY_DELAY_MS = 3000;

/** Starts a server on the run's database and audio directory, and returns its stop function. */
export function startServer(port: number): Promise<() => Promise<void>> {
  return startNodeServer({
    args: ['--import', 'tsx', 'dev/main.ts'],
    cwd: SERVER_DIRECTORY,
    env: {
      HOST: '127.0.0.1',
      PORT: String(port),
      DATABASE_URL: process.env.E2E_DATABASE_URL,
      AUDIO_DIRECTORY: process.env.E2E_AUDIO_DIRECTORY,
      AUTO_REPLY_DELAY_MS: String(AUTO_REPLY_DELAY_MS),
      LOG_LEVEL: 'error',
    },
    readinessUrl: `http://127.0.0.1:${port}/health`,
  });
}
