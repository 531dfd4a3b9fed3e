import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';

import {
  MAX_POSITIONS_BODY_BYTES,
  MAX_WORKOUT_BODY_BYTES,
  ROUTE_PATHS,
} from '@trip-recorder/contract';

import { buildPosition, buildWorkout, encodeJson } from '../../contract/cli/sampleRequests.ts';
import { DEV_TOKEN } from '../dev/startDevServer.ts';
import { MAX_AUTHENTICATION_FAILURES_PER_MINUTE } from '../src/http/requireToken.ts';
import { AUTHORIZATION, setUpDatabase, startTestServer } from './support/testServer.ts';

const database = await setUpDatabase();
const client = await startTestServer(database.databaseUrl);

const WRONG_AUTHORIZATION = { authorization: `Bearer ${DEV_TOKEN}x` };

/** Resolves to the status that the server sends while it has received no byte of the body. */
async function postHeadersOnly(path: string, headers: object): Promise<number> {
  const clientRequest = request(client.url + path, { method: 'POST', headers });
  clientRequest.flushHeaders();
  const [response] = await once(clientRequest, 'response');
  clientRequest.destroy();
  return response.statusCode;
}

function postGzip(body: Buffer) {
  const headers = { 'content-type': 'application/json', 'content-encoding': 'gzip' };
  return client.post('/positions', { headers, body });
}

async function startRateLimitedServer() {
  const limitedClient = await startTestServer(database.databaseUrl);
  for (let count = 0; count < MAX_AUTHENTICATION_FAILURES_PER_MINUTE; count += 1) {
    await limitedClient.post('/positions', { headers: WRONG_AUTHORIZATION });
  }
  return limitedClient;
}

for (const path of Object.values(ROUTE_PATHS)) {
  for (const contentType of [null, 'application/json', 'multipart/form-data', 'malformed']) {
    test(`answers 204 to a zero-length body on ${path} with Content-Type ${contentType}`, async () => {
      const headers = contentType === null ? {} : { 'content-type': contentType };

      assert.equal((await client.post(path, { headers })).status, 204);
    });
  }

  test(`refuses a wrong token on ${path} before it reads the body`, async () => {
    const status = await postHeadersOnly(path, { ...WRONG_AUTHORIZATION, 'content-length': 100 });

    assert.equal(status, 401);
  });
}

test('answers 204 to a chunked zero-length body', async () => {
  const headers = { ...AUTHORIZATION, 'transfer-encoding': 'chunked' };

  const [response] = await once(
    request(`${client.url}/photos`, { method: 'POST', headers }).end(),
    'response',
  );

  assert.equal(response.statusCode, 204);
});

for (const path of ['/export.gpx', '/export.geojson', `/photos/${randomUUID()}`]) {
  test(`refuses GET ${path.slice(0, 15)} without a token`, async () => {
    assert.equal((await fetch(client.url + path)).status, 401);
  });
}

test('answers GET /health without a token', async () => {
  assert.equal((await fetch(`${client.url}/health`)).status, 200);
});

test('answers 429 with Retry-After past the limit of failed authentications', async () => {
  const limitedClient = await startRateLimitedServer();

  const response = await limitedClient.post('/workouts', { headers: WRONG_AUTHORIZATION });

  assert.equal(response.status, 429);
  assert.ok(Number(response.headers.get('retry-after')) > 0);
});

test('accepts the right token from an address that is rate limited', async () => {
  const limitedClient = await startRateLimitedServer();
  await limitedClient.post('/positions', { headers: WRONG_AUTHORIZATION });

  assert.equal((await limitedClient.post('/positions', {})).status, 204);
});

for (const [path, maxBytes] of [
  ['/positions', MAX_POSITIONS_BODY_BYTES],
  ['/workouts', MAX_WORKOUT_BODY_BYTES],
]) {
  test(`refuses a declared size past the limit of ${path} before it reads the body`, async () => {
    const status = await postHeadersOnly(path, {
      ...AUTHORIZATION,
      'content-length': maxBytes + 1,
    });

    assert.equal(status, 413);
  });
}

test('names the size limit to a client that sends the whole oversized body', async () => {
  const response = await client.post('/positions', { body: Buffer.alloc(20_000_000) });

  assert.equal(response.message, `body exceeds the limit of ${MAX_POSITIONS_BODY_BYTES} bytes`);
});

test('advertises gzip', async () => {
  assert.equal((await client.post('/positions', {})).headers.get('accept-encoding'), 'gzip');
});

test('stores a gzip body', async () => {
  await postGzip(gzipSync(encodeJson({ positions: [buildPosition()] }).body));

  assert.equal(await database.countRows('positions'), 1);
});

test('applies the size limit to the decompressed body', async () => {
  const json = '{"positions":[]}'.padEnd(MAX_POSITIONS_BODY_BYTES + 1);

  assert.equal((await postGzip(gzipSync(json))).status, 413);
});

test('answers 415 to another content encoding', async () => {
  const response = await client.post('/positions', {
    headers: { 'content-encoding': 'br' },
    body: '{"positions":[]}',
  });

  assert.equal(response.status, 415);
});

test('logs no token, coordinates or health data, even for a failed statement', async (context) => {
  let log = '';
  const logStream = { write: (line: string) => (log += line) };
  const loggedClient = await startTestServer(database.databaseUrl, { logStream });
  await database.queryRows('ALTER TABLE positions ADD CONSTRAINT test CHECK (lat < 0)');
  context.after(() => database.queryRows('ALTER TABLE positions DROP CONSTRAINT test'));

  await loggedClient.postPositions([buildPosition({ lat: 12.3456789 })]);
  await loggedClient.postWorkout(buildWorkout({ activityType: 'fencing' }));
  await loggedClient.get(`/export.gpx?token=${DEV_TOKEN}`);
  await loggedClient.get(`/${DEV_TOKEN}`, WRONG_AUTHORIZATION);

  assert.match(log, /SQLSTATE 23514/);
  assert.doesNotMatch(log, new RegExp(`${DEV_TOKEN}|12\\.3456789|fencing`));
});
