import { ITEM_KINDS } from '../domain/queue';
import { DAY_MS } from '../domain/time';
import { deleteSentItems, readQueueCounts } from '../storage/queueRepository';
import type { ServiceContext } from './context';
import { deleteOrphanedPhotoFiles } from './deleteOrphanedPhotoFiles';

const SENT_ITEM_RETENTION_MS = DAY_MS;

/** Short statements let location deliveries through while a large backlog is purged. */
const MAX_ROWS_PER_STATEMENT = 2000;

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
