import { execFileSync } from 'node:child_process';
import path from 'node:path';

const PHONE_DIRECTORY = path.resolve(__dirname, '../..');
const WATCH_DIRECTORY = path.resolve(__dirname, '..');

function runJsonCommand(commandArguments: string[], cwd: string, flag = '') {
  const env = { ...process.env, EXPO_OFFLINE: '1', PUFFLING_WATCH_LINK: flag };
  const output = execFileSync('npx', [...commandArguments, '--json'], {
    cwd,
    env,
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

function isBluetoothLinked(directory: string, platform: string, flag?: string): boolean {
  const commandArguments = ['expo-modules-autolinking', 'react-native-config', '-p', platform];
  const { dependencies } = runJsonCommand(commandArguments, directory, flag);
  return 'react-native-bluetooth-classic' in dependencies;
}

test.each([
  { platform: 'android', flag: '', expected: false },
  { platform: 'android', flag: '1', expected: true },
  { platform: 'ios', flag: '', expected: false },
  { platform: 'ios', flag: '1', expected: false },
])(
  'PUFFLING_WATCH_LINK="$flag" on $platform links Bluetooth into the phone app: $expected',
  ({ platform, flag, expected }) => {
    expect(isBluetoothLinked(PHONE_DIRECTORY, platform, flag)).toBe(expected);
  },
);

test('the watch app links Bluetooth without the flag', () => {
  expect(isBluetoothLinked(WATCH_DIRECTORY, 'android')).toBe(true);
});

test('the watch manifest declares a Wear OS app that depends on its phone app', () => {
  const config = runJsonCommand(['expo', 'config', '--type', 'introspect'], WATCH_DIRECTORY);
  const { manifest } = config._internal.modResults.android.manifest;

  expect(manifest['uses-feature']).toEqual([
    { $: { 'android:name': 'android.hardware.type.watch' } },
  ]);
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.wearable.standalone', 'android:value': 'false' },
  });
});
