import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { ServicePorts } from '../ports/servicePorts';
import { createDatabase } from '../storage/database';
import { migrateDatabase, readSchemaVersion } from '../storage/migrateDatabase';
import { resetSendingItems } from '../storage/queueRepository';
import { notifyChange, runLoggingErrors, type RuntimeState, type ServiceContext } from './context';

const INITIAL_RUNTIME_STATE: RuntimeState = {
  dataRevision: 0,
  sendProgress: null,
  photoProgress: null,
  lastHealthRead: 'none',
  hasLocationStartFailed: false,
  hasRecordingWriteFailed: false,
  hasSendWriteFailed: false,
};

/** Rejects when the database cannot be opened, with `NewerDatabaseError` after a downgrade. */
export async function openContext({
  openConnection,
  ...ports
}: ServicePorts): Promise<ServiceContext> {
  const connection = await openConnection();
  try {
    if ((await readSchemaVersion(connection)) === 0) {
      // The iOS keychain outlives an uninstall.
      await runLoggingErrors(ports, 'deleteCredentials', () =>
        ports.credentialStore.deleteCredentials(),
      );
    }
    await migrateDatabase(connection);
  } catch (error) {
    await runLoggingErrors(ports, 'close', () => connection.close());
    throw error;
  }

  const runtime = createStore(() => INITIAL_RUNTIME_STATE);
  const database = createDatabase(connection, () => notifyChange({ runtime }));
  // A full disk must not keep the app from opening; each send cycle repeats the reset.
  await runLoggingErrors(ports, 'resetSendingItems', () => resetSendingItems(database));
  return {
    ...ports,
    database,
    runtime,
    deadlines: new Set(),
    mutexes: {
      cycle: new Mutex(),
      requestStart: new Mutex(),
      locationUpdates: new Mutex(),
      photoFiles: new Mutex(),
    },
  };
}

/** The screens and the background tasks share one context. A failed open is tried again. */
export function createContextLoader(ports: ServicePorts): () => Promise<ServiceContext> {
  let contextPromise: Promise<ServiceContext> | null = null;
  return () => {
    contextPromise ??= openContext(ports).catch((error: unknown) => {
      contextPromise = null;
      ports.logError('openContext failed', error);
      throw error;
    });
    return contextPromise;
  };
}
