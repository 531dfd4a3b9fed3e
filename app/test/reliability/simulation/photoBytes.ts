import piexif from 'piexifjs';

import type { Coordinates } from '../../../src/domain/geo';

/** Start of image, start of scan, end of image. The services never decode the pixels. */
const EMPTY_JPEG = '\xff\xd8\xff\xe0\x00\x02\xff\xda\x00\x02\xff\xd9';

export const PHOTO_COPY_BYTES = new Uint8Array(Buffer.from(EMPTY_JPEG, 'binary'));

/** EXIF stores the coordinates to about 0.3 m. */
export function buildGeotaggedJpeg({ lat, lon }: Coordinates): Uint8Array {
  const { GPSIFD, GPSHelper } = piexif;
  const GPS = {
    [GPSIFD.GPSLatitudeRef]: lat < 0 ? 'S' : 'N',
    [GPSIFD.GPSLatitude]: GPSHelper.degToDmsRational(Math.abs(lat)),
    [GPSIFD.GPSLongitudeRef]: lon < 0 ? 'W' : 'E',
    [GPSIFD.GPSLongitude]: GPSHelper.degToDmsRational(Math.abs(lon)),
  };
  return Buffer.from(piexif.insert(piexif.dump({ GPS }), EMPTY_JPEG), 'binary');
}
