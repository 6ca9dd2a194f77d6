import { execFileSync } from 'node:child_process';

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
