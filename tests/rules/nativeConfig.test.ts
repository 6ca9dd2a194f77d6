import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const introspected = execFileSync('node', ['scripts/expo.mjs', 'config', '--type', 'introspect', '--json'], {
  encoding: 'utf8',
});
const { ios, android } = JSON.parse(introspected)._internal.modResults;

test('iOS asks for no push entitlement and no private data', () => {
  expect(ios.entitlements).toEqual({});
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  expect(ios.infoPlist.UIBackgroundModes).not.toContain('remote-notification');
  expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
});

test('Android removes push, storage, overlay and biometric permissions, and backs nothing up', () => {
  const { manifest } = android.manifest;
  const names = (removed) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].split('.').at(-1))
      .sort();
  expect(names(false)).toEqual(['INTERNET', 'VIBRATE']);
  expect(names(true)).toEqual([
    'READ_EXTERNAL_STORAGE',
    'RECEIVE',
    'SYSTEM_ALERT_WINDOW',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS adopts the scene life cycle, without which a build for iOS 27 stops at launch', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});

describe('the generated native projects', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
  const source = (file) => readFileSync(path.join(folder, file), 'utf8');

  beforeAll(() => {
    for (const name of ['app.json', 'package.json']) copyFileSync(name, path.join(folder, name));
    for (const name of ['assets', 'node_modules', 'plugins'])
      symlinkSync(path.resolve(name), path.join(folder, name));
    const template = path.resolve('node_modules/expo/template.tgz');
    execFileSync('node', ['scripts/expo.mjs', 'prebuild', folder, '--no-install', '--template', template], {
      stdio: 'pipe',
    });
  });
  afterAll(() => rmSync(folder, { recursive: true }));

  test('iOS has no HTTP cache, and starts JavaScript for a launch without a scene', () => {
    const delegate = source('ios/StockRatingScreener/AppDelegate.swift');
    expect(delegate).toMatch(
      /URLCache\.shared = URLCache\(memoryCapacity: 0, diskCapacity: 0.*ReactNativeDelegate\(\)/s,
    );
    expect(delegate).toMatch(/connectedScenes\.isEmpty \{\s+self\.reactNativeFactory\?\.startReactNative/);
    expect(delegate).not.toContain('window = UIWindow');
  });

  test('Android empties the HTTP cache before React Native can open it', () => {
    const application = source(
      'android/app/src/main/java/com/example/stockratingscreener/MainApplication.kt',
    );
    expect(application).toMatch(/"http-cache"\)\.deleteRecursively\(\).*loadReactNative\(this\)/s);
  });

  test('a transfer to a new Android phone takes the records and settings alone, and no cloud takes anything', () => {
    expect(source('android/app/src/main/AndroidManifest.xml')).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
    const [cloud, transfer] = source('android/app/src/main/res/xml/data_extraction_rules.xml').split(
      '<device-transfer>',
    );
    const rulesIn = (xml) =>
      [...xml.matchAll(/<(\w+) domain="(\w+)" path="(.+?)"/g)].map((rule) => rule.slice(1).join(' '));
    expect(rulesIn(transfer)).toEqual(['include file SQLite', 'include database RKStorage']);
    expect(rulesIn(cloud)).toEqual(
      expect.arrayContaining(['exclude file .', 'exclude database .', 'exclude sharedpref .']),
    );
    expect(cloud).not.toContain('<include');
  });

  test('both releases keep their line tables in a source map, out of the bytecode', () => {
    expect(source('ios/StockRatingScreener.xcodeproj/project.pbxproj')).toMatch(
      /SOURCEMAP_FILE = "\$\(DERIVED_FILE_DIR\)[^}]*\};\s+name = Release/,
    );
    expect(source('android/app/build.gradle')).not.toMatch(/^\s*hermesFlags/m);
  });

  test('an Android release is signed with the debug key, as the guide warns', () => {
    expect(source('android/app/build.gradle')).toMatch(/release \{[^}]*signingConfig signingConfigs\.debug/);
    expect(readFileSync('docs/building-for-a-phone.md', 'utf8')).toContain('debug key');
  });
});
