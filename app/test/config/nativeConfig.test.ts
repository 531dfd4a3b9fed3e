import { APP_URL_SCHEME, LOCAL_DOMAINS } from '@trip-recorder/contract';

import { introspectConfig } from './introspectConfig';

const MAPS_KEY_NAME = 'com.google.android.geo.API_KEY';

const { ios, android } = introspectConfig();

function getApplication(androidResults) {
  return androidResults.manifest.manifest.application[0];
}

function findMetadataValue(androidResults, name: string) {
  const entries = getApplication(androidResults)['meta-data'].map(({ $ }) => $);
  return entries.find((entry) => entry['android:name'] === name)?.['android:value'];
}

function listPermissions({ isBlocked }: { isBlocked: boolean }): string[] {
  return android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

describe('iOS', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  const transportSecurity = ios.infoPlist.NSAppTransportSecurity;

  test('declares a usage text for exactly the resources that the app uses', () => {
    expect(usageKeys.sort()).toEqual([
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each(usageKeys)("replaces the library's default text of %s", (key) => {
    expect(ios.infoPlist[key]).not.toMatch(/PRODUCT_NAME|wants to|Expo/);
  });

  test('enables background location and processing, and the fetch mode of expo-task-manager', () => {
    expect([...ios.infoPlist.UIBackgroundModes].sort()).toEqual([
      'fetch',
      'location',
      'processing',
    ]);
  });

  test('permits the identifier of the periodic task', () => {
    expect(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  test('has only the HealthKit entitlement, without background delivery', () => {
    expect(ios.entitlements).toEqual({ 'com.apple.developer.healthkit': true });
  });

  test('has no scene manifest, so a background launch starts JavaScript', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIApplicationSceneManifest');
  });

  test('allows http on the local network but not everywhere', () => {
    expect(transportSecurity).toMatchObject({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test("allows http to exactly the contract's local domains and the shared address range", () => {
    // NSAllowsLocalNetworking covers `.local`.
    const domainExceptions = LOCAL_DOMAINS.filter((domain) => domain !== 'local').map((domain) => [
      domain,
      { NSExceptionAllowsInsecureHTTPLoads: true, NSIncludesSubdomains: true },
    ]);

    expect(transportSecurity.NSExceptionDomains).toEqual({
      ...Object.fromEntries(domainExceptions),
      '100.64.0.0/10': { NSExceptionAllowsInsecureHTTPLoads: true },
    });
  });

  test('opens pairing links', () => {
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(APP_URL_SCHEME);
  });

  test("follows the phone's light or dark appearance", () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});

describe('Android', () => {
  const application = getApplication(android);
  const [mainActivity] = application.activity;

  test('declares exactly the permissions that the app uses', () => {
    expect(listPermissions({ isBlocked: false })).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_MEDIA_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'health.READ_ACTIVE_CALORIES_BURNED',
      'health.READ_DISTANCE',
      'health.READ_EXERCISE',
      'health.READ_EXERCISE_ROUTES',
      'health.READ_HEALTH_DATA_HISTORY',
      'health.READ_HEART_RATE',
    ]);
  });

  test('blocks the unused permissions that libraries declare', () => {
    expect(listPermissions({ isBlocked: true })).toEqual([
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('keeps the queue out of cloud backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('allows http and refers to the network security configuration', () => {
    expect(application.$).toMatchObject({
      'android:usesCleartextTraffic': 'true',
      'android:networkSecurityConfig': '@xml/network_security_config',
    });
  });

  test('requires the API level of Health Connect', () => {
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'android.minSdkVersion', value: '26' }),
    );
  });

  test('handles the rationale intent, without which Health Connect shows no dialog', () => {
    expect(mainActivity['intent-filter']).toContainEqual({
      action: [{ $: { 'android:name': 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE' } }],
    });
  });

  test('opens pairing links', () => {
    const schemes = mainActivity['intent-filter'].flatMap(({ data = [] }) => data);

    expect(schemes).toContainEqual({ $: { 'android:scheme': APP_URL_SCHEME } });
  });

  test('does not pan the window for the keyboard', () => {
    expect(mainActivity.$['android:windowSoftInputMode']).toBe('adjustResize');
  });

  test('has no Google Maps key by default', () => {
    expect(findMetadataValue(android, MAPS_KEY_NAME)).toBeUndefined();
  });
});

describe('build settings', () => {
  test('writes the Google Maps key to the manifest', () => {
    const results = introspectConfig({ EXPO_PUBLIC_GOOGLE_MAPS_API_KEY: 'maps-key' });

    expect(findMetadataValue(results.android, MAPS_KEY_NAME)).toBe('maps-key');
  });

  test('rejects an APP_ID that Android does not allow', () => {
    expect(() => introspectConfig({ APP_ID: 'org.example.trip-recorder' })).toThrow(
      'APP_ID must be a name such as',
    );
  });
});
