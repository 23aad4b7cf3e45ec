import { XMLParser } from 'fast-xml-parser';

import { findMatches, isMissing, listNativeFiles, readFile } from '../project';

type Element = Record<string, string>;

interface Manifest {
  'uses-permission': Element[];
  application: { activity: Element[]; service: Element[] };
}

const manifestXml = readFile('android/app/src/main/AndroidManifest.xml');
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const { manifest } = parser.parse(manifestXml) as { manifest: Manifest };
const { application } = manifest;

const appGradle = readFile('android/app/build.gradle');
const allXml = listNativeFiles(/^android.*\.xml$/)
  .map(file => readFile(file))
  .join('\n');
const notificationSource = ['androidDefaults.ts', 'startNotification.ts']
  .map(file => readFile('src/native/adapters/notifications', file))
  .join('\n');

describe('references', () => {
  const gradleSource =
    readFile('android/settings.gradle') + readFile('android/build.gradle') + appGradle;

  it.each(findMatches(gradleSource, /["'](?:\$rootDir\/)?(\.\.\/[^"']+)/g))(
    'Gradle path %s exists',
    path => {
      expect(isMissing('android', path)).toBe(false);
    }
  );

  it.each([
    ...findMatches(manifestXml, /android:name="\.([\w.]+)"/g),
    ...findMatches(allXml + notificationSource, /app\.saidso\.mobile\.([\w.]+)/g),
  ])('class %s exists', className => {
    const file = `${className.replaceAll('.', '/')}.kt`;

    expect(isMissing('android/app/src/main/java/app/saidso/mobile', file)).toBe(false);
  });

  it.each([
    // AppCompat provides the abc_ drawables.
    ...findMatches(allXml, /@((?:drawable|mipmap|xml)\/(?!abc_)\w+)/g),
    ...findMatches(notificationSource, /smallIcon: '(\w+)'/g).map(name => `drawable/${name}`),
  ])('resource file %s exists', reference => {
    const [type, name] = reference.split('/');

    expect(listNativeFiles(new RegExp(`/res/${type}[^/]*/${name}\\.`))).not.toEqual([]);
  });

  it.each(findMatches(allXml, /@((?:string|array|color|style)\/\w+)/g))(
    'resource value %s exists',
    reference => {
      const [type, name] = reference.split('/');

      expect(allXml).toContain(`${type} name="${name}"`);
    }
  );
});

describe('background recording', () => {
  it.each([
    'RECORD_AUDIO',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MICROPHONE',
    'POST_NOTIFICATIONS',
    'WAKE_LOCK',
  ])('declares the %s permission', name => {
    expect(manifest['uses-permission']).toContainEqual({ name: `android.permission.${name}` });
  });

  it("replaces the type of Notifee's service with microphone", () => {
    const service = application.service.find(
      ({ name }) => name === 'app.notifee.core.ForegroundService'
    );

    expect(service).toMatchObject({
      foregroundServiceType: 'microphone',
      replace: 'android:foregroundServiceType',
    });
  });
});

describe('privacy', () => {
  it.each(['.capture.StartCaptureActivity', 'app.notifee.core.NotificationReceiverActivity'])(
    'hides %s from other apps',
    activityName => {
      const activity = application.activity.find(({ name }) => name === activityName);

      expect(activity).toMatchObject({ exported: 'false' });
    }
  );

  it('opts out of backups and device transfer', () => {
    expect(application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  it('leaves cleartext traffic to the placeholder that is false in release builds', () => {
    expect(application).toMatchObject({ usesCleartextTraffic: '${usesCleartextTraffic}' });
    expect(application).not.toHaveProperty('networkSecurityConfig');
  });

  it('signs only the debug build with the debug key', () => {
    expect(findMatches(appGradle, /(\w+) \{[^{}]*signingConfigs\.debug/g)).toEqual(['debug']);
  });
});
