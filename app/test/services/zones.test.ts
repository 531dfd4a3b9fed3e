import { addPhotos, addWorkout, recordTrack } from '../../dev/seeding/seedData';
import { MINUTE_MS } from '../../src/domain/time';
import { countZoneImpact, saveZone } from '../../src/services/saveZone';
import { sendNow } from '../../src/services/sendNow';
import { handleFixes } from '../../src/services/triggers';
import { buildFix, buildLibraryPhoto, NOW_MS, ORIGIN } from '../support/builders';
import { createTestApp } from '../support/createTestApp';
import { readCounts, readRows } from '../support/queueState';

const HOME = { name: 'Home', ...ORIGIN, radiusM: 150 };

/** The first is the reference, two more are inside `HOME`, and the last two are outside. */
const FIXES = [0, 60, 120, 180, 240].map((distanceFromOriginM, index) =>
  buildFix({ distanceFromOriginM, timeMs: NOW_MS + index }),
);

test('positions inside a zone are not stored', async () => {
  const app = await createTestApp();
  await saveZone(app.context, HOME);

  await handleFixes(app.context, FIXES);

  expect(await readRows(app)).toHaveLength(2);
});

test('the impact counts the waiting items inside the circle', async () => {
  const app = await createTestApp();
  await handleFixes(app.context, FIXES);
  await addWorkout(app);

  const impact = await countZoneImpact(app.context, HOME);

  expect(impact).toEqual({ positions: 2, workouts: 1, photos: 0 });
});

test('a zone saved during a request that fails applies to the retry', async () => {
  const app = await createTestApp({ mode: 'manual' });
  await handleFixes(app.context, FIXES);
  app.server.replyOnce(() => saveZone(app.context, HOME).then(() => 500));

  await sendNow(app.context);
  await sendNow(app.context);

  expect(app.server.requests.map(({ body }) => body.positions.length)).toEqual([4, 2]);
});

test('a photo taken inside a zone is sent without coordinates', async () => {
  const app = await createTestApp({ mode: 'manual' });
  const photo = buildLibraryPhoto(0);
  await saveZone(app.context, { ...HOME, ...photo.sample.coordinates });
  await addPhotos(app, [photo]);

  await sendNow(app.context);

  expect(app.server.requests[0].body.meta).toMatchObject({ lat: null, lon: null });
});

test('a fix inside a zone still triggers sending', async () => {
  const app = await createTestApp();
  await recordTrack(app, 3, { start: buildFix({ distanceFromOriginM: 5000 }) });
  await saveZone(app.context, HOME);
  app.device.clock.jump(15 * MINUTE_MS);

  await handleFixes(app.context, [buildFix()]);

  expect(await readCounts(app)).toMatchObject({ sent: 3, pending: 0 });
});
