import { ITEM_KINDS } from '../domain/queue';
import { DAY_MS } from '../domain/time';
import { listPhotoFileNames } from '../storage/photoRepository';
import { deleteSentItems, readQueueCounts } from '../storage/queueRepository';
import type { ServiceContext } from './context';

const SENT_ITEM_RETENTION_MS = DAY_MS;

/** Short statements let location deliveries through while a large backlog is purged. */
const MAX_ROWS_PER_STATEMENT = 2000;

/** Deletes the photo files that have no row, and whatever an interrupted picking run left. */
export async function deleteOrphanedPhotoFiles(context: ServiceContext): Promise<void> {
  const { database, photoFiles, photoSource, mutexes } = context;
  // A running picking run owns files that have no row yet, and it cleans up when it ends.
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

/** Removes the items that the server confirmed at least 24 hours ago. */
export async function purgeSentItems(context: ServiceContext): Promise<void> {
  const { database, clock } = context;
  const cutoffMs = clock.getNowMs() - SENT_ITEM_RETENTION_MS;
  const counts = await readQueueCounts(database);
  for (const kind of ITEM_KINDS.filter((itemKind) => counts[itemKind].sent > 0)) {
    let rowCount: number;
    do {
      rowCount = await deleteSentItems(database, kind, cutoffMs, MAX_ROWS_PER_STATEMENT);
      if (kind === 'photos' && rowCount > 0) {
        await deleteOrphanedPhotoFiles(context);
      }
    } while (rowCount === MAX_ROWS_PER_STATEMENT);
  }
}
