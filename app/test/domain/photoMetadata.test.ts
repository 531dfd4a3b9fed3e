import piexif from 'piexifjs';

import { readSampleFile } from '../../dev/node/sampleFiles';
import { getCopyPath, SAMPLE_PHOTOS } from '../../dev/samplePhotos/catalog';
import {
  buildCoordinateTags,
  insertExifTags,
  OFFSET_TIME_ORIGINAL_TAG,
} from '../../dev/samplePhotos/exifTags';
import { readPhotoMetadata } from '../../src/domain/photoMetadata';

const { ExifIFD, GPSIFD } = piexif;

const LOCAL_TIME_TAGS = { [ExifIFD.DateTimeOriginal]: '2024:04:13 17:35:30' };
const DEVICE_ZONE_TIME_MS = new Date(2024, 3, 13, 17, 35, 30).getTime();

function buildGpsTimeTags(date: string, time: string) {
  return {
    [GPSIFD.GPSDateStamp]: date,
    [GPSIFD.GPSTimeStamp]: time.split(':').map((part) => [Number(part), 1]),
  };
}

async function readMetadataOfTags(tags: { Exif?: object; GPS?: object }) {
  const sample = SAMPLE_PHOTOS[1];
  const jpeg = await readSampleFile(getCopyPath(sample, sample.sizes[0]));
  return readPhotoMetadata(new Uint8Array(insertExifTags(jpeg, tags)).buffer);
}

test('prefers the EXIF offset to the GPS time', async () => {
  const { takenAtMs } = await readMetadataOfTags({
    Exif: { ...LOCAL_TIME_TAGS, [OFFSET_TIME_ORIGINAL_TAG]: '-03:30' },
    GPS: {
      ...buildCoordinateTags({ lat: 1, lon: 2 }),
      ...buildGpsTimeTags('2024:04:13', '10:35:30'),
    },
  });

  expect(takenAtMs).toBe(Date.parse('2024-04-13T21:05:30Z'));
});

test('rounds the offset implied by the GPS time to 15 minutes', async () => {
  const { takenAtMs } = await readMetadataOfTags({
    Exif: LOCAL_TIME_TAGS,
    GPS: {
      ...buildCoordinateTags({ lat: 1, lon: 2 }),
      ...buildGpsTimeTags('2024:04:13', '11:48:02'),
    },
  });

  expect(takenAtMs).toBe(Date.parse('2024-04-13T17:35:30+05:45'));
});

test('uses the device zone when the GPS time is more than 14 hours away', async () => {
  const { takenAtMs } = await readMetadataOfTags({
    Exif: LOCAL_TIME_TAGS,
    GPS: {
      ...buildCoordinateTags({ lat: 1, lon: 2 }),
      ...buildGpsTimeTags('2024:04:12', '11:35:30'),
    },
  });

  expect(takenAtMs).toBe(DEVICE_ZONE_TIME_MS);
});

test('ignores the GPS time of a photo without coordinates', async () => {
  const { takenAtMs } = await readMetadataOfTags({
    Exif: LOCAL_TIME_TAGS,
    GPS: buildGpsTimeTags('2024:04:13', '11:20:30'),
  });

  expect(takenAtMs).toBe(DEVICE_ZONE_TIME_MS);
});

test.each(['0000:00:00 00:00:00', '2024:02:30 10:00:00', '    :  :     :  :  '])(
  'gives no time for the date %j',
  async (dateTime) => {
    const metadata = await readMetadataOfTags({ Exif: { [ExifIFD.DateTimeOriginal]: dateTime } });

    expect(metadata.takenAtMs).toBeNull();
  },
);

test('signs southern and western coordinates', async () => {
  const metadata = await readMetadataOfTags({
    GPS: buildCoordinateTags({ lat: -34.5, lon: -56.25 }),
  });

  expect(metadata).toMatchObject({ lat: -34.5, lon: -56.25 });
});

test('takes coordinates of 0, 0 as none', async () => {
  const metadata = await readMetadataOfTags({ GPS: buildCoordinateTags({ lat: 0, lon: 0 }) });

  expect(metadata).toMatchObject({ lat: null, lon: null });
});

test('throws for a file that is not an image', () => {
  expect(() => readPhotoMetadata(new Uint8Array(64).buffer)).toThrow(/image format/i);
});
