import type { Mutex } from 'async-mutex';
import { v7 as createUuidV7 } from 'uuid';
import type { StoreApi } from 'zustand/vanilla';

import type { ServicePorts } from '../ports/servicePorts';
import type { Database } from '../storage/database';

export type Progress = { completedCount: number; totalCount: number };

/** State that is true only of this process. Anything that must survive it is in SQLite. */
export type RuntimeState = {
  /** Increases whenever something that a screen shows may have changed. */
  dataRevision: number;
  sendProgress: Progress | null;
  photoProgress: Progress | null;
  lastHealthRead: 'none' | 'succeeded' | 'failed';
  hasLocationStartFailed: boolean;
  hasRecordingWriteFailed: boolean;
  hasSendWriteFailed: boolean;
};

export type Deadline = { dueAtMs: number; expire: () => void };

/** The first argument of every service. There is one per process. */
export type ServiceContext = Omit<ServicePorts, 'openConnection'> & {
  database: Database;
  runtime: StoreApi<RuntimeState>;
  /** The timeouts that are running. */
  deadlines: Set<Deadline>;
  mutexes: {
    /** Held for a whole send cycle or workout import. */
    cycle: Mutex;
    /**
     * Held from choosing a request's items until the request has started, and by each change to
     * what may leave the phone (mode, server, zones). No request starts under outdated rules.
     */
    requestStart: Mutex;
    /** Held while starting or stopping location updates. */
    locationUpdates: Mutex;
    /** Held while photo files exist that have no row yet. */
    photoFiles: Mutex;
  };
};

/** Sets `changes` and makes the visible screens reload. */
export function notifyChange(
  { runtime }: Pick<ServiceContext, 'runtime'>,
  changes: Partial<RuntimeState> = {},
): void {
  runtime.setState(({ dataRevision }) => ({ ...changes, dataRevision: dataRevision + 1 }));
}

export function generateId({ clock, getRandomBytes }: ServiceContext): string {
  return createUuidV7({ msecs: clock.getNowMs(), random: getRandomBytes(16) });
}

/** For a step whose failure must not stop the steps after it. */
export async function runLoggingErrors(
  { logError }: Pick<ServiceContext, 'logError'>,
  stepName: string,
  step: () => Promise<unknown>,
): Promise<void> {
  try {
    await step();
  } catch (error) {
    logError(`${stepName} failed`, error);
  }
}
