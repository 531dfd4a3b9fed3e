import { screen, waitFor } from '@testing-library/react-native';

import { recordTrack, waitForIdle } from '../../dev/seeding/seedData';
import { loadQueue } from '../../src/services/loadQueue';
import { readSamples } from '../../src/storage/workoutRepository';
import { buildLibraryPhoto, buildWorkout } from '../support/builders';
import { createTestApp } from '../support/createTestApp';
import { findFirstRow, PENDING_ROW, swipeRow } from '../support/queueRows';
import { renderApp } from '../support/renderApp';

async function pickPhotoWithGps() {
  const app = await createTestApp({ mode: 'manual' });
  app.device.photoSource.selection = [buildLibraryPhoto(0)];
  const { openTab, pressButton } = await renderApp(app);
  await openTab('Photos');
  await pressButton('Pick photos');
  await screen.findByText('1 photo added');
  return { app, pressButton };
}

async function openAppWithWorkout() {
  const app = await createTestApp({ mode: 'manual' });
  const workout = buildWorkout();
  app.device.health.addWorkouts(workout);
  const { openTab } = await renderApp(app);
  await openTab('Queue');
  await screen.findByRole('button', { name: /^Cycling/ });
  return { app, workout };
}

test('acceptance check 7: a picked photo is queued as a small copy with its time and place', async () => {
  const { app } = await pickPhotoWithGps();

  expect(await screen.findByRole('button', { name: /^Photo, .*Pending$/ })).toBeOnTheScreen();
  expect((await loadQueue(app.context)).photos).toMatchObject([
    {
      widthPx: 1280,
      heightPx: 960,
      takenAtMs: Date.parse('2026-06-16T08:52:10+02:00'),
      lat: expect.closeTo(47.5622, 4),
      lon: expect.closeTo(13.6493, 4),
    },
  ]);
});

test('acceptance check 7: picking the same photo again shows a toast and adds no duplicate', async () => {
  const { app, pressButton } = await pickPhotoWithGps();

  await pressButton('Pick photos');

  expect(await screen.findByText('1 photo was already picked')).toBeOnTheScreen();
  expect((await loadQueue(app.context)).photos).toHaveLength(1);
});

test('acceptance check 8: opening the app queues a workout with its heart-rate samples', async () => {
  const { app, workout } = await openAppWithWorkout();

  const { workouts } = await loadQueue(app.context);

  expect(workouts).toMatchObject([{ sourceId: workout.sourceId, state: 'pending' }]);
  expect(await readSamples(app.context.database, workouts[0].id, 'heartRate')).toEqual(
    workout.heartRate,
  );
});

test('acceptance check 8: reopening the app adds no duplicate workout', async () => {
  const { app } = await openAppWithWorkout();
  await waitForIdle(app);
  const { readCount } = app.device.health;

  await app.restart();
  const { openTab } = await renderApp(app);
  await waitFor(() => expect(app.device.health.readCount).toBeGreaterThan(readCount));
  await waitForIdle(app);
  await openTab('Queue');

  expect(await screen.findAllByRole('button', { name: /^Cycling/ })).toHaveLength(1);
});

test('acceptance check 11: a swiped and confirmed item leaves the queue and is never sent', async () => {
  const app = await createTestApp({ mode: 'manual' });
  await recordTrack(app, 3);
  const [, ...olderPositions] = (await loadQueue(app.context)).positions;
  const { openTab, pressButton } = await renderApp(app);
  await openTab('Queue');

  swipeRow(await findFirstRow(PENDING_ROW));
  await pressButton('Delete');
  await pressButton('Delete from queue');

  await waitFor(() => expect(screen.getAllByRole('button', { name: PENDING_ROW })).toHaveLength(2));
  await openTab('Status');
  await pressButton('Send now');
  await app.server.waitForRequestCount(1);
  await waitForIdle(app);
  expect(app.server.getPositions().map(({ id }) => id)).toEqual(
    olderPositions.map(({ id }) => id).reverse(),
  );
});
