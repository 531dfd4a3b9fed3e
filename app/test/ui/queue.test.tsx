import { fireEvent, screen } from '@testing-library/react-native';

import { addPhotos, addWorkout, recordTrack } from '../../dev/seeding/seedData';
import { hidePositionsTable } from '../../dev/seeding/seedQueue';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import { sendNow } from '../../src/services/sendNow';
import { NOW_MS } from '../support/builders';
import { createTestApp, type TestApp } from '../support/createTestApp';
import { findFirstRow, PENDING_ROW, swipeRow } from '../support/queueRows';
import { readCounts } from '../support/queueState';
import { renderApp } from '../support/renderApp';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp({ mode: 'manual' });
});

async function openQueue() {
  const controls = await renderApp(app);
  await controls.openTab('Queue');
  return controls;
}

async function openTrips() {
  const controls = await openQueue();
  await controls.pressButton(/^Show (all|as trips)/);
  return controls;
}

async function failPendingItems(): Promise<void> {
  app.server.reply(404);
  await sendNow(app.context);
}

async function startHangingSend(): Promise<void> {
  app.server.reply('hang');
  sendNow(app.context).catch(() => undefined);
  await app.server.waitForRequestCount(1);
}

describe('Queue', () => {
  test('lists a five-hour workout without reading its samples', async () => {
    await addWorkout(app, { durationMinutes: 300, sampleCount: 18_000 });
    const queryRows = jest.spyOn(app.context.database, 'queryRows');

    await openQueue();

    expect(await screen.findByRole('button', { name: /5\sh$/ })).toBeOnTheScreen();
    const statements = queryRows.mock.calls.map(([sql]) => sql);
    expect(statements).toContainEqual(expect.stringContaining('FROM workouts'));
    expect(statements).not.toContainEqual(expect.stringContaining('workout_samples'));
  });

  test('"Show all" reaches a workout that the first page leaves out', async () => {
    await addWorkout(app, { activityType: 'rowing', endMs: NOW_MS - DAY_MS, sampleCount: 2 });
    for (const hourCount of [1, 2, 3]) {
      await addWorkout(app, { endMs: NOW_MS - hourCount * HOUR_MS, sampleCount: 2 });
    }
    const { pressButton } = await openQueue();
    await screen.findByText('Show all 4');
    expect(screen.queryByText(/^Rowing/)).toBeNull();

    await pressButton('Show all 4');

    expect(await screen.findByText(/^Rowing/)).toBeOnTheScreen();
  });

  test('deletes an item through the accessibility action', async () => {
    await recordTrack(app, 1);
    const { pressButton } = await openQueue();

    fireEvent(await findFirstRow(PENDING_ROW), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await pressButton('Delete from queue');

    expect(await screen.findByText('Nothing waiting.')).toBeOnTheScreen();
  });

  test('keeps the item when the confirmation is cancelled', async () => {
    await recordTrack(app, 1);
    const { pressButton } = await openQueue();
    swipeRow(await findFirstRow(PENDING_ROW));
    await pressButton('Delete');

    await pressButton('Cancel');

    expect((await readCounts(app)).pending).toBe(1);
  });

  test('says so when the item started sending during the confirmation', async () => {
    await recordTrack(app, 1);
    const { pressButton } = await openQueue();
    swipeRow(await findFirstRow(PENDING_ROW));
    await pressButton('Delete');
    await startHangingSend();

    await pressButton('Delete from queue');

    expect(await screen.findByText('The position was not deleted')).toBeOnTheScreen();
  });

  test('offers no delete action for an item that is being sent', async () => {
    await recordTrack(app, 1);
    await openQueue();

    await startHangingSend();

    expect(await findFirstRow(/Sending$/)).toHaveProp('accessibilityActions', []);
  });

  test('"Clear all positions" keeps the other kinds', async () => {
    await recordTrack(app, 5);
    await addPhotos(app, 1);
    const { pressButton } = await openQueue();

    await pressButton('Clear all positions');
    await pressButton(/^Delete 5\spositions/);

    expect(await screen.findByText('No positions waiting')).toBeOnTheScreen();
    expect((await readCounts(app, 'photos')).pending).toBe(1);
  });

  test('"Clear all positions" reports the positions that are being sent', async () => {
    await recordTrack(app, 1, { endMs: NOW_MS - HOUR_MS });
    const { pressButton } = await openQueue();
    await startHangingSend();
    await recordTrack(app, 2);
    await findFirstRow(/Sending$/);

    await pressButton('Clear all positions');
    await pressButton(/^Delete \d/);

    expect(await screen.findByText(/^Others were already being sent/)).toBeOnTheScreen();
  });

  test('shows why an item failed', async () => {
    await recordTrack(app, 1);
    await failPendingItems();

    await openQueue();

    expect(await findFirstRow(/nothing at this address \(404\)/)).toBeOnTheScreen();
  });

  test('"Retry" returns only its own group to pending', async () => {
    await recordTrack(app, 2);
    await addPhotos(app, 1);
    await failPendingItems();
    const { pressButton } = await openQueue();

    await pressButton('Retry failed positions');

    await screen.findByText('Back in the queue');
    expect((await readCounts(app)).pending).toBe(2);
    expect((await readCounts(app, 'photos')).failed).toBe(1);
  });
});

describe('Trips', () => {
  test('loads older days until the screen is full', async () => {
    for (const dayCount of [3, 2, 1, 0]) {
      await recordTrack(app, 2 + dayCount, { endMs: NOW_MS - dayCount * DAY_MS });
    }

    await openTrips();

    expect(await screen.findByRole('button', { name: /5\spositions/ })).toBeOnTheScreen();
  });

  test('deleting a trip keeps the other trips', async () => {
    await recordTrack(app, 2, { endMs: NOW_MS - HOUR_MS });
    await recordTrack(app, 3);
    const { pressButton } = await openTrips();
    await pressButton(/3\spositions/);

    await pressButton('Delete trip');
    await pressButton(/^Delete 3\spositions/);

    expect(await screen.findByRole('button', { name: /2\spositions/ })).toBeOnTheScreen();
    expect((await readCounts(app)).pending).toBe(2);
  });

  test('Retry returns a failed trip to pending', async () => {
    await recordTrack(app, 2);
    await failPendingItems();
    const { pressButton } = await openTrips();
    await pressButton(/2\spositions$/);

    await pressButton('Retry');

    await screen.findByText('Back in the queue');
    expect(await readCounts(app)).toMatchObject({ pending: 2, failed: 0 });
  });

  test('a position of a trip opens its detail', async () => {
    await recordTrack(app, 1);
    const { pressButton } = await openTrips();
    await pressButton(/1\sposition/);
    await screen.findByLabelText('Map of this trip');

    await pressButton(PENDING_ROW);

    expect(await screen.findByLabelText('Map of this position')).toBeOnTheScreen();
  });

  test('shows the empty state once everything is sent', async () => {
    await recordTrack(app, 2);
    await openTrips();

    await sendNow(app.context);

    expect(await screen.findByText('No trips waiting')).toBeOnTheScreen();
  });

  test('recovers from a failed read with "Try again"', async () => {
    await recordTrack(app, 2);
    const { pressButton } = await openTrips();
    await hidePositionsTable(app);
    await screen.findByText('Could not load your trips');
    await app.context.database.queryRows('ALTER TABLE hidden_positions RENAME TO positions');

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: /2\spositions/ })).toBeOnTheScreen();
  });
});
