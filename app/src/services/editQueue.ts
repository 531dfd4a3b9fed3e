import { ITEM_KINDS, type ItemKind } from '../domain/queue';
import { ALL_TIME, type TimeRange } from '../domain/time';
import { deleteDeduplicationKey } from '../storage/deduplicationRepository';
import { findPhoto } from '../storage/photoRepository';
import { deleteWaitingPositions, resetFailedPositions } from '../storage/positionRepository';
import { deleteWaitingItem, resetFailedItems } from '../storage/queueRepository';
import { sendIfDue } from './autoSend';
import { runLoggingErrors, type ServiceContext } from './context';
import { deleteOrphanedPhotoFiles } from './deleteOrphanedPhotoFiles';

/** Deletes the deduplication key too, unlike for a workout, so the photo can be picked again. */
async function deletePhoto(context: ServiceContext, id: string): Promise<boolean> {
  const isDeleted = await context.database.runTransaction(async (transaction) => {
    const photo = await findPhoto(transaction, id);
    if (photo === null || !(await deleteWaitingItem(transaction, 'photos', id))) {
      return false;
    }
    await deleteDeduplicationKey(transaction, 'photos', photo.assetKey);
    return true;
  });
  await runLoggingErrors(context, 'deleteOrphanedPhotoFiles', () =>
    deleteOrphanedPhotoFiles(context),
  );
  return isDeleted;
}

/** Resolves to false when the item is being sent or was already sent. */
export function deleteItem(context: ServiceContext, kind: ItemKind, id: string): Promise<boolean> {
  return kind === 'photos'
    ? deletePhoto(context, id)
    : deleteWaitingItem(context.database, kind, id);
}

/** Deletes the pending and failed positions, of one trip or all; resolves to their count. */
export function deletePositions(context: ServiceContext, range = ALL_TIME): Promise<number> {
  return deleteWaitingPositions(context.database, range);
}

export async function retryItem(context: ServiceContext, kind: ItemKind, id: string) {
  await resetFailedItems(context.database, kind, id);
  void sendIfDue(context);
}

export async function retryTrip(context: ServiceContext, range: TimeRange) {
  await resetFailedPositions(context.database, range);
  void sendIfDue(context);
}

export async function retryFailedItems(
  context: ServiceContext,
  kinds: readonly ItemKind[] = ITEM_KINDS,
) {
  for (const kind of kinds) {
    await resetFailedItems(context.database, kind);
  }
  void sendIfDue(context);
}
