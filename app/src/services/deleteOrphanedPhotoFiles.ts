import { listPhotoFileNames } from '../storage/photoRepository';
import type { ServiceContext } from './context';

/** Deletes the photo files that have no row, and the temporary files of an interrupted pick. */
export async function deleteOrphanedPhotoFiles(context: ServiceContext): Promise<void> {
  const { database, photoFiles, photoSource, mutexes } = context;
  // `pickAndQueuePhotos` holds the mutex while its files have no row, and calls this afterwards.
  if (mutexes.photoFiles.isLocked()) {
    return;
  }
  await mutexes.photoFiles.runExclusive(async () => {
    const queuedFileNames = new Set(await listPhotoFileNames(database));
    for (const fileName of await photoFiles.listFileNames()) {
      if (!queuedFileNames.has(fileName)) {
        await photoFiles.deleteFile(fileName);
      }
    }
    await photoSource.deleteTemporaryFiles();
  });
}
