import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import { sendNow } from '../../src/services/sendNow';
import { SPEEDS_MPS } from '../generators/generateTrack';
import { insertPositionBacklog } from '../seeding/insertPositionBacklog';
import { recordTrack } from '../seeding/seedData';
import { hidePositionsTable, pairInManualMode, sendWithReply } from '../seeding/seedQueue';
import type { Scenario, ScenarioApp } from './scenario';
import { openTab, press, runAction, waitForText, type Step } from './steps';

const OPEN_TRIPS_STEPS = [openTab('Queue'), press(/^Show all/)];
const OPEN_TODAY_TRIP_STEP = press(/168\spositions/);

async function seedTrips(app: ScenarioApp): Promise<void> {
  const nowMs = app.device.clock.getNowMs();
  await pairInManualMode(app);
  await recordTrack(app, 437, { endMs: nowMs - 3 * DAY_MS + 6 * HOUR_MS, bearingDegrees: 100 });
  await sendWithReply(app, 404);
  await recordTrack(app, 233, { endMs: nowMs - 25 * HOUR_MS, bearingDegrees: 10, seed: 3 });
  await recordTrack(app, 26, { endMs: nowMs - 21 * HOUR_MS, speedMps: SPEEDS_MPS.walking });
  await recordTrack(app, 240, { endMs: nowMs - 15 * HOUR_MS, bearingDegrees: 200, seed: 5 });
  await recordTrack(app, 168, { seed: 2 });
}

function buildTripScenario(name: string, steps: Step[] = []): Scenario {
  return {
    name,
    hasNarrowScreenshot: true,
    seed: seedTrips,
    steps: [...OPEN_TRIPS_STEPS, ...steps],
  };
}

async function seedOneTrip(app: ScenarioApp): Promise<void> {
  await pairInManualMode(app);
  await recordTrack(app, 168);
}

const SEND_NOW_STEP = runAction((app) => sendNow(app.context));

export const TRIP_SCENARIOS: Scenario[] = [
  buildTripScenario('trips-filled', [waitForText(/^Saturday/)]),
  {
    name: 'trips-200000-positions',
    seed: (app) => insertPositionBacklog(app, 200_000),
    steps: [...OPEN_TRIPS_STEPS, waitForText(/^Friday/)],
  },
  {
    name: 'trips-empty',
    seed: seedOneTrip,
    steps: [...OPEN_TRIPS_STEPS, SEND_NOW_STEP, waitForText('No trips waiting')],
  },
  {
    name: 'trips-error',
    expectedError: /no such table/,
    seed: seedOneTrip,
    steps: [
      ...OPEN_TRIPS_STEPS,
      runAction(hidePositionsTable),
      waitForText('Could not load your trips'),
    ],
  },
  buildTripScenario('trip-pending', [OPEN_TODAY_TRIP_STEP]),
  buildTripScenario('trip-failed', [press(/437\spositions/)]),
  buildTripScenario('trip-delete-confirmation', [OPEN_TODAY_TRIP_STEP, press('Delete trip')]),
  {
    name: 'trip-sent',
    seed: seedOneTrip,
    steps: [
      ...OPEN_TRIPS_STEPS,
      OPEN_TODAY_TRIP_STEP,
      SEND_NOW_STEP,
      waitForText('No longer waiting'),
    ],
  },
];
