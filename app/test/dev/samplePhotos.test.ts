import ExifReader from 'exifreader';

import { readSampleFile } from '../../dev/node/sampleFiles';
import { getCopyPath, SAMPLE_PHOTOS } from '../../dev/samplePhotos/catalog';

const COPIES = SAMPLE_PHOTOS.flatMap((sample) =>
  sample.sizes.map((size) => ({ path: getCopyPath(sample, size), size })),
);

test.each(COPIES)(
  '$path has the size that the fake reports, and no EXIF',
  async ({ path, size }) => {
    const { file, exif } = ExifReader.load(Buffer.from(await readSampleFile(path)), {
      expanded: true,
    });

    const widthPx = file?.['Image Width']?.value;
    const heightPx = file?.['Image Height']?.value;
    expect({ widthPx, heightPx, exif }).toEqual({ ...size, exif: undefined });
  },
);
