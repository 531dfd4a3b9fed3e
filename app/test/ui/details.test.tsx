import { screen } from '@testing-library/react-native';

import { addPhotos, addWorkout, recordTrack } from '../../dev/seeding/seedData';
import { deletePositions } from '../../src/services/editQueue';
import { sendNow } from '../../src/services/sendNow';
import { layOutHeartRate } from '../../src/ui/details/heartRateLayout';
import { NOW_MS } from '../support/builders';
import { createTestApp, type TestApp } from '../support/createTestApp';
import { renderApp } from '../support/renderApp';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp({ mode: 'manual' });
});

async function openOnlyItem() {
  const controls = await renderApp(app);
  await controls.openTab('Queue');
  await controls.pressButton(/(Pending|Failed)$/);
  await screen.findByRole('button', { name: /^Delete / });
  return controls;
}

test('a workout shows its average and maximum heart rate', async () => {
  const heartRate = [100, 120, 170].map((bpm, index) => ({ bpm, timeMs: NOW_MS + index }));
  await addWorkout(app, { heartRate, sampleCount: 3 });

  await openOnlyItem();

  expect(screen.getByRole('img', { name: /average 130, maximum 170/ })).toBeOnTheScreen();
});

test('a workout without samples says what is missing', async () => {
  await addWorkout(app, { heartRate: [], route: [] });

  await openOnlyItem();

  expect(screen.getByText('No route')).toBeOnTheScreen();
  expect(screen.getByText('No heart rate')).toBeOnTheScreen();
});

test('a position opens the editor of a new private zone', async () => {
  await recordTrack(app, 1);
  const { pressButton } = await openOnlyItem();

  await pressButton(/^Make this a private zone/);

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});

test('deleting an item returns to the Queue', async () => {
  await addPhotos(app, 1);
  const { pressButton } = await openOnlyItem();

  await pressButton('Delete photo');
  await pressButton('Delete from queue');

  expect(await screen.findByText('Nothing waiting.')).toBeOnTheScreen();
});

test('Retry returns a failed item to pending', async () => {
  await addPhotos(app, 1);
  app.server.reply(413);
  await sendNow(app.context);
  const { pressButton } = await openOnlyItem();

  await pressButton('Retry');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

test('an item that is sent while it is open can no longer be deleted', async () => {
  await recordTrack(app, 1);
  await openOnlyItem();

  await sendNow(app.context);

  expect(await screen.findByText('Your server has it')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete position' })).toBeNull();
});

test('an item that no longer exists says so', async () => {
  await recordTrack(app, 1);
  await openOnlyItem();

  await deletePositions(app.context);

  expect(await screen.findByText('No longer waiting')).toBeOnTheScreen();
});

test('the chart of one sample in a zero-length workout has finite coordinates', () => {
  const range = { startMs: 0, endMs: 0 };

  const { points } = layOutHeartRate([{ timeMs: 0, bpm: 120 }], range, { width: 9, height: 9 });

  expect(points).toEqual([{ x: 0, y: 9 }]);
});
