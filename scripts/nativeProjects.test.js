// Guards the settings that keep cleartext out of release builds, and user data out of backups.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const readFile = path => readFileSync(join(__dirname, '..', path), 'utf8');
const listMatches = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

describe('Android', () => {
  const manifest = readFile('android/app/src/main/AndroidManifest.xml');

  test("leaves cleartext to React Native's Gradle plugin, which refuses it in a release", () => {
    expect(manifest).toContain(
      'android:usesCleartextTraffic="${usesCleartextTraffic}"',
    );
    expect(manifest).not.toContain('networkSecurityConfig');
    expect(readFile('android/app/build.gradle')).not.toMatch(/cleartext/i);
  });

  test('turns backups off', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'excludes every private directory from a %s',
    section => {
      const [rules] = readFile(
        'android/app/src/main/res/xml/data_extraction_rules.xml',
      ).match(new RegExp(`<${section}>.*</${section}>`, 's'));

      expect(listMatches(rules, /<exclude domain="(\w+)" path="\."/g)).toEqual([
        'root',
        'file',
        'database',
        'sharedpref',
      ]);
    },
  );
});

describe('iOS', () => {
  test('has no exception to App Transport Security', () => {
    const [, settings] = readFile('ios/Aislemark/Info.plist').match(
      /<key>NSAppTransportSecurity<\/key>\s*<dict>(.*?)<\/dict>/s,
    );

    expect(settings).not.toMatch(/<true\/>|NSExceptionDomains/);
  });

  test('adds an exception only to a debug build', () => {
    const scripts = listMatches(
      readFile('ios/Aislemark.xcodeproj/project.pbxproj'),
      /shellScript = (".*NSAppTransportSecurity.*");/g,
    ).map(script => JSON.parse(script));

    expect(scripts).toEqual([
      expect.stringMatching(
        /^if \[ "\$CONFIGURATION" = Debug \]; then\n.*\nfi\n$/,
      ),
    ]);
  });

  test('excludes the directories of the token, databases and photos from backups at launch', () => {
    const appDelegate = readFile('ios/Aislemark/AppDelegate.swift');

    expect(appDelegate).toMatch(/-> Bool {\s*excludeAppDataFromBackup\(\)/);
    expect(appDelegate).toContain(
      '.documentDirectory, .applicationSupportDirectory',
    );
    expect(appDelegate).toContain('isExcludedFromBackup = true');
  });
});

test('the adapters keep databases and photos in the excluded directory', () => {
  const sources = ['database', 'files'].map(name =>
    readFile(`src/platform/${name}.js`),
  );

  expect(
    sources.map(source => [...new Set(source.match(/\w+DirectoryPath/g))]),
  ).toEqual([['DocumentDirectoryPath'], ['DocumentDirectoryPath']]);
});
