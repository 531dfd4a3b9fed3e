import type { ExportReader, Pages, Photo, TrackPoint, Workout } from '../database/exportReader.ts';

const GPX_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Trip Recorder" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1" xmlns:tr="urn:trip-recorder:gpx:1">
`;

/** XML 1.0 cannot represent these characters, even as character references. */
const NON_XML_CHARACTER_PATTERN = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** `xsd:decimal` has no exponent notation, which `String(0.0000001)` would use. */
const decimalFormat = new Intl.NumberFormat('en-US', {
  useGrouping: false,
  maximumFractionDigits: 20,
});

function escapeText(text: string): string {
  return text
    .replace(NON_XML_CHARACTER_PATTERN, '\ufffd')
    .replace(/[<>&"'\r]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatDecimal(value: number): string {
  // `String(value)` caches its results in V8's old generation, which grows a long export's memory.
  const text = JSON.stringify(value);
  return text.includes('e') ? decimalFormat.format(value) : text;
}

/** Returns an empty string for an absent value. */
function formatElement(name: string, value: string | number | null | undefined): string {
  if (value === null || value === undefined) {
    return '';
  }
  const text = typeof value === 'number' ? formatDecimal(value) : escapeText(value);
  return `<${name}>${text}</${name}>`;
}

function formatCoordinates(lat: number, lon: number): string {
  // GPX excludes the longitude 180, which is the same meridian as -180.
  return `lat="${formatDecimal(lat)}" lon="${formatDecimal(lon === 180 ? -180 : lon)}"`;
}

function formatTrackPoint({ lat, lon, altitudeM, time, bpm }: TrackPoint): string {
  const heartRate = formatElement('gpxtpx:hr', bpm);
  const extensions =
    heartRate &&
    `<extensions><gpxtpx:TrackPointExtension>${heartRate}</gpxtpx:TrackPointExtension></extensions>`;
  const children = formatElement('ele', altitudeM) + formatElement('time', time) + extensions;
  return `<trkpt ${formatCoordinates(lat, lon)}>${children}</trkpt>\n`;
}

/** Returns an empty string for a photo without coordinates, which a waypoint requires. */
function formatWaypoint({ id, takenAt, lat, lon }: Photo): string {
  if (lat === null || lon === null) {
    return '';
  }
  const children = [
    formatElement('time', takenAt),
    formatElement('name', `Photo ${takenAt ?? id}`),
    `<link href="photos/${id}"><type>image/jpeg</type></link>`,
    formatElement('type', 'photo'),
  ];
  return `<wpt ${formatCoordinates(lat, lon)}>${children.join('')}</wpt>\n`;
}

async function* generateSegment(points: Pages<TrackPoint>): AsyncIterable<string> {
  yield '<trkseg>\n';
  for await (const page of points) {
    yield page.map(formatTrackPoint).join('');
  }
  yield '</trkseg>';
}

/** The extension holds every heart-rate sample, since a workout can have more than route points. */
async function* generateWorkout(reader: ExportReader, workout: Workout): AsyncIterable<string> {
  yield [
    '<trk>',
    formatElement('name', `${workout.activityType} ${workout.start}`),
    formatElement('type', workout.activityType),
    `<extensions><tr:workout id="${workout.id}">`,
    formatElement('tr:start', workout.start),
    formatElement('tr:end', workout.end),
    formatElement('tr:distanceM', workout.distanceM),
    formatElement('tr:energyKcal', workout.energyKcal),
    '\n',
  ].join('');
  for await (const samples of reader.readHeartRate(workout)) {
    yield samples.map(({ t, bpm }) => `<tr:heartRate t="${t}" bpm="${bpm}"/>\n`).join('');
  }
  yield '</tr:workout></extensions>';
  if (workout.pointCount > 0) {
    yield* generateSegment(reader.readRoute(workout));
  }
  yield '</trk>\n';
}

/** The GPX 1.1 schema fixes the order of all elements here, such as waypoints before tracks. */
export async function* generateGpx(reader: ExportReader): AsyncIterable<string> {
  yield GPX_START;
  for await (const photo of reader.readPhotos()) {
    yield formatWaypoint(photo);
  }
  for await (const trip of reader.readTrips()) {
    yield `<trk>${formatElement('name', `Trip ${trip.start}`)}${formatElement('type', 'trip')}`;
    yield* generateSegment(reader.readTripPoints(trip));
    yield '</trk>\n';
  }
  for await (const workout of reader.readWorkouts()) {
    yield* generateWorkout(reader, workout);
  }
  yield '</gpx>\n';
}
