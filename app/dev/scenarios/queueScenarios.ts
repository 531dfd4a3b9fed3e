import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import { buildLibraryPhoto } from '../fakes/fakePhotoSource';
import { SPEEDS_MPS } from '../generators/generateTrack';
import { insertPositionBacklog } from '../seeding/insertPositionBacklog';
import { addPhotos, addWorkout, recordTrack } from '../seeding/seedData';
import {
  hidePositionsTable,
  pairInManualMode,
  sendWithReply,
  startHangingSend,
} from '../seeding/seedQueue';
import type { Scenario, ScenarioApp } from './scenario';
import { openTab, press, runAction, swipeLeft, waitForText, type Step } from './steps';

const ACTIVITIES = [
  { activityType: 'running', durationMinutes: 34, speedMps: SPEEDS_MPS.running },
  { activityType: 'cycling', durationMinutes: 72, speedMps: SPEEDS_MPS.cycling },
  { activityType: 'strength_training', durationMinutes: 45, distanceM: null, route: [] },
  { activityType: 'hiking', durationMinutes: 300, speedMps: SPEEDS_MPS.walking },
  { activityType: 'swimming', durationMinutes: 40, distanceM: 1500, route: [] },
  { activityType: 'walking', durationMinutes: 26, speedMps: SPEEDS_MPS.walking },
];

// A row needs its first layout pass before it can be swiped.
const SWIPE_STEPS = [waitForText('Show all 42'), swipeLeft(/^Today 09:40/)];
const SWIPE_AND_DELETE_STEPS = [...SWIPE_STEPS, press('Delete')];

async function seedMixedQueue(app: ScenarioApp): Promise<void> {
  await recordTrack(app, 42);
  await addWorkout(app);
  await addPhotos(app, [buildLibraryPhoto(1), buildLibraryPhoto(0)]);
}

async function seedLongLists(app: ScenarioApp): Promise<void> {
  const nowMs = app.device.clock.getNowMs();
  for (const [index, activity] of [...ACTIVITIES, ...ACTIVITIES].entries()) {
    const endMs = nowMs - index * DAY_MS - (1 + (index % 3)) * HOUR_MS;
    await addWorkout(app, { ...activity, endMs, sampleCount: 12 });
  }
  await addPhotos(app, 10);
}

function buildQueueScenario(
  name: string,
  seed: (app: ScenarioApp) => Promise<unknown>,
  steps: Step[] = [],
): Scenario {
  return {
    name: `queue-${name}`,
    hasNarrowScreenshot: true,
    async seed(app) {
      await pairInManualMode(app);
      await seed(app);
    },
    steps: [openTab('Queue'), ...steps],
  };
}

export const QUEUE_SCENARIOS: Scenario[] = [
  { name: 'queue-empty', seed: pairInManualMode, steps: [openTab('Queue')] },
  buildQueueScenario('mixed', seedMixedQueue),
  buildQueueScenario('each-badge', async (app) => {
    await addPhotos(app, [buildLibraryPhoto(2)]);
    await sendWithReply(app, 413);
    await addWorkout(app);
    await startHangingSend(app);
    await recordTrack(app, 2);
    await addPhotos(app, [buildLibraryPhoto(1)]);
  }),
  buildQueueScenario('failed', async (app) => {
    await recordTrack(app, 42);
    await addWorkout(app);
    await sendWithReply(app, 404);
  }),
  buildQueueScenario('row-swiped', seedMixedQueue, SWIPE_STEPS),
  buildQueueScenario('delete-confirmation', seedMixedQueue, SWIPE_AND_DELETE_STEPS),
  buildQueueScenario('delete-refused', seedMixedQueue, [
    ...SWIPE_AND_DELETE_STEPS,
    runAction(startHangingSend),
    press('Delete from queue'),
    waitForText('The position was not deleted'),
  ]),
  buildQueueScenario('clear-confirmation', seedMixedQueue, [press('Clear all positions')]),
  buildQueueScenario('200000-positions', (app) => insertPositionBacklog(app, 200_000)),
  buildQueueScenario('all-workouts', seedLongLists, [press('Show all 12')]),
  buildQueueScenario('all-photos', seedLongLists, [press('Show all 10')]),
  {
    name: 'queue-error',
    expectedError: /no such table/,
    seed: pairInManualMode,
    steps: [
      openTab('Queue'),
      runAction(hidePositionsTable),
      waitForText('Could not load the queue'),
    ],
  },
];
