import { ITEM_KINDS, type ItemKind, type Photo } from '../../domain/queue';
import type { LocalePreferences } from '../../ports/uiPorts';
import { formatDayAndTime } from './dates';
import { formatCount } from './numbers';

export const ITEM_NOUNS: Record<ItemKind, string> = {
  positions: 'position',
  workouts: 'workout',
  photos: 'photo',
};

export const ITEM_TITLES: Record<ItemKind, string> = {
  positions: 'Positions',
  workouts: 'Workouts',
  photos: 'Photos',
};

/** "1 workout", "1,204 positions". */
export function formatItemCount(kind: ItemKind, count: number, locale: LocalePreferences): string {
  return formatCount(count, ITEM_NOUNS[kind], locale);
}

/** "42 positions, 1 workout". Kinds with a count of 0 are left out. */
export function formatItemCounts(
  counts: Record<ItemKind, number>,
  locale: LocalePreferences,
): string {
  return ITEM_KINDS.filter((kind) => counts[kind] > 0)
    .map((kind) => formatItemCount(kind, counts[kind], locale))
    .join(', ');
}

/** `strength_training` becomes "Strength training". */
export function formatActivityType(activityType: string): string {
  const words = activityType.replaceAll('_', ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function formatPhotoTime(photo: Photo, nowMs: number, locale: LocalePreferences): string {
  return photo.takenAtMs === null ? 'No date' : formatDayAndTime(photo.takenAtMs, nowMs, locale);
}
