import { deletePositions } from '../../src/services/editQueue';
import { buildLibraryPhoto } from '../fakes/fakePhotoSource';
import { SPEEDS_MPS } from '../generators/generateTrack';
import { addPhotos, addWorkout, recordTrack } from '../seeding/seedData';
import { pairInManualMode, sendWithReply, startHangingSend } from '../seeding/seedQueue';
import type { Scenario, ScenarioApp } from './scenario';
import { openTab, press, runAction, waitForText, type Step } from './steps';

const recordPosition = (app: ScenarioApp) => recordTrack(app, 1);
const addPhotoWithCoordinates = (app: ScenarioApp) => addPhotos(app, [buildLibraryPhoto(0)]);

/** Queues one item with `seed` and opens it. `steps` then change it while it is on screen. */
function buildDetailScenario(
  name: string,
  seed: (app: ScenarioApp) => Promise<unknown>,
  steps: Step[] = [],
): Scenario {
  return {
    name: `detail-${name}`,
    hasNarrowScreenshot: true,
    async seed(app) {
      await pairInManualMode(app);
      await seed(app);
    },
    steps: [openTab('Queue'), press(/Pending$/), waitForText(/^Delete/), ...steps],
  };
}

export const DETAIL_SCENARIOS: Scenario[] = [
  buildDetailScenario('position', recordPosition),
  buildDetailScenario('workout', addWorkout),
  buildDetailScenario('workout-five-hours', (app) =>
    addWorkout(app, {
      activityType: 'hiking',
      durationMinutes: 300,
      sampleCount: 18_000,
      speedMps: SPEEDS_MPS.walking,
    }),
  ),
  buildDetailScenario('workout-without-samples', (app) =>
    addWorkout(app, {
      activityType: 'strength_training',
      distanceM: null,
      route: [],
      heartRate: [],
    }),
  ),
  buildDetailScenario('photo', addPhotoWithCoordinates),
  buildDetailScenario('photo-without-place', (app) => addPhotos(app, [buildLibraryPhoto(1)])),
  buildDetailScenario('failed', addPhotoWithCoordinates, [
    runAction((app) => sendWithReply(app, 413)),
    waitForText('Retry'),
  ]),
  buildDetailScenario('not-sent-yet', addWorkout, [
    runAction((app) => sendWithReply(app, 503)),
    waitForText('Not sent yet'),
  ]),
  buildDetailScenario('sending', recordPosition, [
    runAction(startHangingSend),
    waitForText('On its way to your server'),
  ]),
  buildDetailScenario('sent', addPhotoWithCoordinates, [
    runAction((app) => sendWithReply(app, 204)),
    waitForText('Your server has it'),
  ]),
  buildDetailScenario('missing', recordPosition, [
    runAction((app) => deletePositions(app.context)),
    waitForText('No longer waiting'),
  ]),
];
