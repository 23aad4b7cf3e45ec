import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { findBuildViolations } from '../../scripts/build/find-build-violations.js';

/** Checks a build of one file, in a project whose only source is `src/main.ts`. */
function checkBuildFile(fileName: string, code: string) {
  const directory = mkdtempSync(path.join(tmpdir(), 'saidso-build-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const filePath of ['src/main.ts', `dist/${fileName}`]) {
    mkdirSync(path.dirname(path.join(directory, filePath)), { recursive: true });
    writeFileSync(path.join(directory, filePath), code);
  }
  return findBuildViolations(directory, ['flydrive']);
}

describe('findBuildViolations', () => {
  it('accepts Node modules and production dependencies', () => {
    expect(checkBuildFile('main.js', `import 'node:fs'; import 'flydrive/drivers/s3';`)).toEqual(
      []
    );
  });

  it.each([
    ['a file from dev/', 'dev/main.js', '', 'has no source in src/'],
    ['an import from dev/', 'main.js', `await import('../dev/main.js');`, 'imports ../dev/main.js'],
    ['a dev dependency', 'main.js', `import cors from 'cors';`, 'imports cors'],
    ['a test login route', 'main.js', `router.post('/dev/identity-tokens');`, 'a /dev/ route'],
  ])('reports %s', (_name, fileName, code, expectedText) => {
    expect(checkBuildFile(fileName, code)).toEqual([expect.stringContaining(expectedText)]);
  });
});
