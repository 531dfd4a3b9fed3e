import { readFile } from 'node:fs/promises';

import { Command } from 'commander';

import { readPhotoMetadata } from '../../src/domain/photoMetadata';
import { formatWireTime } from '../../src/domain/time';
import { resolveCallerPath } from './resolveCallerPath';
import { getErrorMessage, runCommand } from './runCommand';

async function inspectPhotos(filePaths: string[]): Promise<void> {
  for (const file of filePaths) {
    try {
      const original = new Uint8Array(await readFile(resolveCallerPath(file))).buffer;
      const { takenAtMs, lat, lon } = readPhotoMetadata(original);
      const takenAt = takenAtMs === null ? null : formatWireTime(takenAtMs);
      console.log(JSON.stringify({ file, takenAt, lat, lon }));
    } catch (error) {
      console.error(`error: ${file} cannot be read as a photo: ${getErrorMessage(error)}`);
      process.exitCode = 1;
    }
  }
}

runCommand(
  new Command('inspect:photo')
    .description(
      'Prints the takenAt, lat and lon that the app would queue, one JSON line per file.',
    )
    .argument('<files...>', 'JPEG, HEIC or PNG files')
    .action(inspectPhotos),
);
