import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../apps/server');
export const MOBILE_DIRECTORY = path.resolve(__dirname, '../apps/mobile');

/** The variables that the server reads: its `.env` file, overridden by the environment. */
export function readServerEnvironment(): NodeJS.ProcessEnv {
  const filePath = path.join(SERVER_DIRECTORY, '.env');
  const fileValues = existsSync(filePath) ? parseEnv(readFileSync(filePath, 'utf8')) : {};
  return { ...fileValues, ...process.env };
}

export function assertServerPackagesInstalled(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error("The server's packages are not installed. Run: npm ci --prefix apps/server");
  }
}
