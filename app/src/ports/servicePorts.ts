import type { AppLifecycle } from './appLifecycle';
import type { Clock } from './clock';
import type { CredentialStore } from './credentialStore';
import type { HealthSource } from './healthSource';
import type { HttpClient } from './httpClient';
import type { LocationSource } from './locationSource';
import type { NetworkMonitor } from './networkMonitor';
import type { PhotoFiles } from './photoFiles';
import type { PhotoSource } from './photoSource';
import type { SqlConnection } from './sqlConnection';

/** Everything that the services need from the platform. */
export type ServicePorts = {
  openConnection: () => Promise<SqlConnection>;
  clock: Clock;
  credentialStore: CredentialStore;
  health: HealthSource;
  http: HttpClient;
  lifecycle: AppLifecycle;
  location: LocationSource;
  network: NetworkMonitor;
  photoFiles: PhotoFiles;
  photoSource: PhotoSource;
  getRandomBytes: (byteCount: number) => Uint8Array;
  /** Writes to the device log only. */
  logError: (message: string, error: unknown) => void;
};
