import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildPosition, buildPositions } from '../../contract/cli/sampleRequests.ts';
import { setUpDatabase, startTestServer } from './support/testServer.ts';

const database = await setUpDatabase();
const client = await startTestServer(database.databaseUrl);

test('has committed every field of a position when it answers', async () => {
  const position = buildPosition({ recordedAt: '2024-05-02T10:14:03+02:00', speedMps: null });

  const response = await client.postPositions([position]);

  assert.equal(response.status, 204);
  assert.deepEqual(
    await database.queryRows(
      `SELECT id, recorded_at AS "recordedAt", lat, lon, accuracy_m AS "accuracyM",
         altitude_m AS "altitudeM", speed_mps AS "speedMps" FROM positions`,
    ),
    [{ ...position, recordedAt: new Date('2024-05-02T08:14:03Z') }],
  );
});

test('keeps the first version of a repeated id and stores the rest of its batch', async () => {
  const position = buildPosition({ lat: 1 });
  await client.postPositions([position]);

  await client.postPositions([{ ...position, lat: 2 }, buildPosition({ lat: 3 })]);

  const rows = await database.queryRows('SELECT lat FROM positions ORDER BY lat');
  assert.deepEqual(rows, [{ lat: 1 }, { lat: 3 }]);
});

test('stores an id once when one batch repeats it', async () => {
  const position = buildPosition();

  await client.postPositions([position, { ...position, id: position.id.toUpperCase() }]);

  assert.equal(await database.countRows('positions'), 1);
});

test('accepts concurrent batches that hold the same ids in opposite orders', async () => {
  const positions = buildPositions(500);
  const batches = [positions, positions.toReversed(), positions, positions.toReversed()];

  const responses = await Promise.all(batches.map(client.postPositions));

  assert.deepEqual(
    responses.map((response) => response.status),
    [204, 204, 204, 204],
  );
  assert.equal(await database.countRows('positions'), 500);
});

test('accepts an empty batch', async () => {
  assert.equal((await client.postPositions([])).status, 204);
});

test('names the invalid field and stores nothing of its batch', async () => {
  const response = await client.postPositions([buildPosition(), buildPosition({ lat: 91 })]);

  assert.equal(response.status, 400);
  assert.match(response.message, /^positions\[1\]\.lat: /);
  assert.equal(await database.countRows('positions'), 0);
});

test('refuses 501 positions and names the limit', async () => {
  const response = await client.postPositions(buildPositions(501));

  assert.equal(response.status, 400);
  assert.match(response.message, /^positions: .*500/);
});
