import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';
import englishTexts from './locales/en.json';

const APP_ID = 'at.staulotse.app';
// Expo evaluates this file outside the bundler, so it cannot import constants/theme.ts.
const BACKGROUND_COLOR = '#140e0a';
const ACCENT_COLOR = '#5db8e8';
const PRODUCTION_VARIABLES = [
  'EXPO_PUBLIC_API_URL',
  'GOOGLE_MAPS_ANDROID_API_KEY',
  'GOOGLE_MAPS_IOS_API_KEY',
];

/** Permissions that Expo's template and the libraries' manifests add, and the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // Launcher badge counts, from expo-notifications' dependency ShortcutBadger.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** expo-task-manager adds the `fetch` background mode, which its location task does not need. */
function removeBackgroundFetchMode(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (plistConfig) => {
    const infoPlist = plistConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
}

function assertProductionEnvironment(): void {
  const missingVariables = PRODUCTION_VARIABLES.filter((name) => !process.env[name]);
  if (missingVariables.length > 0) {
    throw new Error(`APP_VARIANT=production requires ${missingVariables.join(', ')}`);
  }
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  // Release builds of both platforms block cleartext HTTP.
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, got ${apiUrl}`);
  }
}

export default function createExpoConfig(): ExpoConfig {
  const isProduction = process.env.APP_VARIANT === 'production';
  if (isProduction) assertProductionEnvironment();
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

  return removeBackgroundFetchMode({
    name: 'Staulotse',
    slug: 'staulotse',
    scheme: 'staulotse',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    primaryColor: ACCENT_COLOR,
    icon: './assets/icon.png',
    locales: { de: './locales/de.json', en: './locales/en.json' },
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: '1',
      config: { usesNonExemptEncryption: false },
      // expo-audio's own background option would also add an unused Android media service.
      infoPlist: { UIBackgroundModes: ['audio'], CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APP_ID,
      versionCode: 1,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BACKGROUND_COLOR,
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      // The iOS 27 SDK requires the scene life cycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-dev-client', { addGeneratedScheme: !isProduction }],
      [
        'expo-splash-screen',
        { image: './assets/logo.png', imageWidth: 140, backgroundColor: BACKGROUND_COLOR },
      ],
      ['expo-localization', { supportedLocales: ['de', 'en'] }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: englishTexts.ios.NSLocationWhenInUseUsageDescription,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
          isIosBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: './assets/notification-icon.png',
        },
      ],
      [
        'expo-audio',
        {
          microphonePermission: englishTexts.ios.NSMicrophoneUsageDescription,
          enableBackgroundPlayback: false,
        },
      ],
      [
        'expo-notifications',
        {
          icon: './assets/notification-icon.png',
          color: ACCENT_COLOR,
          defaultChannel: 'delay',
          mode: isProduction ? 'production' : 'development',
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
      '@react-native-community/datetimepicker',
    ],
    extra: {
      hasGoogleMapsKey: {
        android: Boolean(androidGoogleMapsApiKey),
        ios: Boolean(iosGoogleMapsApiKey),
      },
    },
  });
}
