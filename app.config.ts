import type { ExpoConfig } from 'expo/config';
import { withDangerousMod } from 'expo/config-plugins';

const APPLICATION_ID = 'jp.tsuide.app';
const ACCENT_COLOR = '#6c3bff';
const GEIST_STYLES = { 400: '400Regular', 500: '500Medium', 600: '600SemiBold', 700: '700Bold' };

const MAPS_KEY_NAMES = { android: 'GOOGLE_MAPS_ANDROID_API_KEY', ios: 'GOOGLE_MAPS_IOS_API_KEY' };

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'The camera takes photos of your ID and of finished tasks.',
    NSPhotoLibraryUsageDescription: 'You can choose saved photos for your ID and your reports.',
    NSLocationWhenInUseUsageDescription:
      'Your location shows tasks near you and records where you start one.',
  },
  ja: {
    NSCameraUsageDescription: '本人確認書類と、完了報告の写真を撮影するために使用します。',
    NSPhotoLibraryUsageDescription: '本人確認書類や完了報告に使う写真を選ぶために使用します。',
    NSLocationWhenInUseUsageDescription:
      '近くのタスクの表示と、作業を開始した場所の記録に使用します。',
  },
};

const fontDefinitions = Object.entries(GEIST_STYLES).map(([weight, style]) => ({
  path: `./node_modules/@expo-google-fonts/geist/${style}/Geist_${style}.ttf`,
  weight: Number(weight),
}));

const config: ExpoConfig = {
  name: 'Tsuide',
  slug: 'tsuide',
  scheme: 'tsuide',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, ja: { ios: PERMISSION_TEXTS.ja } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ACCENT_COLOR },
    // The device cache holds the profile and entry codes, which stay out of cloud backups.
    allowBackup: false,
    // The system photo picker needs no storage permission.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    [
      'expo-font',
      {
        android: { fonts: [{ fontFamily: 'Geist', fontDefinitions }] },
        ios: { fonts: fontDefinitions.map(({ path }) => path) },
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: ACCENT_COLOR },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env[MAPS_KEY_NAMES.android],
        iosGoogleMapsApiKey: process.env[MAPS_KEY_NAMES.ios],
      },
    ],
    'expo-image',
    'expo-status-bar',
    'expo-web-browser',
  ],
};

/**
 * Without its key the map crashes the app. The key is written into the native project, so the check
 * runs when that project is generated; bundling and the browser preview need no key.
 */
function withMapsKeyCheck(baseConfig: ExpoConfig, platform: 'android' | 'ios'): ExpoConfig {
  return withDangerousMod(baseConfig, [
    platform,
    (modConfig) => {
      const keyName = MAPS_KEY_NAMES[platform];
      if (!process.env[keyName]) {
        throw new Error(
          `Set ${keyName}, then run: npx expo prebuild --clean --platform ${platform}`,
        );
      }
      return modConfig;
    },
  ]);
}

/** Expo loads this module once and calls the function again after it has set NODE_ENV. */
export default function getConfig(): ExpoConfig {
  if (
    process.env.NODE_ENV === 'production' &&
    !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')
  ) {
    throw new Error('A release build needs EXPO_PUBLIC_API_URL, starting with https://');
  }

  return withMapsKeyCheck(withMapsKeyCheck({ ...config }, 'android'), 'ios');
}
