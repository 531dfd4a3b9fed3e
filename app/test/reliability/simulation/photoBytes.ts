import { buildCoordinateTags, insertExifTags } from '../../../dev/samplePhotos/exifTags';
import type { Coordinates } from '../../../src/domain/geo';

/** Start of image, start of scan, end of image. The services never decode the pixels. */
const EMPTY_JPEG = '\xff\xd8\xff\xe0\x00\x02\xff\xda\x00\x02\xff\xd9';

export const PHOTO_COPY_BYTES = new Uint8Array(Buffer.from(EMPTY_JPEG, 'binary'));

export function buildGeotaggedJpeg(coordinates: Coordinates): Uint8Array {
  return insertExifTags(PHOTO_COPY_BYTES, { GPS: buildCoordinateTags(coordinates) });
}
