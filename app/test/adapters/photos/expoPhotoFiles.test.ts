import { Directory, File, Paths } from 'expo-file-system';

import {
  createExpoPhotoFiles,
  deleteIfPresent,
  getPhotoDirectory,
} from '../../../src/adapters/photos/expoPhotoFiles';
import { addCleanup } from '../../support/cleanup';

// The Jest preset backs expo-file-system with an in-memory file system.
const photoFiles = createExpoPhotoFiles();

function writePhoto(fileName: string): void {
  getPhotoDirectory().create({ idempotent: true });
  new File(getPhotoDirectory(), fileName).write(new Uint8Array([1, 2, 3]));
}

afterEach(() => deleteIfPresent(getPhotoDirectory()));

test('lists nothing before the first copy creates the directory', async () => {
  expect(await photoFiles.listFileNames()).toEqual([]);
});

test('reads a file by its name', async () => {
  writePhoto('a.jpg');

  expect(Array.from(await photoFiles.readFile('a.jpg'))).toEqual([1, 2, 3]);
});

test('rejects reading a missing file', async () => {
  await expect(photoFiles.readFile('missing.jpg')).rejects.toThrow();
});

test('deletes only the named file', async () => {
  writePhoto('a.jpg');
  writePhoto('b.jpg');

  await photoFiles.deleteFile('a.jpg');

  expect(await photoFiles.listFileNames()).toEqual(['b.jpg']);
});

test('ignores the deletion of a missing file', async () => {
  await expect(photoFiles.deleteFile('missing.jpg')).resolves.toBeUndefined();
});

test('reads a file after an update has moved the document directory', async () => {
  writePhoto('a.jpg');
  const movedDocuments = new Directory(Paths.cache, 'new-container');
  movedDocuments.create();
  await getPhotoDirectory().move(movedDocuments);
  const documentGetter = jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDocuments);
  addCleanup(() => documentGetter.mockRestore());

  expect(Array.from(await photoFiles.readFile('a.jpg'))).toEqual([1, 2, 3]);
});
