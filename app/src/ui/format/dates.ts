import dayjs from 'dayjs';

import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import type { LocalePreferences } from '../../ports/uiPorts';
import { formatCount, NO_BREAK_SPACE } from './numbers';

/** Regions that write "January 8". The app's text is English, so only the order varies. */
const MONTH_FIRST_REGION_PATTERN = /-(US|CA|PH|JP|CN|KR|TW|HU)\b/;

export function isSameDay(leftMs: number, rightMs: number): boolean {
  return dayjs(leftMs).isSame(rightMs, 'day');
}

type TimePrecision = 'minute' | 'second';

export function formatClockTime(
  timeMs: number,
  locale: LocalePreferences,
  precision: TimePrecision = 'minute',
): string {
  const minuteTokens = precision === 'second' ? 'mm:ss' : 'mm';
  return dayjs(timeMs).format(
    locale.uses24HourClock ? `HH:${minuteTokens}` : `h:${minuteTokens}${NO_BREAK_SPACE}A`,
  );
}

export function formatTimeRange(startMs: number, endMs: number, locale: LocalePreferences): string {
  const start = formatClockTime(startMs, locale);
  const end = formatClockTime(endMs, locale);
  return start === end ? start : `${start}${NO_BREAK_SPACE}– ${end}`;
}

function getRelativeDayName(timeMs: number, nowMs: number): string | null {
  if (isSameDay(timeMs, nowMs)) {
    return 'Today';
  }
  return dayjs(nowMs).subtract(1, 'day').isSame(timeMs, 'day') ? 'Yesterday' : null;
}

/** Includes the year only when it is not the current one. */
function formatDate(
  timeMs: number,
  nowMs: number,
  locale: LocalePreferences,
  monthToken: 'MMM' | 'MMMM',
): string {
  const isMonthFirst = MONTH_FIRST_REGION_PATTERN.test(locale.languageTag);
  const dayAndMonth = (isMonthFirst ? [monthToken, 'D'] : ['D', monthToken]).join(NO_BREAK_SPACE);
  const year = isMonthFirst ? ', YYYY' : ' YYYY';
  const date = dayjs(timeMs);
  return date.format(date.isSame(nowMs, 'year') ? dayAndMonth : dayAndMonth + year);
}

/** "Today", "Yesterday" or "Friday, 8 January". */
export function formatDay(timeMs: number, nowMs: number, locale: LocalePreferences): string {
  return (
    getRelativeDayName(timeMs, nowMs) ??
    `${dayjs(timeMs).format('dddd')}, ${formatDate(timeMs, nowMs, locale, 'MMMM')}`
  );
}

/** "Today 08:52" or "8 Jan, 08:52". */
export function formatDayAndTime(
  timeMs: number,
  nowMs: number,
  locale: LocalePreferences,
  precision: TimePrecision = 'minute',
): string {
  const day = getRelativeDayName(timeMs, nowMs) ?? `${formatDate(timeMs, nowMs, locale, 'MMM')},`;
  return `${day} ${formatClockTime(timeMs, locale, precision)}`;
}

/** Continues a sentence: "just now", "12 minutes ago", "in 5 minutes", "yesterday at 18:20". */
export function formatRelativeTime(
  timeMs: number,
  nowMs: number,
  locale: LocalePreferences,
): string {
  const elapsedMs = nowMs - timeMs;
  if (elapsedMs >= 0 && elapsedMs < MINUTE_MS) {
    return 'just now';
  }
  if (Math.abs(elapsedMs) < HOUR_MS) {
    const minutes = formatCount(Math.abs(Math.floor(elapsedMs / MINUTE_MS)), 'minute', locale);
    return elapsedMs > 0 ? `${minutes} ago` : `in ${minutes}`;
  }
  const day =
    getRelativeDayName(timeMs, nowMs)?.toLowerCase() ??
    `on ${formatDate(timeMs, nowMs, locale, 'MMM')}`;
  return `${day} at${NO_BREAK_SPACE}${formatClockTime(timeMs, locale)}`;
}
