import { buildLibraryPhoto, buildLibraryPhotos } from '../fakes/fakePhotoSource';
import { addPhotos } from '../seeding/seedData';
import { pairInManualMode, sendWithReply, startHangingSend } from '../seeding/seedQueue';
import type { Scenario, ScenarioApp } from './scenario';
import { openTab, press, waitForText, type TextMatcher } from './steps';

/** With `expectedText`, the scenario picks photos and waits for that text. */
function buildPhotosScenario(
  name: string,
  seed: (app: ScenarioApp) => unknown,
  expectedText?: TextMatcher,
): Scenario {
  const pickSteps = expectedText ? [press('Pick photos'), waitForText(expectedText)] : [];
  return {
    name: `photos-${name}`,
    hasNarrowScreenshot: true,
    async seed(app) {
      await pairInManualMode(app);
      await seed(app);
    },
    steps: [openTab('Photos'), ...pickSteps],
  };
}

export const PHOTOS_SCENARIOS: Scenario[] = [
  { name: 'photos-empty', seed: pairInManualMode, steps: [openTab('Photos')] },
  buildPhotosScenario('grid', async (app) => {
    await addPhotos(app, buildLibraryPhotos(5, 3));
    await sendWithReply(app, 204);
    await addPhotos(app, [buildLibraryPhoto(2)]);
    await sendWithReply(app, 413);
    await addPhotos(app, [buildLibraryPhoto(0)]);
    await startHangingSend(app);
    await addPhotos(app, [buildLibraryPhoto(1)]);
  }),
  buildPhotosScenario(
    'preparing',
    ({ device: { photoSource } }) => {
      photoSource.selection = buildLibraryPhotos(12);
      photoSource.copyGate.close(2);
    },
    'Preparing 3 of 12',
  ),
  buildPhotosScenario(
    'already-picked',
    async (app) => {
      await addPhotos(app, 1);
      app.device.photoSource.selection = buildLibraryPhotos(3);
    },
    /already picked/,
  ),
  {
    expectedError: /cannot be read/,
    ...buildPhotosScenario(
      'one-unreadable',
      ({ device: { photoSource } }) => {
        photoSource.selection = [
          ...buildLibraryPhotos(4),
          buildLibraryPhoto(4, { isUnreadable: true }),
        ];
      },
      /could not be read/,
    ),
  },
  {
    expectedError: /picker could not be presented/,
    ...buildPhotosScenario(
      'picker-failed',
      ({ device: { photoSource } }) => {
        photoSource.pickError = new Error('The picker could not be presented');
      },
      'Could not open your photos',
    ),
  },
  buildPhotosScenario('access-denied', ({ device: { photoSource } }) => {
    photoSource.access = 'denied';
  }),
  buildPhotosScenario(
    'storage-low',
    async (app) => {
      await addPhotos(app, 3);
      app.device.photoFiles.freeByteCount = 150e6;
      app.device.photoSource.selection = buildLibraryPhotos(2, 3);
    },
    /left out/,
  ),
];
