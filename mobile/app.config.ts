import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import appLinks from '@homestand/domain/links/appLinks.json';
import manifest from './package.json';

const BRAND_BACKGROUND = '#1d1d1d';

/** The reason codes that React Native's and the Expo modules' own privacy manifests give. */
const REASONS_BY_API_CATEGORY = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};

/** What the server stores with an account. Keep it in step with the privacy policy. */
const COLLECTED_DATA_TYPES = [
  'EmailAddress',
  'Name',
  'UserID',
  'PhotosorVideos',
  'EmailsOrTextMessages',
  'OtherUserContent',
];

const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};

function readPublicUrl(): URL {
  const publicUrl = process.env.PUBLIC_URL ?? '';
  // Release builds cannot use cleartext HTTP. Expo CLI sets NODE_ENV when it bundles one.
  const originPattern = process.env.NODE_ENV === 'production' ? /^https:\/\/[^/]+\/?$/ : /^https?:\/\/[^/]+\/?$/;
  if (originPattern.test(publicUrl)) return new URL(publicUrl);
  throw new Error(`PUBLIC_URL must be the server's origin, and https for a release build; received "${publicUrl}"`);
}

export default function createConfig(): ExpoConfig {
  const { origin, hostname } = readPublicUrl();
  const applicationId = process.env.APPLICATION_ID ?? appLinks.defaultApplicationId;
  const buildNumber = process.env.BUILD_NUMBER ?? '1';
  const notifeeDirectory = path.dirname(require.resolve('@notifee/react-native/package.json'));

  return {
    name: 'Homestand',
    slug: 'homestand',
    scheme: appLinks.scheme,
    version: manifest.version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/brand/icon.png',
    extra: { apiUrl: origin },
    ios: {
      bundleIdentifier: applicationId,
      buildNumber,
      supportsTablet: true,
      // An iPad ignores orientation locks in split view.
      requireFullScreen: true,
      associatedDomains: [`applinks:${hostname}`],
      config: { usesNonExemptEncryption: false },
      privacyManifests: PRIVACY_MANIFEST,
      // "Save Image" in the system's share sheet needs this text.
      infoPlist: { NSPhotoLibraryAddUsageDescription: 'Homestand saves the story images you choose to your photos.' },
    },
    android: {
      package: applicationId,
      versionCode: Number(buildNumber),
      // A restored backup would hold cached private data and queued events without the token that they belong to.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/brand/adaptive-icon.png',
        monochromeImage: './assets/brand/adaptive-icon.png',
        backgroundColor: BRAND_BACKGROUND,
      },
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          // A prefix's trailing slash keeps API paths such as /teams/:id/calendar.ics from opening the app.
          data: appLinks.pathPrefixes.map((pathPrefix) => ({ scheme: 'https', host: hostname, pathPrefix })),
        },
      ],
      permissions: ['android.permission.POST_NOTIFICATIONS'],
      // Libraries declare these. The app uses none, and Google Play restricts most.
      blockedPermissions: [
        'android.permission.ACCESS_NOTIFICATION_POLICY',
        'android.permission.READ_MEDIA_IMAGES',
        'android.permission.SCHEDULE_EXACT_ALARM',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      'expo-router',
      'expo-font',
      'expo-image',
      // Makes the file a drawable resource, which is how Notifee finds an icon.
      ['expo-asset', { assets: ['./assets/brand/notification_icon.png'] }],
      // The app is in English. A right-to-left system language would otherwise mirror its tables and scores.
      ['expo-localization', { supportsRTL: false }],
      '@react-native-community/datetimepicker',
      [
        'expo-splash-screen',
        { image: './assets/brand/splash.png', imageWidth: 200, backgroundColor: BRAND_BACKGROUND },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Homestand uses the camera to photograph score sheets, logos and players, and for stories.',
          photosPermission: 'Homestand uses the photos you choose for score sheets, stories, logos and players.',
          microphonePermission: false,
        },
      ],
      // Notifee ships its core library inside its package and has no config plugin.
      ['expo-build-properties', { android: { extraMavenRepos: [path.join(notifeeDirectory, 'android/libs')] } }],
    ],
  };
}
