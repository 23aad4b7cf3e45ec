import fs from 'node:fs';

import { codegenConfig, dependencies } from '../../package.json';
import {
  createOutputDirectory,
  findMatches,
  listNativeFiles,
  readFile,
  resolvePath,
  runScript,
} from '../project';

interface CliConfig {
  project: unknown;
  dependencies: Record<string, { platforms: unknown }>;
}

describe('autolinking', () => {
  const config = JSON.parse(runScript('react-native/cli.js', ['config'])) as CliConfig;
  const nativePackages = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasPodspec(name)
  );

  it('finds both projects and the main activity', () => {
    expect(config.project).toMatchObject({
      android: { applicationId: 'app.saidso.mobile', mainActivity: '.MainActivity' },
      ios: { sourceDir: resolvePath('ios') },
    });
  });

  it.each(nativePackages)('links %s on both platforms', name => {
    const platforms = config.dependencies[name]?.platforms;

    expect(platforms).toHaveProperty('android.packageInstance');
    expect(platforms).toHaveProperty('ios.podspecPath');
  });

  it.each([
    'android/src/main/java/com/goodatlas/audiorecord/RNAudioRecordModule.java',
    'ios/RNAudioRecord.m',
  ])('links the patched recorder, which writes no file in %s', file => {
    const source = readFile('../../node_modules/react-native-audio-record', file);

    expect(source).not.toMatch(/FileOutputStream|AudioFileWritePackets/);
  });
});

describe('codegen', () => {
  const outputDirectory = createOutputDirectory();

  beforeAll(() => {
    const options = ['--path=.', '--targetPlatform=all', `--outputPath=${outputDirectory}`];
    // Codegen creates a temporary directory for each library and never deletes it.
    const env = { TMPDIR: outputDirectory };
    runScript('react-native/scripts/generate-codegen-artifacts.js', options, env);
  });

  it.each(['AudioStream', 'CaptureRequests', 'WakeLockAndroid'])(
    'Kotlin overrides every method of %s',
    name => {
      const specDirectory =
        'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs';
      const spec = readFile(outputDirectory, specDirectory, `Native${name}Spec.java`);

      const overrides = findMatches(readNativeFile(`${name}Module.kt`), /override fun (\w+)/g);

      expect(overrides).toEqual([...findMatches(spec, /abstract void (\w+)/g), 'invalidate']);
    }
  );

  it.each(Object.entries(codegenConfig.ios.modulesProvider))(
    'Objective-C++ implements every method of %s',
    (name, className) => {
      const header = readFile(
        outputDirectory,
        'build/generated/ios/ReactCodegen/AppSpecs/AppSpecs.h'
      );
      const [protocol = ''] = findMatches(
        header,
        new RegExp(`@protocol Native${name}Spec(.*?)@end`, 'gs')
      );

      const signatures = findSignatures(readNativeFile(`${className}.mm`));

      expect(findSignatures(protocol)).not.toEqual([]);
      expect(signatures).toEqual(expect.arrayContaining(findSignatures(protocol)));
    }
  );
});

function hasPodspec(packageName: string): boolean {
  const files = fs.readdirSync(resolvePath('../../node_modules', packageName));
  return files.some(file => file.endsWith('.podspec'));
}

function readNativeFile(fileName: string): string {
  return readFile(...listNativeFiles(new RegExp(`/${fileName}$`)));
}

function findSignatures(source: string): string[] {
  return findMatches(source, /^(- \([^;{]+)/gm).map(text => text.replace(/\s+/g, ' ').trim());
}
