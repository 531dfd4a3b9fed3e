import dayjs from 'dayjs';
import ExifReader, { type ExpandedTags } from 'exifreader';

import { type Coordinates, isValidCoordinates } from './geo';
import type { PhotoMetadata } from './queue';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from './time';

const OFFSET_STEP_MS = 15 * MINUTE_MS;
const MAX_OFFSET_MS = 14 * HOUR_MS;

type ExifTags = NonNullable<ExpandedTags['exif']>;

/** Converts `2024:04:13 17:35:30` to ISO 8601 without a zone; null for an impossible date. */
function parseExifDateTime(text: string | undefined): string | null {
  const match = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/.exec(text?.trim() ?? '');
  if (match === null || match[1] === '0000') {
    return null;
  }
  const dateTime = `${match[1]}-${match[2]}-${match[3]}T${match[4]}`;
  // `Date` rolls 30 February over to March, and `toJSON` is null for an invalid date.
  const roundTrip: string | null = new Date(`${dateTime}Z`).toJSON();
  return roundTrip?.startsWith(dateTime) ? dateTime : null;
}

function readExplicitOffsetMs(exif: ExifTags): number | null {
  const match = /^([+-])(\d\d):?(\d\d)$/.exec(exif.OffsetTimeOriginal?.description.trim() ?? '');
  if (match === null) {
    return null;
  }
  const offsetMs = Number(match[2]) * HOUR_MS + Number(match[3]) * MINUTE_MS;
  return offsetMs > MAX_OFFSET_MS ? null : match[1] === '-' ? -offsetMs : offsetMs;
}

/** The GPS date and time are UTC, so their distance from the local time is the zone's offset. */
function readGpsOffsetMs(exif: ExifTags, localTimeAsUtcMs: number): number | null {
  const gpsDate = parseExifDateTime(`${exif.GPSDateStamp?.description} 00:00:00`);
  const [hours, minutes, seconds] = exif.GPSTimeStamp?.description.split(':').map(Number) ?? [];
  if (gpsDate === null || hours === undefined || minutes === undefined || seconds === undefined) {
    return null;
  }
  const gpsTimeMs =
    Date.parse(`${gpsDate}Z`) + hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS;
  const offsetMs = Math.round((localTimeAsUtcMs - gpsTimeMs) / OFFSET_STEP_MS) * OFFSET_STEP_MS;
  return Math.abs(offsetMs) <= MAX_OFFSET_MS ? offsetMs : null;
}

function readTakenAtMs(exif: ExifTags, hasCoordinates: boolean): number | null {
  const localDateTime = parseExifDateTime(exif.DateTimeOriginal?.description);
  if (localDateTime === null) {
    return null;
  }
  const localTimeAsUtcMs = Date.parse(`${localDateTime}Z`);
  // Without coordinates the camera had no satellite fix, and its GPS time is a placeholder.
  const offsetMs =
    readExplicitOffsetMs(exif) ?? (hasCoordinates ? readGpsOffsetMs(exif, localTimeAsUtcMs) : null);
  return offsetMs === null ? dayjs(localDateTime).valueOf() : localTimeAsUtcMs - offsetMs;
}

function readCoordinates({ gps }: ExpandedTags): Coordinates | null {
  const coordinates = { lat: gps?.Latitude ?? NaN, lon: gps?.Longitude ?? NaN };
  return isValidCoordinates(coordinates) ? coordinates : null;
}

/** Throws when `original` is not an image of a known format. */
export function readPhotoMetadata(original: ArrayBuffer): PhotoMetadata {
  const tags = ExifReader.load(original, {
    expanded: true,
    includeTags: { exif: true, gps: true },
  });
  const coordinates = readCoordinates(tags);
  return {
    takenAtMs: tags.exif === undefined ? null : readTakenAtMs(tags.exif, coordinates !== null),
    lat: coordinates?.lat ?? null,
    lon: coordinates?.lon ?? null,
  };
}
