import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/time';
import { saveZone } from '../../src/services/saveZone';
import { sendNow } from '../../src/services/sendNow';
import type { FakeReply } from '../fakes/fakeHttpClient';
import { SPEEDS_MPS } from '../generators/generateTrack';
import { offsetCoordinates } from '../generators/offsetCoordinates';
import {
  addPhotos,
  addWorkout,
  pairServer,
  recordTrack,
  runInPast,
  setMode,
  waitForIdle,
} from '../seeding/seedData';
import { pairInManualMode } from '../seeding/seedQueue';
import type { Scenario, ScenarioApp } from './scenario';
import { openTab, press, runAction, scrollTo, waitForText } from './steps';

/** A workout and a morning ride, both delivered 12 minutes ago. */
async function seedDeliveredMorning(app: ScenarioApp): Promise<void> {
  await pairServer(app);
  await runInPast(app, 12 * MINUTE_MS, async () => {
    await addWorkout(app);
    await recordTrack(app, 152, { bearingDegrees: 98 });
    await sendNow(app.context);
  });
}

const recordLatestPositions = (app: ScenarioApp) =>
  recordTrack(app, 16, { seed: 3, bearingDegrees: 80 });

async function seedManualQueue(app: ScenarioApp): Promise<void> {
  await setMode(app, 'manual');
  await seedDeliveredMorning(app);
  await recordTrack(app, 42, { seed: 2, bearingDegrees: 110, speedMps: SPEEDS_MPS.driving });
  await addWorkout(app, { endMs: app.device.clock.getNowMs() - DAY_MS });
  await addPhotos(app, 3);
}

/** The usual morning, followed by `change`. */
function buildMorningScenario(
  name: string,
  change: (app: ScenarioApp) => unknown,
  options: Partial<Scenario> = {},
): Scenario {
  return {
    name: `status-${name}`,
    async seed(app) {
      await seedDeliveredMorning(app);
      await recordLatestPositions(app);
      await change(app);
    },
    steps: [runAction(waitForIdle), waitForText('Distance')],
    ...options,
  };
}

/** `replies` answer, in order, the positions, the workout and each of the three photos. */
function buildSendScenario(name: string, replies: FakeReply[], expectedText: RegExp): Scenario {
  return {
    name: `status-${name}`,
    hasNarrowScreenshot: true,
    async seed(app) {
      await seedManualQueue(app);
      app.server.replyOnce(...replies);
    },
    steps: [press('Send now'), waitForText(expectedText)],
  };
}

async function seedSeveralTrips(app: ScenarioApp): Promise<void> {
  const nowMs = app.device.clock.getNowMs();
  await pairServer(app);
  await addWorkout(app);
  await recordTrack(app, 70, { endMs: nowMs - 2 * HOUR_MS, bearingDegrees: 10, seed: 5 });
  await recordTrack(app, 64, {
    start: offsetCoordinates(app.device.location.coordinates, 700, 80),
    endMs: nowMs - 20 * SECOND_MS,
    bearingDegrees: 165,
    seed: 3,
  });
}

const OVERVIEW_SCENARIOS: Scenario[] = [
  {
    name: 'status-auto',
    hasNarrowScreenshot: true,
    seed: seedDeliveredMorning,
    steps: [
      runAction(waitForIdle),
      runAction(recordLatestPositions),
      waitForText(/positions waiting/),
    ],
  },
  { name: 'status-manual', hasNarrowScreenshot: true, seed: seedManualQueue },
  {
    name: 'status-manual-empty',
    async seed(app) {
      await setMode(app, 'manual');
      await seedDeliveredMorning(app);
    },
  },
  buildSendScenario('sending', [204, 204, 'hang'], /^Sending · 43/),
  buildSendScenario('send-success', [], /^Sent 42/),
  buildSendScenario('send-partial', [204, 204, 204, 413], /^Sent 45 of/),
  buildSendScenario('send-failure', [new Error('Network request failed')], /^Nothing was sent/),
  buildMorningScenario('auto-sending', ({ server }) => server.reply('hang'), {
    steps: [waitForText(/^Sending 16/)],
  }),
  buildMorningScenario('paused', (app) => setMode(app, 'paused')),
  buildMorningScenario('offline', ({ device }) => device.network.setConnected(false)),
  {
    name: 'status-never-sent',
    async seed(app) {
      await pairInManualMode(app);
      await recordTrack(app, 34, { speedMps: SPEEDS_MPS.walking });
    },
  },
  {
    name: 'status-no-positions',
    hasNarrowScreenshot: true,
    async seed(app) {
      await runInPast(app, 15 * HOUR_MS, () => seedDeliveredMorning(app));
      await setMode(app, 'paused');
    },
  },
  {
    name: 'status-no-positions-recording',
    seed: (app) => runInPast(app, 15 * HOUR_MS, () => seedDeliveredMorning(app)),
  },
  {
    name: 'status-one-position',
    async seed(app) {
      await pairServer(app);
      await addWorkout(app);
      await recordTrack(app, 1);
    },
    steps: [waitForText(/^Last sent/)],
  },
  { name: 'status-several-trips', seed: seedSeveralTrips, steps: [waitForText(/^Last sent/)] },
  {
    name: 'status-full-map',
    hasNarrowScreenshot: true,
    seed: seedSeveralTrips,
    steps: [press('Open the full-screen map'), waitForText('Zoom in')],
  },
  {
    name: 'status-us-locale-antimeridian',
    async seed(app) {
      Object.assign(app.device.ui.locale, {
        languageTag: 'en-US',
        uses24HourClock: false,
        usesMiles: true,
      });
      app.device.location.coordinates = { lat: -16.8, lon: 179.97 };
      await seedDeliveredMorning(app);
    },
  },
  buildMorningScenario('private-zone', ({ context, device }) =>
    saveZone(context, { ...device.location.coordinates, name: 'Office', radiusM: 800 }),
  ),
  {
    name: 'status-health-hint',
    async seed(app) {
      app.device.health.access = 'requested';
      await pairServer(app);
      await recordTrack(app, 120);
    },
    steps: [waitForText(/^Last sent/), scrollTo('No workouts found yet')],
  },
  buildMorningScenario(
    'route-consent',
    (app) =>
      addWorkout(app, {
        activityType: 'running',
        endMs: app.device.clock.getNowMs() - 15 * HOUR_MS,
        isRouteConsentRequired: true,
      }),
    { hasNarrowScreenshot: true },
  ),
];

function resetLocationPermission({ device }: ScenarioApp): void {
  device.location.access.permission = 'undetermined';
  device.location.permissionAnswer = 'while_using';
}

const ISSUE_SCENARIOS: Scenario[] = [
  {
    name: 'status-issue-no-server',
    seed: ({ device }) => device.resetPermissions(),
    steps: [openTab('Status')],
  },
  buildMorningScenario('issue-location-denied', ({ device }) => {
    device.location.access.permission = 'denied';
  }),
  buildMorningScenario('issue-location-not-always', ({ device }) => {
    device.location.access.permission = 'while_using';
  }),
  buildMorningScenario('issue-location-services-off', ({ device }) => {
    device.location.access.areServicesEnabled = false;
  }),
  buildMorningScenario('issue-location-imprecise', ({ device }) => {
    device.location.access.isPrecise = false;
  }),
  buildMorningScenario(
    'issue-recording-failed',
    ({ device }) => {
      device.location.startError = new Error('The location task could not be registered');
    },
    { expectedError: /could not be registered/ },
  ),
  buildMorningScenario('issue-future-fix', ({ device }) => {
    device.location.access.isBlockedByFutureFix = true;
  }),
  buildMorningScenario('issue-health-denied', ({ device }) => (device.health.access = 'denied')),
  buildMorningScenario('issue-photos-denied', ({ device }) => {
    device.photoSource.access = 'denied';
  }),
  buildMorningScenario('issue-token-refused', ({ server }) => server.reply(401)),
  buildMorningScenario(
    'issue-token-unreadable',
    ({ device }) => {
      device.credentialStore.isLocked = true;
    },
    { expectedError: /credential store is locked/ },
  ),
  buildMorningScenario('issue-server-unreachable', ({ server }) =>
    server.reply(new Error('Network request failed')),
  ),
  buildMorningScenario('issue-server-error', ({ server }) => server.reply(503)),
  buildMorningScenario('issue-items-failed', ({ server }) => server.reply(404)),
  buildMorningScenario('issue-storage-low', ({ device }) => {
    device.photoFiles.freeByteCount = 90_000_000;
  }),
  buildMorningScenario(
    'several-issues',
    ({ device, server }) => {
      device.location.access.permission = 'while_using';
      device.health.access = 'denied';
      server.reply(401);
    },
    { hasNarrowScreenshot: true, steps: [waitForText('Server refused the token')] },
  ),
  buildMorningScenario('location-explanation', resetLocationPermission, {
    hasNarrowScreenshot: true,
    steps: [press(/^Allow location/), waitForText('Continue')],
  }),
  buildMorningScenario('location-settings', resetLocationPermission, {
    steps: [press(/^Allow location/), press('Continue'), waitForText('Finish in Settings')],
  }),
];

export const STATUS_SCENARIOS: Scenario[] = [...OVERVIEW_SCENARIOS, ...ISSUE_SCENARIOS];
