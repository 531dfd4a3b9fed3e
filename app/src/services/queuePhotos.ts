import { isStorageLow } from '../domain/deriveIssues';
import { readPhotoMetadata } from '../domain/photoMetadata';
import { getPhotoCoordinates, type PhotoMetadata } from '../domain/queue';
import { findZoneAt, type Zone } from '../domain/zone';
import type { PickedPhoto } from '../ports/photoSource';
import { hasDeduplicationKey, insertDeduplicationKey } from '../storage/deduplicationRepository';
import { insertPhoto } from '../storage/photoRepository';
import { listZones } from '../storage/zoneRepository';
import { generateId, notifyChange, runLoggingErrors, type ServiceContext } from './context';
import { deleteOrphanedPhotoFiles } from './deleteOrphanedPhotoFiles';

const COPY_OPTIONS = { maxEdgePx: 1280, jpegQuality: 0.7 };

type PhotoOutcome = 'added' | 'duplicate' | 'unreadable' | 'storageLow';

/** The number of picked photos with each outcome. All are 0 when the user cancels. */
export type PickReport = Record<PhotoOutcome, number>;

function removePrivateCoordinates(metadata: PhotoMetadata, zones: Zone[]): PhotoMetadata {
  const coordinates = getPhotoCoordinates(metadata);
  const isPrivate = coordinates !== null && findZoneAt(coordinates, zones) !== null;
  return isPrivate ? { ...metadata, lat: null, lon: null } : metadata;
}

async function queuePhoto(context: ServiceContext, picked: PickedPhoto): Promise<PhotoOutcome> {
  const { clock, database, photoFiles, photoSource } = context;
  const original = await photoSource.readOriginal(picked);
  const assetKey = picked.assetId ?? (await photoSource.hashOriginal(original));
  if (await hasDeduplicationKey(database, 'photos', assetKey)) {
    return 'duplicate';
  }
  if (isStorageLow(await photoFiles.getFreeByteCount())) {
    return 'storageLow';
  }
  const metadata = readPhotoMetadata(original);
  const id = generateId(context);
  const fileName = `${id}.jpg`;
  const copy = await photoSource.createCopy(picked, { ...COPY_OPTIONS, fileName });
  await database.runTransaction(async (transaction) => {
    const publicMetadata = removePrivateCoordinates(metadata, await listZones(transaction));
    const photo = { ...publicMetadata, ...copy, assetKey, fileName };
    await insertDeduplicationKey(transaction, 'photos', assetKey);
    await insertPhoto(transaction, id, photo, clock.getNowMs());
  });
  return 'added';
}

/** One photo at a time, because each is decoded at full size. */
async function queuePhotos(context: ServiceContext, photos: PickedPhoto[]): Promise<PickReport> {
  const report: PickReport = { added: 0, duplicate: 0, unreadable: 0, storageLow: 0 };
  for (const [index, photo] of photos.entries()) {
    const photoProgress = { completedCount: index, totalCount: photos.length };
    context.runtime.setState({ photoProgress });
    try {
      report[await queuePhoto(context, photo)] += 1;
    } catch (error) {
      context.logError(`queuePhoto failed for index ${index}`, error);
      report.unreadable += 1;
    }
  }
  return report;
}

/** Opens the picker and queues a copy of each photo. Rejects only when the picker fails. */
export async function pickAndQueuePhotos(context: ServiceContext): Promise<PickReport> {
  const { mutexes, photoSource } = context;
  try {
    return await mutexes.photoFiles.runExclusive(async () => {
      // Android removes the GPS tags unless access was granted before the pick.
      if ((await photoSource.getAccess()) === 'undetermined') {
        await photoSource.requestAccess();
      }
      return queuePhotos(context, await photoSource.pickPhotos());
    });
  } finally {
    await runLoggingErrors(context, 'deleteOrphanedPhotoFiles', () =>
      deleteOrphanedPhotoFiles(context),
    );
    notifyChange(context, { photoProgress: null });
  }
}
