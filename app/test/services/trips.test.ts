import { recordTrack } from '../../dev/seeding/seedData';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { deletePositions } from '../../src/services/editQueue';
import { loadTodayTrack, loadTripPage } from '../../src/services/loadTracks';
import { sendNow } from '../../src/services/sendNow';
import { NOW_MS } from '../support/builders';
import { createTestApp } from '../support/createTestApp';
import { readCounts } from '../support/queueState';

const getPointCounts = (page) => page.items.map((trip) => trip.track.pointCount);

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

  expect(getPointCounts(await loadTripPage(app.context, null))).toEqual(expectedPointCounts);
});

test('the first page holds the newest day, and the next page the older trips', async () => {
  const app = await createAppWithTrips();

  const today = await loadTripPage(app.context, null);
  const yesterday = await loadTripPage(app.context, today.nextCursor);

  expect([today, yesterday].map(getPointCounts)).toEqual([[5, 4], [3]]);
  expect(yesterday.nextCursor).toBeNull();
});

test('a later page holds ten trips', async () => {
  const app = await createTestApp({ mode: 'manual' });
  for (let ageDays = 0; ageDays < 12; ageDays += 1) {
    await recordTrack(app, 1, { endMs: NOW_MS - ageDays * DAY_MS });
  }
  const { nextCursor } = await loadTripPage(app.context, null);

  expect((await loadTripPage(app.context, nextCursor)).items).toHaveLength(10);
});

test('deleting a trip leaves the other trips', async () => {
  const app = await createAppWithTrips();
  const { items: trips } = await loadTripPage(app.context, null);

  await deletePositions(app.context, trips[1]);

  expect(await readCounts(app)).toMatchObject({ pending: 8 });
});

test('sent positions form no trip', async () => {
  const app = await createAppWithTrips();

  await sendNow(app.context);

  expect(await loadTripPage(app.context, null)).toEqual({ items: [], nextCursor: null });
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

  expect(track.pointCount).toBe(4001);
  expect(track.segments).toHaveLength(1);
});
