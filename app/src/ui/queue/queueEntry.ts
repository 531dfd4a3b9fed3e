import type { Coordinates } from '../../domain/geo';
import type { ItemKind, Photo, Position } from '../../domain/queue';
import type { Workout } from '../../domain/workout';
import type { LocalePreferences } from '../../ports/uiPorts';
import { formatActivityType } from '../format/items';
import { formatDayAndTime } from '../format/dates';
import { formatAccuracy, formatCoordinates, formatDistance } from '../format/distances';
import { formatDuration } from '../format/durations';
import { formatBytes, joinDetails } from '../format/numbers';

/** An item together with its kind, so that one row and one deletion flow serve all kinds. */
export type QueueEntry =
  | { kind: 'positions'; item: Position }
  | { kind: 'workouts'; item: Workout }
  | { kind: 'photos'; item: Photo };

export const ITEM_NOUNS: Record<ItemKind, string> = {
  positions: 'position',
  workouts: 'workout',
  photos: 'photo',
};

export function getPhotoCoordinates({ lat, lon }: Photo): Coordinates | null {
  return lat === null || lon === null ? null : { lat, lon };
}

export function formatPhotoTime(photo: Photo, nowMs: number, locale: LocalePreferences): string {
  return photo.takenAtMs === null ? 'No date' : formatDayAndTime(photo.takenAtMs, nowMs, locale);
}

export function describeEntry(
  { kind, item }: QueueEntry,
  nowMs: number,
  locale: LocalePreferences,
): { title: string; subtitle: string } {
  switch (kind) {
    case 'positions':
      return {
        title: formatDayAndTime(item.timeMs, nowMs, locale, 'second'),
        subtitle: joinDetails([
          formatCoordinates(item, locale),
          formatAccuracy(item.accuracyM, locale),
        ]),
      };
    case 'workouts':
      return {
        title: joinDetails([
          formatActivityType(item.activityType),
          item.distanceM !== null && formatDistance(item.distanceM, locale),
        ]),
        subtitle: joinDetails([
          formatDayAndTime(item.startMs, nowMs, locale),
          formatDuration(item.endMs - item.startMs),
        ]),
      };
    case 'photos': {
      const coordinates = getPhotoCoordinates(item);
      return {
        title: formatPhotoTime(item, nowMs, locale),
        subtitle: joinDetails([
          coordinates === null ? 'No place' : formatCoordinates(coordinates, locale),
          formatBytes(item.byteCount, locale),
        ]),
      };
    }
  }
}
