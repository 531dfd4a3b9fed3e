import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildWorkout } from '../../contract/cli/sampleRequests.ts';
import { setUpDatabase, startTestServer } from './support/testServer.ts';

const database = await setUpDatabase();
const client = await startTestServer(database.databaseUrl);

const TIME = '2000-01-01T00:00:00Z';

function buildSamples(value: number) {
  return { heartRate: [{ t: TIME, bpm: value }], route: [{ t: TIME, lat: value, lon: 0 }] };
}

function readWorkouts() {
  return database.queryRows(
    `SELECT id, activity_type AS "activityType",
       ARRAY(SELECT bpm FROM workout_heart_rates WHERE workout_id = id) AS bpms,
       ARRAY(SELECT lat FROM workout_route_points WHERE workout_id = id) AS lats
     FROM workouts`,
  );
}

test('stores a five-hour workout whole', async () => {
  const times = Array.from({ length: 18_000 }, (_, index) => new Date(index * 1000).toISOString());

  await client.postWorkout(
    buildWorkout({
      heartRate: times.map((t) => ({ t, bpm: 120 })),
      route: times.map((t) => ({ t, lat: 48, lon: 16 })),
    }),
  );

  assert.equal(await database.countRows('workout_heart_rates'), 18_000);
  assert.equal(await database.countRows('workout_route_points'), 18_000);
});

test('keeps samples that share a timestamp', async () => {
  await client.postWorkout(buildWorkout({ heartRate: [60, 61].map((bpm) => ({ t: TIME, bpm })) }));

  assert.equal(await database.countRows('workout_heart_rates'), 2);
});

test('replaces the workout of a repeated id', async () => {
  const workout = buildWorkout(buildSamples(60));
  await client.postWorkout(workout);

  await client.postWorkout({ ...workout, activityType: 'hiking', ...buildSamples(70) });

  assert.deepEqual(await readWorkouts(), [
    { id: workout.id, activityType: 'hiking', bpms: [70], lats: [70] },
  ]);
});

for (const [arrayName, expectedSamples] of [
  ['heartRate', { bpms: [60], lats: [70] }],
  ['route', { bpms: [70], lats: [60] }],
]) {
  test(`keeps the stored ${arrayName} when the repeated one is empty`, async () => {
    const workout = buildWorkout(buildSamples(60));
    await client.postWorkout(workout);

    await client.postWorkout({ ...workout, ...buildSamples(70), [arrayName]: [] });

    const [{ bpms, lats }] = await readWorkouts();
    assert.deepEqual({ bpms, lats }, expectedSamples);
  });
}

test('replaces the workout of a known sourceId that arrives under a new id', async () => {
  const workout = buildWorkout({ sourceId: 'source', ...buildSamples(60) });
  await client.postWorkout(workout);

  await client.postWorkout(buildWorkout({ sourceId: 'source', ...buildSamples(70) }));

  assert.deepEqual(await readWorkouts(), [
    { id: workout.id, activityType: 'cycling', bpms: [70], lats: [70] },
  ]);
});

test('stores one workout for concurrent requests with the same sourceId', async () => {
  const workouts = Array.from({ length: 4 }, () => buildWorkout({ sourceId: 'source' }));

  const responses = await Promise.all(workouts.map(client.postWorkout));

  assert.deepEqual(
    responses.map((response) => response.status),
    [204, 204, 204, 204],
  );
  assert.equal(await database.countRows('workouts'), 1);
});

test('refuses an id and a sourceId of two different stored workouts', async () => {
  const [first, second] = [buildWorkout(), buildWorkout()];
  await Promise.all([first, second].map(client.postWorkout));

  const response = await client.postWorkout({ ...first, sourceId: second.sourceId });

  assert.equal(response.status, 409);
});

test('keeps the stored workout when a statement of its replacement fails', async (context) => {
  const workout = buildWorkout(buildSamples(60));
  await client.postWorkout(workout);
  const storedWorkouts = await readWorkouts();
  await database.queryRows('ALTER TABLE workout_route_points ADD CONSTRAINT test CHECK (lat < 70)');
  context.after(() => database.queryRows('ALTER TABLE workout_route_points DROP CONSTRAINT test'));

  const response = await client.postWorkout({ ...workout, ...buildSamples(70) });

  assert.equal(response.status, 500);
  assert.deepEqual(await readWorkouts(), storedWorkouts);
});

test('stores SQL in activityType as text', async () => {
  const activityType = `'); DROP TABLE workouts; --\\`;

  await client.postWorkout(buildWorkout({ activityType }));

  assert.equal((await readWorkouts())[0].activityType, activityType);
});
