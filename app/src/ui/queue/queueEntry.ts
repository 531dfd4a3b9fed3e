import { getPhotoCoordinates, type Photo, type Position } from '../../domain/queue';
import type { Workout } from '../../domain/workout';
import type { LocalePreferences } from '../../ports/uiPorts';
import { formatActivityType, formatPhotoTime } from '../format/items';
import { formatDayAndTime } from '../format/dates';
import { formatAccuracy, formatCoordinates, formatDistance } from '../format/distances';
import { formatDuration } from '../format/durations';
import { formatBytes, joinDetails } from '../format/numbers';

/** An item together with its kind, so that one row and one deletion flow serve all kinds. */
export type QueueEntry =
  | { kind: 'positions'; item: Position }
  | { kind: 'workouts'; item: Workout }
  | { kind: 'photos'; item: Photo };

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
