import { gzipSync } from 'node:zlib';

import { MAX_POSITIONS_PER_BATCH, ROUTE_PATHS } from '../src/index.ts';
import {
  buildPhotoMeta,
  buildPosition,
  buildPositions,
  buildWorkout,
  encodeJson,
  encodePhoto,
  type Payload,
  SAMPLE_DATE,
} from './sampleRequests.ts';

export type Rule = {
  title: string;
  path: string;
  /** Sent in order. Every response must meet the expectation. */
  payloads: Payload[];
  expectation: 'stored' | 'connection_test' | 'refused';
  /** Replaces the user's token. Null sends no Authorization header. */
  token?: string | null;
  /** What to change when the last response has an unexpected status. */
  advice: string;
};

export const EMPTY_PAYLOAD: Payload = {
  headers: { 'content-type': 'application/json' },
  body: Buffer.alloc(0),
};

const AUTHENTICATION_ADVICE = 'Check the bearer token before the body, and answer 401 or 403.';
const STORE_ADVICE = 'Accept the body that contract/openapi.json describes, and answer 2xx.';
const NULL_ADVICE = 'Accept null in nullable fields, and empty arrays.';
const REPEATED_ID_ADVICE =
  'Answer 2xx to a repeated id: the app sends an item again when a response is lost.';

/** These rules send only zero-length bodies, so they store nothing. */
export function buildReadOnlyRules(): Rule[] {
  return Object.values(ROUTE_PATHS).flatMap((path): Rule[] => {
    const request = { path, payloads: [EMPTY_PAYLOAD] };
    const refusal = { ...request, expectation: 'refused', advice: AUTHENTICATION_ADVICE } as const;
    return [
      {
        ...request,
        title: 'answers the connection test',
        expectation: 'connection_test',
        advice: 'Answer 204 to a zero-length body.',
      },
      { ...refusal, title: 'refuses a wrong token', token: 'wrong-token' },
      { ...refusal, title: 'refuses a request without a token', token: null },
    ];
  });
}

function buildStoreRule(path: string, title: string, payloads: Payload[], advice: string): Rule {
  return { path, title, payloads, advice, expectation: 'stored' };
}

function buildPositionRules(isGzipAdvertised: boolean): Rule[] {
  const path = ROUTE_PATHS.positions;
  const encodeBatch = (positions: unknown[]) => encodeJson({ positions });
  const repeatedBatch = encodeBatch(buildPositions(1));
  const nullBatch = encodeBatch([buildPosition({ altitudeM: null, speedMps: null })]);
  const { headers, body } = encodeBatch(buildPositions(1));
  const gzipBatch = { headers: { ...headers, 'content-encoding': 'gzip' }, body: gzipSync(body) };
  const gzipAdvice = 'Decompress the body, or stop sending Accept-Encoding: gzip.';
  return [
    buildStoreRule(path, 'accepts a position', [encodeBatch(buildPositions(1))], STORE_ADVICE),
    buildStoreRule(path, 'accepts null values', [nullBatch], NULL_ADVICE),
    buildStoreRule(
      path,
      'accepts a repeated id',
      [repeatedBatch, repeatedBatch],
      REPEATED_ID_ADVICE,
    ),
    buildStoreRule(
      path,
      `accepts a batch of ${MAX_POSITIONS_PER_BATCH}`,
      [encodeBatch(buildPositions(MAX_POSITIONS_PER_BATCH))],
      'Raise the body limit of the server and of any proxy to 1 MB.',
    ),
    ...(isGzipAdvertised ? [buildStoreRule(path, 'accepts gzip', [gzipBatch], gzipAdvice)] : []),
  ];
}

function buildWorkoutRules(): Rule[] {
  const path = ROUTE_PATHS.workouts;
  const repeatedWorkout = encodeJson(buildWorkout());
  const emptyWorkout = buildWorkout({
    distanceM: null,
    energyKcal: null,
    heartRate: [],
    route: [],
  });
  const { sourceId } = buildWorkout();
  return [
    buildStoreRule(path, 'accepts a workout', [encodeJson(buildWorkout())], STORE_ADVICE),
    buildStoreRule(
      path,
      'accepts null values and empty arrays',
      [encodeJson(emptyWorkout)],
      NULL_ADVICE,
    ),
    buildStoreRule(
      path,
      'accepts a repeated id',
      [repeatedWorkout, repeatedWorkout],
      REPEATED_ID_ADVICE,
    ),
    buildStoreRule(
      path,
      'accepts a repeated sourceId',
      [encodeJson(buildWorkout({ sourceId })), encodeJson(buildWorkout({ sourceId }))],
      'Answer 2xx: after a reinstall, the app sends a known workout under a new id.',
    ),
  ];
}

function buildPhotoRules(): Rule[] {
  const path = ROUTE_PATHS.photos;
  const repeatedPhoto = encodePhoto(buildPhotoMeta());
  const nullPhoto = encodePhoto(buildPhotoMeta({ takenAt: null, lat: null, lon: null }));
  return [
    buildStoreRule(path, 'accepts a photo', [encodePhoto(buildPhotoMeta())], STORE_ADVICE),
    buildStoreRule(path, 'accepts null values', [nullPhoto], NULL_ADVICE),
    buildStoreRule(
      path,
      'accepts a repeated id',
      [repeatedPhoto, repeatedPhoto],
      REPEATED_ID_ADVICE,
    ),
  ];
}

export const WRITE_WARNING =
  `The next rules write about ${MAX_POSITIONS_PER_BATCH} sample positions and a few workouts and ` +
  `photos to the server. All are dated ${SAMPLE_DATE}, except one photo without a date.`;

export function buildWriteRules(isGzipAdvertised: boolean): Rule[] {
  return [...buildPositionRules(isGzipAdvertised), ...buildWorkoutRules(), ...buildPhotoRules()];
}
