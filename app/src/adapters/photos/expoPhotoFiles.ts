import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from '../../ports/photoFiles';

/** The system may empty the cache directory at any time, so queued copies are documents. */
export function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export function createExpoPhotoFiles(): PhotoFiles {
  const getFile = (fileName: string) => new File(getPhotoDirectory(), fileName);
  return {
    getUri: (fileName) => getFile(fileName).uri,
    readFile: async (fileName) => getFile(fileName).bytes(),
    deleteFile: async (fileName) => deleteIfPresent(getFile(fileName)),
    async listFileNames() {
      const directory = getPhotoDirectory();
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    // The value can be missing on iOS, although its type is number.
    getFreeByteCount: async () => Paths.availableDiskSpace ?? null,
  };
}
