import type {
  ExportReader,
  Pages,
  Photo,
  TrackPoint,
  Trip,
  Workout,
} from '../database/exportReader.ts';

type Chunks = AsyncIterable<string>;

/** Serializes the members of an object or the elements of an array, without the brackets. */
function stringifyMembers(value: object): string {
  return JSON.stringify(value).slice(1, -1);
}

function convertToCoordinates({ lon, lat, altitudeM }: TrackPoint): number[] {
  return typeof altitudeM === 'number' ? [lon, lat, altitudeM] : [lon, lat];
}

async function* generateElements<Row>(
  pages: Pages<Row>,
  convertRow: (row: Row) => unknown,
): Chunks {
  let separator = '';
  for await (const rows of pages) {
    yield separator + stringifyMembers(rows.map(convertRow));
    separator = ',';
  }
}

/** A LineString needs at least two points, so a shorter track is a Point or has no geometry. */
async function* generateGeometry(pointCount: number, points: Pages<TrackPoint>): Chunks {
  if (pointCount === 0) {
    yield 'null';
  } else if (pointCount === 1) {
    yield '{"type":"Point","coordinates":';
    yield* generateElements(points, convertToCoordinates);
    yield '}';
  } else {
    yield '{"type":"LineString","coordinates":[';
    yield* generateElements(points, convertToCoordinates);
    yield ']}';
  }
}

/** Reads the points once per array, which keeps memory use independent of the track's length. */
async function* generateTrackFeature(
  properties: { kind: string; pointCount: number },
  readPoints: () => Pages<TrackPoint>,
  heartRate?: Pages<object>,
): Chunks {
  yield '{"type":"Feature","geometry":';
  yield* generateGeometry(properties.pointCount, readPoints());
  yield `,"properties":{${stringifyMembers(properties)},"coordTimes":[`;
  yield* generateElements(readPoints(), (point) => point.time);
  if (heartRate !== undefined) {
    yield '],"heartRate":[';
    yield* generateElements(heartRate, (sample) => sample);
  }
  yield ']}}';
}

function generateTripFeature(reader: ExportReader, trip: Trip): Chunks {
  return generateTrackFeature({ kind: 'trip', ...trip }, () => reader.readTripPoints(trip));
}

function generateWorkoutFeature(reader: ExportReader, workout: Workout): Chunks {
  return generateTrackFeature(
    { kind: 'workout', ...workout },
    () => reader.readRoute(workout),
    reader.readHeartRate(workout),
  );
}

function formatPhotoFeature({ id, takenAt, lat, lon }: Photo): string {
  return JSON.stringify({
    type: 'Feature',
    geometry: lat === null || lon === null ? null : { type: 'Point', coordinates: [lon, lat] },
    properties: { kind: 'photo', id, takenAt, href: `photos/${id}` },
  });
}

async function* generateFeatures(reader: ExportReader): AsyncIterable<Chunks | string[]> {
  for await (const trip of reader.readTrips()) {
    yield generateTripFeature(reader, trip);
  }
  for await (const workout of reader.readWorkouts()) {
    yield generateWorkoutFeature(reader, workout);
  }
  for await (const photo of reader.readPhotos()) {
    yield [formatPhotoFeature(photo)];
  }
}

export async function* generateGeoJson(reader: ExportReader): Chunks {
  yield '{"type":"FeatureCollection","features":[';
  let separator = '\n';
  for await (const featureChunks of generateFeatures(reader)) {
    yield separator;
    yield* featureChunks;
    separator = ',\n';
  }
  yield '\n]}\n';
}
