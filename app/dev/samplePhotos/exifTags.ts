import piexif from 'piexifjs';

import type { Coordinates } from '../../src/domain/geo';

// piexifjs does not know this tag of EXIF 2.31, and writes only tags that have a type.
export const OFFSET_TIME_ORIGINAL_TAG = 0x9011;
Object.assign(piexif.TAGS.Exif, { [OFFSET_TIME_ORIGINAL_TAG]: { type: 'Ascii' } });

/** EXIF stores the coordinates to about 0.3 m. */
export function buildCoordinateTags({ lat, lon }: Coordinates) {
  const { GPSIFD, GPSHelper } = piexif;
  return {
    [GPSIFD.GPSLatitudeRef]: lat < 0 ? 'S' : 'N',
    [GPSIFD.GPSLatitude]: GPSHelper.degToDmsRational(Math.abs(lat)),
    [GPSIFD.GPSLongitudeRef]: lon < 0 ? 'W' : 'E',
    [GPSIFD.GPSLongitude]: GPSHelper.degToDmsRational(Math.abs(lon)),
  };
}

export function insertExifTags(jpeg: Uint8Array, tags: Parameters<typeof piexif.dump>[0]): Buffer {
  const binaryJpeg = Buffer.from(jpeg).toString('binary');
  return Buffer.from(piexif.insert(piexif.dump(tags), binaryJpeg), 'binary');
}
