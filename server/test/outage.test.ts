import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildPhotoMeta,
  buildPositions,
  buildWorkout,
  encodePhoto,
} from '../../contract/cli/sampleRequests.ts';
import { MAX_CONCURRENT_EXPORT_COUNT } from '../src/buildServer.ts';
import { startDatabaseProxy } from './support/tcpProxy.ts';
import { AUTHORIZATION, setUpDatabase, startTestServer } from './support/testServer.ts';

const database = await setUpDatabase();

async function startProxiedServer() {
  const proxy = await startDatabaseProxy(database.databaseUrl);
  const client = await startTestServer(proxy.databaseUrl);
  await client.get('/health');
  return { proxy, client };
}

/** An export that has started cannot read positions until the returned function is called. */
async function lockPositions() {
  const transaction = await database.beginTransaction();
  await transaction.queryRows('LOCK TABLE positions');
  return transaction.release;
}

const REQUESTS = {
  positions: (client) => client.postPositions(buildPositions(1)),
  'a workout': (client) => client.postWorkout(buildWorkout()),
  'a photo': (client) => client.post('/photos', encodePhoto(buildPhotoMeta())),
  'the connection test': (client) => client.post('/positions', {}),
  'the health check': (client) => client.get('/health'),
  'an export': (client) => client.get('/export.gpx'),
};

for (const [description, sendRequest] of Object.entries(REQUESTS)) {
  test(`answers 503 to ${description} while PostgreSQL is down`, async () => {
    const { proxy, client } = await startProxiedServer();
    proxy.startOutage();

    assert.equal((await sendRequest(client)).status, 503);
  });
}

test('stores again after an outage, without a restart', async () => {
  const { proxy, client } = await startProxiedServer();
  proxy.startOutage();
  await client.postPositions(buildPositions(1));
  proxy.endOutage();

  await client.postPositions(buildPositions(2));

  assert.equal(await database.countRows('positions'), 2);
});

test('aborts an export that loses the database, instead of ending it normally', async (context) => {
  const { proxy, client } = await startProxiedServer();
  context.after(await lockPositions());
  const response = await fetch(`${client.url}/export.gpx`, { headers: AUTHORIZATION });

  proxy.startOutage();

  await assert.rejects(response.text(), /terminated/);
});

test('releases the connection of an export whose client disconnects', async () => {
  const client = await startTestServer(database.databaseUrl);
  const unlockPositions = await lockPositions();
  for (let count = 0; count < MAX_CONCURRENT_EXPORT_COUNT; count += 1) {
    const response = await fetch(`${client.url}/export.gpx`, { headers: AUTHORIZATION });
    await response.body.cancel();
  }
  unlockPositions();

  assert.equal((await client.get('/export.gpx')).status, 200);
});
