import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Resolves `segments` against apps/mobile. */
export function resolvePath(...segments: string[]): string {
  return path.resolve(__dirname, '..', ...segments);
}

export function readFile(...segments: string[]): string {
  return fs.readFileSync(resolvePath(...segments), 'utf8');
}

export function isMissing(...segments: string[]): boolean {
  return !fs.existsSync(resolvePath(...segments));
}

const NATIVE_SOURCE_DIRECTORIES = [
  'android/app/src',
  'ios/Saidso',
  'ios/Shared',
  'ios/CaptureWidget',
];

/** Returns the paths, relative to apps/mobile, of the native sources that match `pattern`. */
export function listNativeFiles(pattern: RegExp): string[] {
  return NATIVE_SOURCE_DIRECTORIES.flatMap(directory =>
    fs
      .readdirSync(resolvePath(directory), { recursive: true, encoding: 'utf8' })
      .map(name => `${directory}/${name}`)
  ).filter(file => pattern.test(file));
}

/** Returns the first capture group of each match, without duplicates. */
export function findMatches(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].flatMap(match => match[1] ?? []))];
}

/** Runs a package's script in apps/mobile and returns its standard output. */
export function runScript(script: string, args: string[], env: NodeJS.ProcessEnv = {}): string {
  return execFileSync(process.execPath, [resolvePath('../../node_modules', script), ...args], {
    cwd: resolvePath(),
    env: { ...process.env, NODE_ENV: undefined, ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Creates a directory that is deleted after the tests of the calling scope. */
export function createOutputDirectory(): string {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'saidso-check-'));
  afterAll(() => fs.rmSync(directory, { recursive: true }));
  return directory;
}
