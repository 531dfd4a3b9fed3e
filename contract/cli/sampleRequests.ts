import { randomUUID } from 'node:crypto';

import type { PhotoMeta, PositionsBody, WorkoutBody } from '../src/index.ts';

/** Every sample item has this date, so that it is easy to find and delete. */
export const SAMPLE_DATE = '2000-01-01';
const SAMPLE_TIME = `${SAMPLE_DATE}T00:00:00Z`;
const MULTIPART_BOUNDARY = 'trip-recorder-sample-boundary';

/** A gray square of 8 by 8 pixels. */
export const SAMPLE_JPEG = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAf/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AH//Z',
  'base64',
);

export type Position = PositionsBody['positions'][number];
export type Payload = { headers: Record<string, string>; body: Buffer<ArrayBuffer> };

export function buildPosition(overrides: Partial<Position> = {}): Position {
  return {
    id: randomUUID(),
    recordedAt: SAMPLE_TIME,
    lat: 48.2012,
    lon: 16.3691,
    accuracyM: 8,
    altitudeM: 190,
    speedMps: 1.4,
    ...overrides,
  };
}

export function buildPositions(count: number): Position[] {
  return Array.from({ length: count }, () => buildPosition());
}

export function buildWorkout(overrides: Partial<WorkoutBody> = {}): WorkoutBody {
  return {
    id: randomUUID(),
    sourceId: `sample-${randomUUID()}`,
    activityType: 'cycling',
    start: SAMPLE_TIME,
    end: `${SAMPLE_DATE}T01:00:00Z`,
    distanceM: 12400,
    energyKcal: 410,
    heartRate: [{ t: SAMPLE_TIME, bpm: 131 }],
    route: [{ t: SAMPLE_TIME, lat: 48.2, lon: 16.37 }],
    ...overrides,
  };
}

export function buildPhotoMeta(overrides: Partial<PhotoMeta> = {}): PhotoMeta {
  return { id: randomUUID(), takenAt: SAMPLE_TIME, lat: 48.2, lon: 16.37, ...overrides };
}

export function encodeJson(value: unknown): Payload {
  const body = Buffer.from(JSON.stringify(value));
  return { headers: { 'content-type': 'application/json' }, body };
}

/** `FormData` cannot give `meta` a content type without also giving it a file name. */
export function encodePhoto(meta: unknown, file: Buffer = SAMPLE_JPEG): Payload {
  const head = [
    `--${MULTIPART_BOUNDARY}`,
    'Content-Disposition: form-data; name="meta"',
    'Content-Type: application/json',
    '',
    JSON.stringify(meta),
    `--${MULTIPART_BOUNDARY}`,
    'Content-Disposition: form-data; name="file"; filename="photo.jpg"',
    'Content-Type: image/jpeg',
    '\r\n',
  ].join('\r\n');
  return {
    headers: { 'content-type': `multipart/form-data; boundary=${MULTIPART_BOUNDARY}` },
    body: Buffer.concat([
      Buffer.from(head),
      file,
      Buffer.from(`\r\n--${MULTIPART_BOUNDARY}--\r\n`),
    ]),
  };
}
