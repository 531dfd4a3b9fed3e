import { getRandomValues } from 'expo-crypto';
import { Platform } from 'react-native';

import type { ServicePorts } from '../ports/servicePorts';
import { createAppStateLifecycle } from './appStateLifecycle';
import { logError } from './deviceLog';
import { openExpoSqliteConnection } from './expoSqliteConnection';
import { createFetchHttpClient } from './fetchHttpClient';
import { createHealthConnectSource } from './health/healthConnectSource';
import { createHealthKitSource } from './health/healthKitSource';
import { createExpoLocationSource } from './location/expoLocationSource';
import { createNetInfoNetworkMonitor } from './netInfoNetworkMonitor';
import { createAndroidPhotoPicker } from './photos/androidPhotoPicker';
import { createExpoPhotoFiles } from './photos/expoPhotoFiles';
import { createExpoPhotoSource } from './photos/expoPhotoSource';
import { createIosPhotoPicker } from './photos/iosPhotoPicker';
import { createSecureCredentialStore } from './secureCredentialStore';
import { createSystemClock } from './systemClock';

const DATABASE_NAME = 'trip-recorder.db';

/** Each health library can be imported on the other platform, but must not be called there. */
export function createServicePorts(): ServicePorts {
  const isIos = Platform.OS === 'ios';
  const lifecycle = createAppStateLifecycle();
  return {
    openConnection: () => openExpoSqliteConnection(DATABASE_NAME),
    clock: createSystemClock(),
    credentialStore: createSecureCredentialStore(),
    health: isIos ? createHealthKitSource() : createHealthConnectSource(lifecycle),
    http: createFetchHttpClient(fetch),
    lifecycle,
    location: createExpoLocationSource(),
    network: createNetInfoNetworkMonitor(),
    photoFiles: createExpoPhotoFiles(),
    photoSource: createExpoPhotoSource(
      isIos ? createIosPhotoPicker() : createAndroidPhotoPicker(lifecycle),
    ),
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    logError,
  };
}
