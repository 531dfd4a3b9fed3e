import { MINUTE_MS } from '../../domain/time';
import type { LocalePreferences } from '../../ports/uiPorts';
import { formatNumber, joinQuantity, NO_BREAK_SPACE, type Quantity } from './numbers';

function splitDuration(durationMs: number): { hourCount: number; minuteCount: number } {
  const totalMinuteCount = Math.round(Math.max(0, durationMs) / MINUTE_MS);
  return { hourCount: Math.floor(totalMinuteCount / 60), minuteCount: totalMinuteCount % 60 };
}

/** "42 min" or "1:12 h", for a figure. */
export function getDurationQuantity(durationMs: number): Quantity {
  const { hourCount, minuteCount } = splitDuration(durationMs);
  return hourCount === 0
    ? { value: String(minuteCount), unit: 'min' }
    : { value: `${hourCount}:${String(minuteCount).padStart(2, '0')}`, unit: 'h' };
}

/** "42 min", "2 h" or "1 h 12 min". */
export function formatDuration(durationMs: number): string {
  const { hourCount, minuteCount } = splitDuration(durationMs);
  const hourParts = hourCount > 0 ? [hourCount, 'h'] : [];
  const minuteParts = minuteCount > 0 || hourCount === 0 ? [minuteCount, 'min'] : [];
  return [...hourParts, ...minuteParts].join(NO_BREAK_SPACE);
}

/** "84 ms" or "1.2 s", for the duration of a request. */
export function formatLatency(durationMs: number, locale: LocalePreferences): string {
  return joinQuantity(
    Math.round(durationMs) < 1000
      ? { value: formatNumber(durationMs, locale), unit: 'ms' }
      : { value: formatNumber(durationMs / 1000, locale, durationMs < 9950 ? 1 : 0), unit: 's' },
  );
}
