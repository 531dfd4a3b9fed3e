import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildPhotoMeta, buildWorkout } from '../cli/sampleRequests.ts';
import { photoMetaSchema, timestampSchema, workoutBodySchema } from '../src/index.ts';

function listInvalidPaths(schema, input): string[] {
  return schema.safeParse(input).error?.issues.map((issue) => issue.path.join('.')) ?? [];
}

for (const timestamp of [
  '0001-01-01T00:00:00Z',
  '9999-12-31T23:59:59Z',
  '2024-05-02T08:14:03.123456789+14:00',
]) {
  test(`accepts the timestamp ${timestamp}`, () => {
    assert.equal(timestampSchema.parse(timestamp), timestamp);
  });
}

for (const timestamp of [
  '0000-06-01T00:00:00Z',
  '0000-12-31T23:00:00-02:00',
  '0001-01-01T00:00:00+01:00',
  '9999-12-31T23:59:59-01:00',
  '2023-02-29T00:00:00Z',
  '2024-05-02T08:14:03',
  '2024-05-02T08:14:03+16:00',
  '2024-05-02T08:14:03.1234567890Z',
]) {
  test(`refuses the timestamp ${timestamp}`, () => {
    assert.equal(timestampSchema.safeParse(timestamp).success, false);
  });
}

test('accepts a workout that ends when it starts', () => {
  const workout = buildWorkout({ start: '2024-05-02T08:00:00Z', end: '2024-05-02T08:00:00Z' });

  assert.deepEqual(listInvalidPaths(workoutBodySchema, workout), []);
});

test('refuses a workout that ends before it starts', () => {
  const workout = buildWorkout({ start: '2024-05-02T08:00:01Z', end: '2024-05-02T08:00:00Z' });

  assert.deepEqual(listInvalidPaths(workoutBodySchema, workout), ['end']);
});

test('accepts a surrogate pair in text', () => {
  assert.deepEqual(listInvalidPaths(workoutBodySchema, buildWorkout({ activityType: '🚲' })), []);
});

for (const activityType of ['a\0b', 'a\ud83d', '\udeb2b']) {
  test(`refuses the text ${JSON.stringify(activityType)}, which PostgreSQL cannot store`, () => {
    const workout = buildWorkout({ activityType });

    assert.deepEqual(listInvalidPaths(workoutBodySchema, workout), ['activityType']);
  });
}

test('reports only the first invalid sample of an array', () => {
  const heartRate = [60, -1, -1].map((bpm) => ({ t: '2024-05-02T08:00:00Z', bpm }));

  const paths = listInvalidPaths(workoutBodySchema, buildWorkout({ heartRate }));

  assert.deepEqual(paths, ['heartRate.1.bpm']);
});

test('refuses a photo with only one coordinate', () => {
  assert.deepEqual(listInvalidPaths(photoMetaSchema, buildPhotoMeta({ lon: null })), ['lon']);
});
