import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { Command } from 'commander';
import piexif from 'piexifjs';

import { launchChromium } from '../browser/launchChromium';
import { getSampleFilePath } from '../node/sampleFiles';
import {
  getCopyPath,
  getOriginalPath,
  SAMPLE_PHOTOS,
  type SamplePhoto,
} from '../samplePhotos/catalog';
import { drawLandscape } from '../samplePhotos/drawLandscape';
import {
  buildCoordinateTags,
  insertExifTags,
  OFFSET_TIME_ORIGINAL_TAG,
} from '../samplePhotos/exifTags';
import { runCommand } from './runCommand';

function addExif(jpeg: Buffer, { takenAt, coordinates }: SamplePhoto): Buffer {
  const localDateTime = takenAt.slice(0, 19).replaceAll('-', ':').replace('T', ' ');
  return insertExifTags(jpeg, {
    Exif: {
      [piexif.ExifIFD.DateTimeOriginal]: localDateTime,
      [OFFSET_TIME_ORIGINAL_TAG]: takenAt.slice(19),
    },
    ...(coordinates && { GPS: buildCoordinateTags(coordinates) }),
  });
}

async function writeSampleFile(relativePath: string, bytes: Buffer): Promise<void> {
  const filePath = getSampleFilePath(relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, bytes);
}

async function drawSamplePhotos(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const [index, sample] of SAMPLE_PHOTOS.entries()) {
      for (const size of sample.sizes) {
        await page.setViewportSize({ width: size.widthPx, height: size.heightPx });
        await page.setContent(`<body style="margin:0">${drawLandscape(sample.name, index, size)}`);
        const jpeg = await page.screenshot({ type: 'jpeg', quality: 70 });
        await writeSampleFile(getCopyPath(sample, size), jpeg);
        if (size === sample.sizes[0]) {
          await writeSampleFile(getOriginalPath(sample), addExif(jpeg, sample));
        }
      }
    }
  } finally {
    await browser.close();
  }
}

runCommand(
  new Command('draw:sample-photos')
    .description('Draws the pictures in dev/samplePhotos/images again.')
    .action(drawSamplePhotos),
);
