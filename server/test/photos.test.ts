import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { MAX_PHOTO_FILE_BYTES } from '@trip-recorder/contract';

import { buildPhotoMeta, encodePhoto, SAMPLE_JPEG } from '../../contract/cli/sampleRequests.ts';
import { setUpDatabase, startTestServer } from './support/testServer.ts';

const database = await setUpDatabase();
const client = await startTestServer(database.databaseUrl);

const FILE_PART = ['file', new Blob([SAMPLE_JPEG], { type: 'image/jpeg' })];

function postForm(parts) {
  const body = new FormData();
  parts.forEach(([name, value]) => body.append(name, value));
  return client.post('/photos', { body });
}

function buildJpeg(byteCount: number): Buffer {
  return Buffer.concat([SAMPLE_JPEG], byteCount);
}

test('returns the bytes of a stored photo', async () => {
  const meta = buildPhotoMeta();
  await client.post('/photos', encodePhoto(meta));

  const response = await client.get(`/photos/${meta.id}`);

  assert.equal(response.headers.get('content-type'), 'image/jpeg');
  assert.deepEqual(response.bytes, SAMPLE_JPEG);
});

const FORM_LAYOUTS = {
  'a plain field before the file': (json) => [['meta', json], FILE_PART],
  'a plain field after the file': (json) => [FILE_PART, ['meta', json]],
  'a file part': (json) => [['meta', new Blob([json])], FILE_PART],
};

for (const [description, buildParts] of Object.entries(FORM_LAYOUTS)) {
  test(`accepts meta as ${description}`, async () => {
    const meta = buildPhotoMeta({ takenAt: null });

    await postForm(buildParts(JSON.stringify(meta)));

    const rows = await database.queryRows('SELECT id, taken_at AS "takenAt", lat, lon FROM photos');
    assert.deepEqual(rows, [meta]);
  });
}

test('stores a repeated id once', async () => {
  const payload = encodePhoto(buildPhotoMeta());
  await client.post('/photos', payload);

  const response = await client.post('/photos', payload);

  assert.equal(response.status, 204);
  assert.equal(await database.countRows('photos'), 1);
});

test('refuses a file that is labelled as JPEG but is not one', async () => {
  const response = await client.post(
    '/photos',
    encodePhoto(buildPhotoMeta(), Buffer.from('GIF89a')),
  );

  assert.equal(response.status, 415);
  assert.equal(response.message, 'file is not a JPEG image');
});

const META_PART = ['meta', JSON.stringify(buildPhotoMeta())];

for (const [parts, expectedMessage] of [
  [[FILE_PART], 'meta: expected 1 part, received 0'],
  [[META_PART], 'file: expected 1 part, received 0'],
  [[META_PART, FILE_PART, FILE_PART], 'file: expected 1 part, received 2'],
  [[['meta', '{'], FILE_PART], 'meta is not valid JSON in UTF-8'],
]) {
  test(`refuses a form with "${expectedMessage}"`, async () => {
    assert.equal((await postForm(parts)).message, expectedMessage);
  });
}

test('accepts a file of exactly the size limit', async () => {
  const payload = encodePhoto(buildPhotoMeta(), buildJpeg(MAX_PHOTO_FILE_BYTES));

  assert.equal((await client.post('/photos', payload)).status, 204);
});

test('refuses a file one byte past the size limit', async () => {
  const payload = encodePhoto(buildPhotoMeta(), buildJpeg(MAX_PHOTO_FILE_BYTES + 1));

  assert.equal((await client.post('/photos', payload)).status, 413);
});

test('answers 404 for an unknown photo id', async () => {
  assert.equal((await client.get(`/photos/${randomUUID()}`)).status, 404);
});

test('answers 400 for a photo id that is not a UUID', async () => {
  assert.equal((await client.get('/photos/1')).status, 400);
});
