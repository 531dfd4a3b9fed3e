import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { readSampleFile } from '../../dev/node/sampleFiles';
import { createSqlJsStorage } from '../../dev/node/sqlJsStorage';
import { pairServer, setMode, waitForIdle } from '../../dev/seeding/seedData';
import { startAppProcess } from '../../dev/seeding/simulatedApp';
import { createFetchHttpClient } from '../../src/adapters/fetchHttpClient';
import type { Mode } from '../../src/domain/settings';
import { loadStatus } from '../../src/services/loadStatus';
import { startForegroundWork } from '../../src/services/triggers';
import { addCleanup } from './cleanup';
import { startStubServer } from './stubServer';

export type TestAppOptions = {
  /** Saves the stub server's URL and `DEV_TOKEN`. Defaults to true. */
  isPaired?: boolean;
  mode?: Mode;
  /** An existing SQLite file to open. */
  databaseBytes?: Uint8Array;
};

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

/**
 * The real services on a fake phone, with real SQLite and real HTTP to a stub server. No views are
 * mounted and no trigger runs until `open()` or `renderApp(app)`.
 */
export async function createTestApp({ isPaired = true, mode, databaseBytes }: TestAppOptions = {}) {
  const device = createFakeDevice({ readSampleFile, seed: 1 });
  const storage = createSqlJsStorage(databaseBytes);
  const server = await startStubServer();
  let processCleanups: (() => unknown)[] = [];

  async function startProcess() {
    const cleanups: (() => unknown)[] = [];
    processCleanups = cleanups;
    const loadContext = startAppProcess(device, {
      openConnection: storage.openConnection,
      http: createFetchHttpClient(globalThis.nodeFetch ?? fetch),
      // The promises of an ended process still reject here, which a real one would not report.
      logError: (message, error) => processCleanups === cleanups && device.logError(message, error),
    });
    return loadContext();
  }

  async function endProcess(): Promise<void> {
    const cleanups = processCleanups;
    processCleanups = [];
    for (const cleanup of cleanups.reverse()) {
      await cleanup();
    }
    device.clock.cancelAllTimers();
    storage.closeConnection();
  }

  addCleanup(endProcess);
  const app = {
    device,
    storage,
    server,
    /** Replaced by `restart()`. */
    context: await startProcess(),
    loadStatus: () => loadStatus(app.context),
    /** Runs `cleanup` when the simulated process ends. */
    onProcessEnd(cleanup: () => unknown): void {
      processCleanups.push(cleanup);
    },
    /** Starts the foreground triggers as the screens do, and waits for the work that they start. */
    async open(): Promise<void> {
      app.onProcessEnd(startForegroundWork(app.context));
      await waitForIdle(app);
    },
    /** Kills the process, even during a request, and starts a new one on the same phone. */
    async restart(): Promise<void> {
      await endProcess();
      app.context = await startProcess();
    },
  };

  if (mode !== undefined) {
    await setMode(app, mode);
  }
  if (isPaired) {
    await pairServer(app, server.url);
  }
  return app;
}
