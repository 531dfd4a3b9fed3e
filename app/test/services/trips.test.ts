import { recordTrack } from '../../dev/seeding/seedData';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { deletePositions } from '../../src/services/editQueue';
import { loadTodayTrack, loadTripDay } from '../../src/services/loadTracks';
import { sendNow } from '../../src/services/sendNow';
import { NOW_MS } from '../support/builders';
import { createTestApp } from '../support/createTestApp';
import { readCounts } from '../support/queueState';

const getPointCounts = (day) => day.trips.map((trip) => trip.track.pointCount);

/** Two trips today, of 5 and 4 positions, and one of 3 yesterday. */
async function createAppWithTrips() {
  const app = await createTestApp({ mode: 'manual' });
  await recordTrack(app, 3, { endMs: NOW_MS - DAY_MS });
  await recordTrack(app, 4, { endMs: NOW_MS - HOUR_MS });
  await recordTrack(app, 5, { endMs: NOW_MS });
  return app;
}

test.each([
  [15 * MINUTE_MS, [1, 1]],
  [15 * MINUTE_MS - 1, [2]],
])('a gap of %d ms gives trips of %j positions', async (gapMs, expectedPointCounts) => {
  const app = await createTestApp({ mode: 'manual' });
  await recordTrack(app, 1, { endMs: NOW_MS - gapMs });
  await recordTrack(app, 1, { endMs: NOW_MS });

  expect(getPointCounts(await loadTripDay(app.context))).toEqual(expectedPointCounts);
});

test('pages hold one day each, newest first', async () => {
  const app = await createAppWithTrips();

  const today = await loadTripDay(app.context);
  const yesterday = await loadTripDay(app.context, today.nextBeforeMs);

  expect([today, yesterday].map(getPointCounts)).toEqual([[5, 4], [3]]);
  expect(yesterday.nextBeforeMs).toBeNull();
});

test('deleting a trip leaves the other trips', async () => {
  const app = await createAppWithTrips();
  const { trips } = await loadTripDay(app.context);

  await deletePositions(app.context, trips[1]);

  expect(await readCounts(app)).toMatchObject({ pending: 8 });
});

test('sent positions form no trip', async () => {
  const app = await createAppWithTrips();

  await sendNow(app.context);

  expect(await loadTripDay(app.context)).toBeNull();
});

test("today's track includes sent positions and no earlier day", async () => {
  const app = await createAppWithTrips();

  await sendNow(app.context);

  expect(await loadTodayTrack(app.context)).toMatchObject({ pointCount: 9 });
});

test('a track that is read in several pages counts each position once', async () => {
  const app = await createTestApp({ mode: 'manual' });
  await recordTrack(app, 4001, { speedMps: 30 });

  const track = await loadTodayTrack(app.context);

  expect([track.pointCount, track.segments.length]).toEqual([4001, 1]);
});
