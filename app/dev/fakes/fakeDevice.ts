import type { ServicePorts } from '../../src/ports/servicePorts';
import { createRandom } from '../generators/random';
import type { SampleFileReader } from '../samplePhotos/catalog';
import { createFakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeClock } from './fakeClock';
import { createFakeCredentialStore } from './fakeCredentialStore';
import { createFakeHealthSource } from './fakeHealthSource';
import { createFakeLocationSource } from './fakeLocationSource';
import { createFakeNetworkMonitor } from './fakeNetworkMonitor';
import { createFakePhotoFiles } from './fakePhotoFiles';
import { createFakePhotoSource } from './fakePhotoSource';
import { createFakeUiPorts } from './fakeUiPorts';

export type FakeDeviceOptions = {
  readSampleFile: SampleFileReader;
  startTimeMs?: number;
  /** Makes the random bytes, and so the item ids, repeatable. */
  seed?: number;
};

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/**
 * A phone that is online, unlocked and in the foreground, with every permission granted.
 * Add `openConnection` and `http` to make it a `ServicePorts`.
 */
export function createFakeDevice({ readSampleFile, startTimeMs, seed }: FakeDeviceOptions) {
  const clock = createFakeClock(startTimeMs);
  const lifecycle = createFakeAppLifecycle();
  const photoFiles = createFakePhotoFiles();
  const loggedErrors: { message: string; error: unknown }[] = [];
  const ports = {
    clock,
    credentialStore: createFakeCredentialStore(),
    health: createFakeHealthSource(),
    lifecycle,
    location: createFakeLocationSource(clock, lifecycle),
    network: createFakeNetworkMonitor(),
    photoFiles,
    photoSource: createFakePhotoSource(photoFiles, readSampleFile),
    getRandomBytes: createRandom(seed ?? Math.floor(Math.random() * 2 ** 32)).getBytes,
    logError(message, error) {
      loggedErrors.push({ message, error });
    },
  } satisfies Omit<ServicePorts, 'openConnection' | 'http'>;

  return {
    ...ports,
    ui: createFakeUiPorts(),
    loggedErrors,
    /** Returns every permission to its state on a fresh install. */
    resetPermissions(): void {
      ports.location.access.permission = 'undetermined';
      ports.health.access = 'undetermined';
      ports.photoSource.access = 'undetermined';
    },
  };
}
