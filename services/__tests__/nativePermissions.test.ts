import { execFileSync } from 'node:child_process';
import path from 'node:path';

interface ManifestElement {
  $: Record<string, string | undefined>;
}

interface GeneratedConfiguration {
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
  android: {
    manifest: {
      manifest: {
        'uses-permission': ManifestElement[];
        application: { service?: ManifestElement[]; 'meta-data'?: ManifestElement[] }[];
      };
    };
  };
}

/** Runs every config plugin, as a prebuild does, without writing the native projects. */
function generateNativeConfiguration(): GeneratedConfiguration {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, EXPO_OFFLINE: '1' },
      encoding: 'utf8',
    },
  );
  return JSON.parse(output)._internal.modResults;
}

const { ios, android } = generateNativeConfiguration();
const { manifest } = android.manifest;
const androidPermissions = manifest['uses-permission']
  .filter(({ $ }) => $['tools:node'] !== 'remove')
  .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));

test.each(['location', 'audio'])('iOS has no %s background mode', (mode) => {
  expect(ios.infoPlist.UIBackgroundModes ?? []).not.toContain(mode);
});

test('iOS asks for location only while the app is in use', () => {
  const locationKeys = Object.keys(ios.infoPlist).filter((key) => key.startsWith('NSLocation'));
  expect(locationKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
});

test.each(['LocationWhenInUse', 'Microphone', 'Camera', 'PhotoLibrary', 'Motion'])(
  'the iOS text for %s is the app’s own and not a library default',
  (permission) => {
    expect(ios.infoPlist[`NS${permission}UsageDescription`]).toMatch(/^Puffling /);
  },
);

test.each([
  'ACCESS_BACKGROUND_LOCATION',
  'FOREGROUND_SERVICE_LOCATION',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'FOREGROUND_SERVICE_MICROPHONE',
  'ACTIVITY_RECOGNITION',
  'READ_EXTERNAL_STORAGE',
])('Android does not request %s', (permission) => {
  expect(androidPermissions).not.toContain(permission);
});

test.each(['ACCESS_FINE_LOCATION', 'RECORD_AUDIO'])('Android requests %s', (permission) => {
  expect(androidPermissions).toContain(permission);
});

test('the Android manifest declares no foreground service', () => {
  const services = manifest.application.flatMap(({ service = [] }) => service);
  expect(services.filter(({ $ }) => $['android:foregroundServiceType'])).toEqual([]);
});

test('iOS has no push entitlement', () => {
  expect(ios.entitlements).not.toHaveProperty('aps-environment');
});

test.each(['android.permission.BLUETOOTH_SCAN', 'com.google.android.c2dm.permission.RECEIVE'])(
  'the Android manifest removes %s, which a library declares',
  (permission) => {
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': permission, 'tools:node': 'remove' },
    });
  },
);

test('Android notifications have their own icon', () => {
  const entries = manifest.application.flatMap((application) => application['meta-data'] ?? []);
  expect(entries.map(({ $ }) => $['android:name'])).toContain(
    'expo.modules.notifications.default_notification_icon',
  );
});
