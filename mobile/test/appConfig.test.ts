import { execFileSync } from 'node:child_process';
import path from 'node:path';

const PRODUCTION_ENVIRONMENT = {
  APP_VARIANT: 'production',
  EXPO_PUBLIC_API_URL: 'https://staulotse.test',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
};

/** Runs the config plugins as a build does, and returns the contents of the native files. */
function introspectConfig(environment) {
  const cliArguments = [
    require.resolve('expo/bin/cli'),
    'config',
    '--type',
    'introspect',
    '--json',
  ];
  const json = execFileSync(process.execPath, cliArguments, {
    cwd: path.join(__dirname, '..'),
    env: {
      PATH: process.env.PATH,
      EXPO_OFFLINE: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      ...environment,
    },
    stdio: 'pipe',
  });
  return JSON.parse(json)._internal.modResults;
}

describe('a production build', () => {
  let nativeConfig;

  beforeAll(() => {
    nativeConfig = introspectConfig(PRODUCTION_ENVIRONMENT);
  });

  it('declares only the background modes of drive mode', () => {
    expect(nativeConfig.ios.infoPlist.UIBackgroundModes).toEqual(['audio', 'location']);
  });

  it('describes only the iOS permissions that the app uses', () => {
    const keys = Object.keys(nativeConfig.ios.infoPlist);

    expect(keys.filter((key) => key.endsWith('UsageDescription')).sort()).toEqual([
      // A build phase of expo-dev-client removes this key from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
    ]);
  });

  it('requests only the Android permissions that the app uses', () => {
    const permissionNames = nativeConfig.android.manifest.manifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

    expect(permissionNames.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  it('uses the production APNs environment', () => {
    expect(nativeConfig.ios.entitlements).toEqual({ 'aps-environment': 'production' });
  });

  it('fails without its variables and names them', () => {
    expect(() => introspectConfig({ APP_VARIANT: 'production' })).toThrow(
      'requires EXPO_PUBLIC_API_URL, GOOGLE_MAPS_ANDROID_API_KEY, GOOGLE_MAPS_IOS_API_KEY',
    );
  });

  it('fails with a cleartext API address', () => {
    const environment = { ...PRODUCTION_ENVIRONMENT, EXPO_PUBLIC_API_URL: 'http://staulotse.test' };

    expect(() => introspectConfig(environment)).toThrow('must start with https://');
  });
});

it('configures a development build without any variable', () => {
  expect(introspectConfig({}).ios.entitlements).toEqual({ 'aps-environment': 'development' });
});
