import assert from 'node:assert/strict';
import { test } from 'node:test';

import { XMLParser } from 'fast-xml-parser';

import {
  buildPhotoMeta,
  buildPosition,
  buildWorkout,
  encodePhoto,
} from '../../contract/cli/sampleRequests.ts';
import { setUpDatabase, startTestServer } from './support/testServer.ts';

const database = await setUpDatabase();
const client = await startTestServer(database.databaseUrl);

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  htmlEntities: true,
  isArray: (name) => ['wpt', 'trk', 'trkpt', 'tr:heartRate'].includes(name),
});

async function exportGpx() {
  const { text } = await client.get('/export.gpx');
  return xmlParser.parse(text, true).gpx;
}

async function exportFeatures(query = '') {
  return JSON.parse((await client.get(`/export.geojson${query}`)).text).features;
}

function formatTime(secondCount: number): string {
  return new Date(Date.UTC(2000, 0, 1, 0, 0, secondCount)).toISOString().replace('.000', '');
}

function postPositionsAt(times: string[]) {
  return client.postPositions(times.map((recordedAt) => buildPosition({ recordedAt })));
}

test('exports an empty database as documents without items', async () => {
  assert.equal((await exportGpx()).trk, undefined);
  assert.deepEqual(await exportFeatures(), []);
});

test('starts a new trip at a gap of exactly 15 minutes', async () => {
  await postPositionsAt([1799, 0, 899].map(formatTime));

  const features = await exportFeatures();

  assert.deepEqual(
    features.map((feature) => feature.properties.coordTimes),
    [[formatTime(0), formatTime(899)], [formatTime(1799)]],
  );
});

test('exports every position of a trip that spans several pages, in order', async () => {
  const times = Array.from({ length: 2000 }, (_, index) => formatTime(index));
  for (let index = 0; index < times.length; index += 500) {
    await postPositionsAt(times.slice(index, index + 500));
  }

  const [[feature], { trk }] = await Promise.all([exportFeatures(), exportGpx()]);

  assert.equal(feature.geometry.coordinates.length, times.length);
  assert.deepEqual(feature.properties.coordTimes, times);
  assert.deepEqual(
    trk[0].trkseg.trkpt.map((point) => point.time),
    times,
  );
});

test('exports the first and the last supported year', async () => {
  const times = ['0001-01-01T00:00:00Z', '9999-12-31T23:59:59Z'];
  await postPositionsAt(times);

  assert.deepEqual(
    (await exportFeatures()).flatMap(({ properties }) => properties.coordTimes),
    times,
  );
});

test('exports a trip of one position as a GeoJSON Point', async () => {
  await client.postPositions([buildPosition({ lat: 1, lon: 2, altitudeM: 3 })]);

  assert.deepEqual((await exportFeatures())[0].geometry, { type: 'Point', coordinates: [2, 1, 3] });
});

test('writes coordinates within the value space of GPX', async () => {
  await client.postPositions([buildPosition({ lat: 1e-7, lon: 180 })]);

  const [{ lat, lon }] = (await exportGpx()).trk[0].trkseg.trkpt;

  assert.deepEqual({ lat, lon }, { lat: '0.0000001', lon: '-180' });
});

test('follows the element order of GPX 1.1', async () => {
  await client.postPositions([buildPosition()]);
  await client.postWorkout(buildWorkout());
  await client.post('/photos', encodePhoto(buildPhotoMeta()));

  const { text } = await client.get('/export.gpx');

  assert.deepEqual(text.match(/(?<=<)\w+(?=[ >])/g), [
    ...['gpx', 'wpt', 'time', 'name', 'link', 'type', 'type'],
    ...['trk', 'name', 'type', 'trkseg', 'trkpt', 'ele', 'time'],
    ...['trk', 'name', 'type', 'extensions', 'trkseg', 'trkpt', 'time', 'extensions'],
  ]);
});

test('gives a GPX route point the latest heart rate of the previous 30 seconds', async () => {
  await client.postWorkout(
    buildWorkout({
      heartRate: [10, 20].map((second) => ({ t: formatTime(second), bpm: 100 + second })),
      route: [9, 10, 50, 51].map((second) => ({ t: formatTime(second), lat: 1, lon: 2 })),
    }),
  );

  const points = (await exportGpx()).trk[0].trkseg.trkpt;

  assert.deepEqual(
    points.map((point) => point.extensions?.['gpxtpx:TrackPointExtension']['gpxtpx:hr']),
    [undefined, '110', '120', undefined],
  );
});

test('exports the heart rate of a workout without a route', async () => {
  const t = formatTime(0);
  await client.postWorkout(buildWorkout({ heartRate: [{ t, bpm: 99 }], route: [] }));

  const [[feature], { trk }] = await Promise.all([exportFeatures(), exportGpx()]);

  assert.deepEqual(feature.properties.heartRate, [{ t, bpm: 99 }]);
  assert.deepEqual(trk[0].extensions['tr:workout']['tr:heartRate'], [{ t, bpm: '99' }]);
});

test('keeps both documents well-formed for markup and control characters', async () => {
  const activityType = `<a>&"']]>\u0001\u001b\uffff🚲`;
  await client.postWorkout(buildWorkout({ activityType }));

  assert.equal((await exportFeatures())[0].properties.activityType, activityType);
  assert.equal((await exportGpx()).trk[0].type, `<a>&"']]>\ufffd\ufffd\ufffd🚲`);
});

test('exports a photo without coordinates only to GeoJSON', async () => {
  await client.post(
    '/photos',
    encodePhoto(buildPhotoMeta({ takenAt: null, lat: null, lon: null })),
  );

  assert.equal((await exportFeatures())[0].geometry, null);
  assert.equal((await exportGpx()).wpt, undefined);
});

const RANGE_TIMES = ['2024-05-01T23:59:59Z', '2024-05-02T00:00:00Z', '2024-05-03T00:00:00Z'];

for (const [query, expectedTimes] of [
  ['from=2024-05-02T00:00:00Z', RANGE_TIMES.slice(1)],
  ['to=2024-05-02T00:00:00Z', RANGE_TIMES.slice(0, 2)],
  ['from=2024-05-02T02:00:00+02:00', RANGE_TIMES.slice(1)],
  ['from=2024-05-01&to=2024-05-01', RANGE_TIMES.slice(0, 1)],
]) {
  test(`selects positions with ${query}`, async () => {
    await postPositionsAt(RANGE_TIMES);

    const features = await exportFeatures(`?${query}`);

    assert.deepEqual(
      features.flatMap(({ properties }) => properties.coordTimes),
      expectedTimes,
    );
  });
}

test('leaves out workouts and photos outside the range', async () => {
  await client.postWorkout(buildWorkout());
  await client.post('/photos', encodePhoto(buildPhotoMeta()));

  assert.deepEqual(await exportFeatures('?from=2024-01-01'), []);
});

for (const [query, expectedMessage] of [
  ['from=yesterday', /^from: expected a date/],
  ['to=2024-02-30', /^to: expected a date/],
  ['from=2024-05-02&to=2024-05-01', /^to: expected a time at or after from/],
  ['form=2024-05-02', /"form"/],
]) {
  test(`names the cause for refusing ${query}`, async () => {
    assert.match((await client.get(`/export.gpx?${query}`)).message, expectedMessage);
  });
}
