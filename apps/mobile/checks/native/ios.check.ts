import fs from 'node:fs';
import { parse } from 'plist';

import { findMatches, isMissing, listNativeFiles, readFile, resolvePath } from '../project';
import { listBuildFiles, objectsById, PROJECT_FILE } from './xcodeProject';

const projectSource = readFile(PROJECT_FILE);
const infoPlist = parse(readFile('ios/Saidso/Info.plist')) as Record<string, unknown>;

describe('Xcode project', () => {
  it('defines every object that it references', () => {
    const ids = findMatches(projectSource, /\b([0-9A-F]{24})\b/g);

    expect(ids.filter(id => !objectsById.has(id))).toEqual([]);
  });

  it.each(['Saidso', 'CaptureWidget'])('compiles the sources of %s and Shared', target => {
    const sourceFiles = listNativeFiles(new RegExp(`^ios/(${target}|Shared)/.*\\.(swift|mm)$`));

    expect(listBuildFiles(target, 'Sources').sort()).toEqual(sourceFiles.sort());
  });

  it('embeds the widget extension', () => {
    expect(listBuildFiles('Saidso', 'CopyFiles')).toEqual(['ios/CaptureWidget.appex']);
  });

  it.each([
    ...listBuildFiles('Saidso', 'Resources'),
    ...findMatches(projectSource, /ENTRY_FILE = (.+);/g),
    ...findMatches(projectSource, /(?:\bINFOPLIST_FILE|BRIDGING_HEADER) = "?([^";]+)/g).map(
      file => `ios/${file}`
    ),
  ])('names an existing file, %s', file => {
    expect(isMissing(file)).toBe(false);
  });

  it.each(listNativeFiles(/\.(appiconset|imageset)$/))('has every image of %s', directory => {
    const fileNames = findMatches(readFile(directory, 'Contents.json'), /"filename" : "(.+)"/g);

    expect(fs.readdirSync(resolvePath(directory))).toEqual(['Contents.json', ...fileNames].sort());
  });

  it.each(fs.readdirSync(resolvePath('assets/fonts')).filter(name => name.endsWith('.ttf')))(
    'bundles and registers %s',
    font => {
      expect(listBuildFiles('Saidso', 'Resources')).toContain(`assets/fonts/${font}`);
      expect(infoPlist.UIAppFonts).toContain(font);
    }
  );
});

describe('Info.plist', () => {
  it('enables background audio and Live Activities', () => {
    expect(infoPlist).toMatchObject({
      UIBackgroundModes: ['audio'],
      NSSupportsLiveActivities: true,
    });
  });

  it('explains the microphone permission that the Podfile enables', () => {
    expect(infoPlist.NSMicrophoneUsageDescription).toContain('records');
    expect(readFile('ios/Podfile')).toMatch(/setup_permissions\(.*'Microphone'/);
  });

  it('has no exception for cleartext traffic', () => {
    expect(infoPlist).not.toHaveProperty('NSAppTransportSecurity');
  });

  it('excludes the offline cache from backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });
});
