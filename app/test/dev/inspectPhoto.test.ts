import { getSampleFilePath } from '../../dev/node/sampleFiles';
import { runScript } from '../support/runScript';

const runInspectPhoto = (...files: string[]) =>
  runScript('inspect:photo', files, getSampleFilePath('.'));

test('prints one JSON line per file', async () => {
  const { stdout } = await runInspectPhoto('morning.jpg', 'sunset.jpg');

  const lines = stdout.trim().split('\n');
  expect(lines.map((line) => JSON.parse(line))).toEqual([
    {
      file: 'morning.jpg',
      takenAt: '2026-06-16T06:52:10Z',
      lat: expect.closeTo(47.5622, 5),
      lon: expect.closeTo(13.6493, 5),
    },
    { file: 'sunset.jpg', takenAt: '2026-06-15T17:04:31Z', lat: null, lon: null },
  ]);
});

test('names a file that is not a photo and continues with the next', async () => {
  const result = await runInspectPhoto('../catalog.ts', 'sunset.jpg');

  expect(result).toEqual({
    exitCode: 1,
    stderr: expect.stringContaining('../catalog.ts cannot be read as a photo'),
    stdout: expect.stringContaining('sunset.jpg'),
  });
});
