import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

/** Matches the routes of the test identity provider. */
const DEV_ROUTE_PATTERN = /['"`]\/dev\/(?!null|std)/;

/** Lists what `dist/` holds or imports beyond `src/` and the production dependencies. */
export function findBuildViolations(serverDirectory: string, dependencyNames: string[]): string[] {
  const buildDirectory = path.join(serverDirectory, 'dist');
  const fileNames = readdirSync(buildDirectory, { recursive: true, encoding: 'utf8' });

  function isAllowedImport(fileName: string, specifier: string): boolean {
    if (specifier.startsWith('.')) {
      return fileNames.includes(path.join(path.dirname(fileName), specifier));
    }
    return (
      specifier.startsWith('node:') ||
      dependencyNames.some(name => `${specifier}/`.startsWith(`${name}/`))
    );
  }

  function findFileViolations(fileName: string): string[] {
    const code = readFileSync(path.join(buildDirectory, fileName), 'utf8');
    const violations = ts
      .preProcessFile(code)
      .importedFiles.filter(imported => !isAllowedImport(fileName, imported.fileName))
      .map(imported => `imports ${imported.fileName}, which production lacks`);
    if (!existsSync(path.join(serverDirectory, 'src', fileName.replace(/\.js$/, '.ts')))) {
      violations.push('has no source in src/');
    }
    if (DEV_ROUTE_PATTERN.test(code)) {
      violations.push('contains a /dev/ route');
    }
    return violations.map(violation => `dist/${fileName} ${violation}`);
  }

  return fileNames.filter(fileName => fileName.endsWith('.js')).flatMap(findFileViolations);
}
