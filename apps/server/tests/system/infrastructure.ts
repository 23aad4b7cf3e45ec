import { execFileSync } from 'node:child_process';
import { chownSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { LOOPBACK_HOST, ServerProcess } from '../../dev/processes/server-process.js';

/** Initializes a private PostgreSQL cluster in the empty `dataDirectory`. */
export function createPostgres(dataDirectory: string, port: number) {
  const binDirectory = readCommandOutput('pg_config', '--bindir');
  const options = { cwd: dataDirectory, ...getClusterOwner() };
  chownSync(dataDirectory, options.uid, options.gid);
  execFileSync(
    path.join(binDirectory, 'initdb'),
    ['--username=saidso', '--auth=trust', '--encoding=UTF8', '--no-sync', dataDirectory],
    options
  );
  const serverArguments = ['-D', dataDirectory, '-h', LOOPBACK_HOST, '-p', String(port), '-k', ''];
  return {
    process: new ServerProcess(port, path.join(binDirectory, 'postgres'), serverArguments, options),
    settings: { DATABASE_URL: `postgres://saidso@${LOOPBACK_HOST}:${port}/postgres` },
  };
}

/** Serves one bucket from `dataDirectory` with `rclone serve s3`. */
export function createObjectStore(dataDirectory: string, port: number) {
  const bucketDirectory = path.join(dataDirectory, 'audio');
  mkdirSync(bucketDirectory);
  const options = [`--addr=${LOOPBACK_HOST}:${port}`, '--auth-key=access-key,secret-key'];
  const process = new ServerProcess(port, 'rclone', ['serve', 's3', ...options, dataDirectory]);
  return {
    process,
    bucketDirectory,
    settings: {
      S3_ENDPOINT: process.url,
      S3_BUCKET: path.basename(bucketDirectory),
      S3_ACCESS_KEY_ID: 'access-key',
      S3_SECRET_ACCESS_KEY: 'secret-key',
    },
  };
}

/** PostgreSQL does not run as root. */
function getClusterOwner() {
  const userArguments = process.getuid?.() === 0 ? ['postgres'] : [];
  return {
    uid: Number(readCommandOutput('id', '-u', ...userArguments)),
    gid: Number(readCommandOutput('id', '-g', ...userArguments)),
  };
}

function readCommandOutput(command: string, ...commandArguments: string[]) {
  return execFileSync(command, commandArguments, { encoding: 'utf8' }).trim();
}
