import type { ServicePorts } from '../../src/ports/servicePorts';
import type { UiPorts } from '../../src/ports/uiPorts';
import type { FakeHttpClient } from '../fakes/fakeHttpClient';
import type { RideSimulator } from '../preview/rideSimulator';
import type { SimulatedApp } from '../seeding/simulatedApp';
import type { Step } from './steps';

export type ScenarioApp = SimulatedApp & {
  /** Answers the app's requests, unless the scenario is live. */
  server: FakeHttpClient;
  ride: RideSimulator;
  devServerUrl: string;
};

export type Scenario = {
  /** The value of `?scenario=`, and the name of the screenshot. */
  name: string;
  /**
   * A live scenario uses real HTTP and real time, and has no screenshot. In the others the clock
   * stands still at `DEFAULT_START_TIME_MS`.
   */
  isLive?: boolean;
  /** Stores data and sets up the fakes before the app is mounted. */
  seed?: (app: ScenarioApp) => Promise<unknown> | void;
  /** Replaces ports, for example to make the database fail to open. */
  ports?: Partial<ServicePorts>;
  uiPorts?: Partial<UiPorts>;
  /** Set it when the app is expected never to hide the splash screen. */
  staysOnSplashScreen?: boolean;
  /** Matches the error that the scenario causes on purpose, which keeps it out of the console. */
  expectedError?: RegExp;
  /** Performed on the DOM after the app is mounted, so only in the browser. */
  steps?: Step[];
  /** Adds a screenshot at 320 points wide and one at 200% text size. */
  hasNarrowScreenshot?: boolean;
};
