import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { createOutputDirectory, readFile, resolvePath, runScript } from './project';

interface SourceMap {
  sources: string[];
  sourcesContent: string[];
}

/** APIs that work in the browser preview and in Jest, but that Hermes and React Native lack. */
const UNSUPPORTED_APIS = [
  /\.toSorted\(/,
  /\b(Object|Map)\.groupBy\b/,
  /\bArray\.fromAsync\b/,
  /\.(keys|values|entries)\(\)\s*\.(map|filter|find|some|every|reduce|forEach|toArray)\(/,
  /\b(structuredClone|TextDecoder)\b/,
  /\bBuffer\./,
  /\bcrypto\.(randomUUID|subtle)\b/,
  /\bAbortSignal\.(timeout|any)\b|\.throwIfAborted\(/,
  /\bIntl\.(RelativeTimeFormat|PluralRules|ListFormat|Segmenter|DisplayNames|Locale)\b/,
  /\.toHuman\(/,
];

const HERMESC = resolvePath(
  '../../node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin/hermesc' : 'linux64-bin/hermesc'
);
// hermes-compiler has no binary for Linux on Arm.
const itWithHermesc = process.platform === 'linux' && process.arch !== 'x64' ? it.skip : it;

const exampleEnv = parseEnv(readFile('.env.example'));
const outputDirectory = createOutputDirectory();

describe.each(['android', 'ios'])('%s release bundle', platform => {
  let bundleFile: string;

  beforeAll(() => {
    bundleFile = createBundle(platform, 'index.js', exampleEnv);
  });

  it('contains no module from dev/ or tests/', () => {
    const files = readAppModules(bundleFile).map(module => module.file);

    expect(files).toContain('src/App.tsx');
    expect(files.filter(file => /^(dev|tests)\//.test(file))).toEqual([]);
  });

  it('contains the build configuration', () => {
    const bundle = readFile(bundleFile);

    expect(Object.values(exampleEnv).filter(value => !bundle.includes(`"${value}"`))).toEqual([]);
  });

  it.each(UNSUPPORTED_APIS)('does not use %s', pattern => {
    const modules = readAppModules(bundleFile).filter(module => pattern.test(module.source));

    expect(modules.map(module => module.file)).toEqual([]);
  });

  itWithHermesc('compiles to Hermes bytecode', () => {
    const bytecodeFile = `${bundleFile}.hbc`;

    execFileSync(HERMESC, ['-emit-binary', '-O', '-w', '-out', bytecodeFile, bundleFile]);

    expect(fs.statSync(bytecodeFile).size).toBeGreaterThan(0);
  });
});

it.each(['android', 'ios'])('bundles the dev entry point for %s', platform => {
  const bundleFile = createBundle(platform, 'dev/index.js', {});

  expect(readAppModules(bundleFile).map(module => module.file)).toContain('dev/createDevApp.tsx');
});

it('fails a release bundle that lacks the server address', () => {
  const env = { ...exampleEnv, SAIDSO_SERVER_URL: '' };

  expect(() => createBundle('android', 'index.js', env)).toThrow(
    'A release build needs SAIDSO_SERVER_URL'
  );
});

/** Bundles with the options that Gradle and Xcode pass, and returns the output file. */
function createBundle(platform: string, entryFile: string, env: NodeJS.ProcessEnv): string {
  const isDev = entryFile.startsWith('dev/');
  const bundleFile = path.join(outputDirectory, `${platform}.${isDev ? 'dev' : 'release'}.js`);
  const options = [
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    `--dev=${isDev}`,
    '--minify=false',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${bundleFile}.map`,
  ];
  runScript('react-native/cli.js', ['bundle', ...options], env);
  return bundleFile;
}

/** Returns the bundle's modules that are not from a package, with paths relative to apps/mobile. */
function readAppModules(bundleFile: string): { file: string; source: string }[] {
  const { sources, sourcesContent } = JSON.parse(readFile(`${bundleFile}.map`)) as SourceMap;
  return sources
    .map((file, index) => ({
      file: path.relative(resolvePath(), file),
      source: sourcesContent[index] ?? '',
    }))
    .filter(module => !module.file.includes('node_modules'));
}
