import { logError } from '../../src/adapters/deviceLog';
import { openExpoSqliteConnection } from '../../src/adapters/expoSqliteConnection';
import { createFetchHttpClient } from '../../src/adapters/fetchHttpClient';
import type { UiPorts } from '../../src/ports/uiPorts';
import { SvgTrackMap } from '../../src/ui/map/SvgTrackMap';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createFakeHttpClient } from '../fakes/fakeHttpClient';
import { SCENARIOS } from '../scenarios';
import type { Scenario, ScenarioApp } from '../scenarios/scenario';
import { startAppProcess } from '../seeding/simulatedApp';
import { createControlGroups } from './createControlGroups';
import { readBundledSampleFile } from './readBundledSampleFile';
import { createRideSimulator } from './rideSimulator';
import { suppressConsoleError } from './suppressConsoleError';

// `npm run dev` sets the variable.
const DEV_SERVER_URL = process.env.EXPO_PUBLIC_DEV_SERVER_URL || 'http://127.0.0.1:8787';

const SCENARIO_SEED = 1;

export type ScenarioRun = ReturnType<typeof createScenarioRun>;

function findScenario(scenarioName: string): Scenario {
  return (
    SCENARIOS.find(({ name }) => name === scenarioName) ?? {
      name: scenarioName,
      seed() {
        throw new Error(`No scenario is named ${scenarioName}`);
      },
    }
  );
}

/** Connects a scenario to a new fake phone and an empty in-memory database. */
export function createScenarioRun(scenarioName: string, devServerUrl = DEV_SERVER_URL) {
  const scenario = findScenario(scenarioName);
  const { isLive = false, expectedError } = scenario;
  const device = createFakeDevice({
    readSampleFile: readBundledSampleFile,
    ...(isLive ? { startTimeMs: Date.now() } : { seed: SCENARIO_SEED }),
  });
  const server = createFakeHttpClient(device.clock);
  const ride = createRideSimulator(device, isLive);
  const loadContext = startAppProcess(device, {
    openConnection: () => openExpoSqliteConnection(':memory:'),
    http: isLive ? createFetchHttpClient(fetch) : server,
    logError,
    ...scenario.ports,
  });
  const uiPorts: UiPorts = { ...device.ui, TrackMap: SvgTrackMap, ...scenario.uiPorts };

  async function loadApp(): Promise<ScenarioApp> {
    return { device, server, ride, devServerUrl, context: await loadContext() };
  }

  return {
    scenario,
    device,
    appProps: { loadContext, uiPorts },
    controlGroups: createControlGroups(device, ride),
    loadApp,
    async seed(): Promise<void> {
      await scenario.seed?.(await loadApp());
    },
    /** Returns a function that stops the clock and the ride. */
    start(): () => void {
      const stopClock = isLive ? device.clock.followRealTime() : undefined;
      const restoreConsole = expectedError && suppressConsoleError(expectedError);
      return () => {
        restoreConsole?.();
        stopClock?.();
        ride.stop();
      };
    },
  };
}
