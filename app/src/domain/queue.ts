import type { ValidFix } from './fix';
import type { Coordinates } from './geo';

/** In sending order. Each kind has one table, one route and one backoff. */
export const ITEM_KINDS = ['positions', 'workouts', 'photos'] as const;

export type ItemKind = (typeof ITEM_KINDS)[number];

export type ItemState = 'pending' | 'sending' | 'sent' | 'failed';

export type QueueFields = {
  id: string;
  state: ItemState;
  attemptCount: number;
  /** In the user's words. */
  lastError: string | null;
};

export type Position = QueueFields & ValidFix;

export type PhotoMetadata = { takenAtMs: number | null; lat: number | null; lon: number | null };

export type Photo = QueueFields &
  PhotoMetadata & {
    /** The library's asset id, or a hash of the original when there is none. */
    assetKey: string;
    /** Relative to the photo directory, whose absolute path can change on an app update. */
    fileName: string;
    widthPx: number;
    heightPx: number;
    byteCount: number;
  };

export type StateCounts = Record<ItemState, number>;

export type QueueCounts = Record<ItemKind, StateCounts>;

/** An item is waiting until the server has confirmed it. */
export function countWaiting(counts: StateCounts): number {
  return counts.pending + counts.sending + counts.failed;
}

export function countAllWaiting(counts: QueueCounts): number {
  return ITEM_KINDS.reduce((total, kind) => total + countWaiting(counts[kind]), 0);
}

export function countAllInState(counts: QueueCounts, state: ItemState): number {
  return ITEM_KINDS.reduce((total, kind) => total + counts[kind][state], 0);
}

export function getPhotoCoordinates({ lat, lon }: PhotoMetadata): Coordinates | null {
  return lat === null || lon === null ? null : { lat, lon };
}
