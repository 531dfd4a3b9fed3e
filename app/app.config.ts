import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const APP_ID = process.env.APP_ID || 'org.example.triprecorder';

// The characters that both an iOS bundle identifier and an Android package name allow.
if (!/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i.test(APP_ID)) {
  throw new Error(`APP_ID must be a name such as org.example.triprecorder, received "${APP_ID}"`);
}

const BACKGROUND_COLORS = { light: '#F3F5F2', dark: '#0B0F0D' };
const ACCENT_COLOR = '#0A7355';

const USAGE_TEXTS = {
  locationWhileUsing: 'Your location is used to record your trips and goes only to your server.',
  locationAlways:
    'With “Always”, your trips are also recorded while you are not using the app. Your location goes only to your server.',
  healthRead: 'Your workouts, with their heart rate and route, are sent only to your server.',
  // App Store validation requires this text, although the app never asks to write.
  healthWrite: 'Trip Recorder never adds to or changes your health data.',
  photos: 'Small copies of the photos you pick go to your server, with their time and place.',
  localNetwork: 'This lets the app reach your server when it is on your own network.',
};

/** The hosts that `serverUrlSchema` allows over http and `NSAllowsLocalNetworking` may not cover. */
const HTTP_EXCEPTION_DOMAINS = ['lan', 'internal', 'home.arpa'];
const HTTP_EXCEPTION_RANGE = '100.64.0.0/10';

/** The expo-location plugin adds the location and foreground service permissions. */
const ANDROID_PERMISSIONS = [
  // expo-task-manager schedules persisted jobs, and the first fix crashes the app without it.
  'RECEIVE_BOOT_COMPLETED',
  'POST_NOTIFICATIONS',
  'ACCESS_MEDIA_LOCATION',
  'health.READ_EXERCISE',
  'health.READ_EXERCISE_ROUTES',
  'health.READ_HEART_RATE',
  'health.READ_DISTANCE',
  'health.READ_ACTIVE_CALORIES_BURNED',
  'health.READ_HEALTH_DATA_HISTORY',
];

/** Declared by the project template or a library, and not used. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
];

function qualifyPermission(name: string): string {
  return `android.permission.${name}`;
}

const config: ExpoConfig = {
  name: 'Trip Recorder',
  slug: 'trip-recorder',
  scheme: 'triprecorder',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: ACCENT_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription: USAGE_TEXTS.localNetwork,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
        NSExceptionDomains: {
          ...Object.fromEntries(
            HTTP_EXCEPTION_DOMAINS.map((domain) => [
              domain,
              { NSExceptionAllowsInsecureHTTPLoads: true, NSIncludesSubdomains: true },
            ]),
          ),
          [HTTP_EXCEPTION_RANGE]: { NSExceptionAllowsInsecureHTTPLoads: true },
        },
      },
    },
  },
  android: {
    package: APP_ID,
    // A cloud backup would copy the queue to Google.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    // An edge-to-edge window keeps its size, and the screens make room for the keyboard. `pan`
    // would also shift the window, and would leave the error below a field covered.
    softwareKeyboardLayoutMode: 'resize',
    permissions: ANDROID_PERMISSIONS.map(qualifyPermission),
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map(qualifyPermission),
  },
  plugins: [
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
        locationWhenInUsePermission: USAGE_TEXTS.locationWhileUsing,
        locationAlwaysAndWhenInUsePermission: USAGE_TEXTS.locationAlways,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    'expo-background-task',
    'expo-sqlite',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: USAGE_TEXTS.photos,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription: USAGE_TEXTS.healthRead,
        NSHealthUpdateUsageDescription: USAGE_TEXTS.healthWrite,
        background: false,
      },
    ],
    'react-native-health-connect',
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 176,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { image: './assets/splash-dark.png', backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
    // Health Connect needs API level 26.
    ['expo-build-properties', { android: { minSdkVersion: 26, usesCleartextTraffic: true } }],
    './plugins/withNetworkSecurityConfig',
  ],
};

export default config;
