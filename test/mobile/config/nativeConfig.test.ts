import { spawnSync } from 'node:child_process';
import path from 'node:path';

function introspectConfig(apiUrl) {
  return spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '../../../mobile'),
      env: { ...process.env, API_URL: apiUrl, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  );
}

let infoPlist;
let manifest;

beforeAll(() => {
  const { ios, android } = JSON.parse(introspectConfig('https://api.evenkeel.example').stdout)
    ._internal.modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
});

test('iOS explains exactly the permissions that the app uses', () => {
  const descriptions = Object.fromEntries(
    Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription')),
  );

  expect(descriptions).toEqual({
    NSBluetoothAlwaysUsageDescription:
      'Evenkeel uses Bluetooth to read your nights from your sleep ring.',
    NSFaceIDUsageDescription: 'Evenkeel uses Face ID to unlock your diary when app lock is on.',
    NSLocationWhenInUseUsageDescription:
      'Evenkeel shares where you are with your caregivers, only when you ask for help.',
    NSMicrophoneUsageDescription:
      'Evenkeel uses the microphone only while you record a voice memo.',
    // expo-location links Core Motion, and App Store Connect refuses a build without this text.
    NSMotionUsageDescription: 'Evenkeel does not read your motion activity.',
    // Expo adds this wherever expo-dev-client is installed, with a build phase that strips it from releases.
    NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
  });
});

test('iOS runs only audio in the background', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
});

test('iOS allows no unencrypted connection', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
});

test('Android declares exactly the permissions that the app uses, none capped by API level', () => {
  const names = manifest['uses-permission']
    .filter(
      ({ $: attributes }) =>
        attributes['tools:node'] !== 'remove' && !attributes['android:maxSdkVersion'],
    )
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

  expect(names.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test('Android declares no permission a second time', () => {
  expect(manifest['uses-permission-sdk-23']).toBeUndefined();
});

test('Android backs nothing up', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('a production build refuses an API address without https', () => {
  const { status, stderr } = introspectConfig('http://api.evenkeel.example');

  expect(status).not.toBe(0);
  expect(stderr).toContain('Invalid API_URL');
});
