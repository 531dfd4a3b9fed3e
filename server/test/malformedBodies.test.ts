import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';

import fc from 'fast-check';

import {
  buildPhotoMeta,
  buildPosition,
  buildWorkout,
  encodeJson,
  encodePhoto,
  type Payload,
} from '../../contract/cli/sampleRequests.ts';
import { setUpDatabase, startTestServer } from './support/testServer.ts';

const database = await setUpDatabase();
const client = await startTestServer(database.databaseUrl);

const PROPERTY_OPTIONS = { seed: 7, numRuns: 60 };
const ID = '0190a000-0000-7000-8000-000000000000';
const OTHER_ID = '0190a000-0000-7000-8000-000000000001';
const NO_ROWS = await database.countRowsByTable();

/** JSON source text, since `JSON.stringify` cannot produce a number such as 1e999. */
const EDGE_VALUES = [
  ...['"\\u0000"', '"a\\ud800"', '""', `"${ID}"`, 'null', '[]'],
  ...['1e999', '-1e308', '1e308', '5e-324', '2147483648', '1.5'],
  ...['"0000-01-01T00:00:00Z"', '"0001-01-01T00:00:00Z"', '"9999-12-31T23:59:59.9999Z"'],
  ...['"2000-01-01T00:00:00+23:59"', `"2000-01-01T00:00:00.${'1'.repeat(200)}Z"`],
];
const PLACEHOLDER = 'replaced value';

const ROUTES = [
  {
    path: '/positions',
    value: { positions: [buildPosition({ id: ID }), buildPosition({ id: OTHER_ID })] },
    encode: encodeJson,
    countExpectedRows: ({ positions }) => ({
      positions: new Set(positions.map((position) => position.id)).size,
    }),
  },
  {
    path: '/workouts',
    value: buildWorkout({ id: ID, sourceId: 'source' }),
    encode: encodeJson,
    countExpectedRows: ({ heartRate, route }) => ({
      workouts: 1,
      workout_heart_rates: heartRate.length,
      workout_route_points: route.length,
    }),
  },
  {
    path: '/photos',
    value: buildPhotoMeta({ id: ID }),
    encode: encodePhoto,
    countExpectedRows: () => ({ photos: 1 }),
  },
];

/** Returns one copy of `value` for each nested value, with the placeholder in its position. */
function listTemplates(value: unknown): unknown[] {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  const nestedTemplates = entries.flatMap(([key, child]) =>
    listTemplates(child).map((template) =>
      Object.assign(structuredClone(value), { [key]: template }),
    ),
  );
  return [PLACEHOLDER, ...nestedTemplates];
}

function fillPlaceholder(text: string, json: string): string {
  return text.replace(`"${PLACEHOLDER}"`, () => json);
}

/** Asserts a 4xx with no stored row, or a 204 with exactly the rows of `countExpectedRows`. */
async function assertAllOrNothing(path: string, payload: Payload, countExpectedRows: () => object) {
  const { status } = await client.post(path, payload);
  const isStored = status === 204;

  assert.ok(isStored || (status >= 400 && status < 500), `received ${status} for ${payload.body}`);
  const expectedCounts = isStored ? { ...NO_ROWS, ...countExpectedRows() } : NO_ROWS;
  assert.deepEqual(await database.countRowsByTable(), expectedCounts);
  if (isStored) {
    await database.deleteAllRows();
  }
}

for (const { path, value, encode, countExpectedRows } of ROUTES) {
  const templates = listTemplates(value);
  const validPayload = encode(value);
  const gzipPayload = {
    headers: { ...validPayload.headers, 'content-encoding': 'gzip' },
    body: gzipSync(validPayload.body),
  };

  async function checkReplacement(template: unknown, json: string) {
    const { headers, body } = encode(template);
    // latin1 maps each byte to one character, which leaves the JPEG intact.
    const jsonBytes = Buffer.from(json).toString('latin1');
    const filledBody = Buffer.from(fillPlaceholder(body.toString('latin1'), jsonBytes), 'latin1');
    await assertAllOrNothing(path, { headers, body: filledBody }, () =>
      countExpectedRows(JSON.parse(fillPlaceholder(JSON.stringify(template), json))),
    );
  }

  test(`${path} stores all or nothing for each edge value in each field`, async () => {
    for (const template of templates) {
      for (const json of EDGE_VALUES) {
        await checkReplacement(template, json);
      }
    }
  });

  test(`${path} stores all or nothing for any JSON value in any field`, async () => {
    const jsonText = fc.json({ stringUnit: 'binary' });

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...templates), jsonText, checkReplacement),
      PROPERTY_OPTIONS,
    );
  });

  for (const [encoding, { headers, body }] of Object.entries({
    uncompressed: validPayload,
    gzip: gzipPayload,
  })) {
    const byteIndex = fc.noBias(fc.integer({ min: 1, max: body.length - 1 }));
    const checkBody = (changedBody: Buffer) =>
      assertAllOrNothing(path, { headers, body: changedBody }, () => countExpectedRows(value));

    test(`${path} stores all or nothing for a truncated ${encoding} body`, async () => {
      const property = fc.asyncProperty(byteIndex, (length) => checkBody(body.subarray(0, length)));

      await fc.assert(property, PROPERTY_OPTIONS);
    });

    test(`${path} stores all or nothing for a changed byte in a ${encoding} body`, async () => {
      const property = fc.asyncProperty(byteIndex, fc.nat(255), (index, byte) =>
        checkBody(Buffer.from(body).fill(byte, index, index + 1)),
      );

      await fc.assert(property, PROPERTY_OPTIONS);
    });
  }
}

test('/photos refuses a multipart body that ends anywhere before its closing boundary', async () => {
  const { headers, body } = encodePhoto(buildPhotoMeta());
  const length = fc.noBias(fc.integer({ min: 1, max: body.length - '--\r\n'.length }));

  const property = fc.asyncProperty(length, async (byteCount) => {
    const response = await client.post('/photos', { headers, body: body.subarray(0, byteCount) });
    assert.equal(response.status, 400);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
