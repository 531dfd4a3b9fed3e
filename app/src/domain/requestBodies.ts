import type { PhotoMeta, PositionsBody, WorkoutBody } from '@trip-recorder/contract';

import type { TrackPoint } from './geo';
import type { Photo, Position } from './queue';
import { formatWireTime } from './time';
import type { HeartRateSample, Workout } from './workout';

export type RequestBody = { contentType: string; bytes: Uint8Array<ArrayBuffer> };

export const JSON_CONTENT_TYPE = 'application/json';

export function buildPositionsBody(positions: Position[]): PositionsBody {
  return {
    positions: positions.map(({ id, timeMs, lat, lon, accuracyM, altitudeM, speedMps }) => ({
      id,
      recordedAt: formatWireTime(timeMs),
      lat,
      lon,
      accuracyM,
      altitudeM,
      speedMps,
    })),
  };
}

export function buildWireHeartRate(samples: HeartRateSample[]): WorkoutBody['heartRate'] {
  return samples.map(({ timeMs, bpm }) => ({ t: formatWireTime(timeMs), bpm }));
}

export function buildWireRoute(route: TrackPoint[]): WorkoutBody['route'] {
  return route.map(({ timeMs, lat, lon }) => ({ t: formatWireTime(timeMs), lat, lon }));
}

export function buildWorkoutBody(
  workout: Workout,
  samples: Pick<WorkoutBody, 'heartRate' | 'route'>,
): WorkoutBody {
  return {
    id: workout.id,
    sourceId: workout.sourceId,
    activityType: workout.activityType,
    start: formatWireTime(workout.startMs),
    end: formatWireTime(workout.endMs),
    distanceM: workout.distanceM,
    energyKcal: workout.energyKcal,
    ...samples,
  };
}

export function buildPhotoMeta({ id, takenAtMs, lat, lon }: Photo): PhotoMeta {
  return { id, takenAt: takenAtMs === null ? null : formatWireTime(takenAtMs), lat, lon };
}

export function concatenateBytes(parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(parts.reduce((total, part) => total + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export function encodeJsonBody(json: string): RequestBody {
  return { contentType: JSON_CONTENT_TYPE, bytes: new TextEncoder().encode(json) };
}

/** Encoded here because the phone's `FormData` cannot give a text part a content type. */
export function encodePhotoBody(meta: PhotoMeta, jpegBytes: Uint8Array): RequestBody {
  const boundary = `photo-${meta.id}`;
  const encoder = new TextEncoder();
  const prefix = encoder.encode(
    [
      `--${boundary}`,
      'Content-Disposition: form-data; name="meta"',
      `Content-Type: ${JSON_CONTENT_TYPE}`,
      '',
      JSON.stringify(meta),
      `--${boundary}`,
      `Content-Disposition: form-data; name="file"; filename="${meta.id}.jpg"`,
      'Content-Type: image/jpeg',
      '',
      '',
    ].join('\r\n'),
  );
  const suffix = encoder.encode(`\r\n--${boundary}--\r\n`);
  const bytes = concatenateBytes([prefix, jpegBytes, suffix]);
  return { contentType: `multipart/form-data; boundary=${boundary}`, bytes };
}
