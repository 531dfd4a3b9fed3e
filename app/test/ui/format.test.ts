import {
  formatClockTime,
  formatDay,
  formatDayAndTime,
  formatRelativeTime,
  formatTimeRange,
} from '../../src/ui/format/dates';
import {
  formatAccuracy,
  formatCoordinates,
  formatDistance,
  getSpeedQuantity,
} from '../../src/ui/format/distances';
import { formatDuration, formatLatency, getDurationQuantity } from '../../src/ui/format/durations';
import {
  formatBytes,
  formatCompactCount,
  formatCount,
  formatNumber,
} from '../../src/ui/format/numbers';

const BRITISH = {
  languageTag: 'en-GB',
  uses24HourClock: true,
  usesMiles: false,
  decimalSeparator: '.',
  digitGroupingSeparator: ',',
};
const AMERICAN = { ...BRITISH, languageTag: 'en-US', uses24HourClock: false, usesMiles: true };
const GERMAN = {
  ...BRITISH,
  languageTag: 'de-DE',
  decimalSeparator: ',',
  digitGroupingSeparator: '.',
};

const getTimeMs = (localTime: string) => new Date(localTime).getTime();
const NOW_MS = getTimeMs('2026-06-16T09:41');

/** Makes no-break spaces visible in expectations. */
const markNoBreakSpaces = (text: string) => text.replaceAll('\u00A0', '_');

describe('numbers', () => {
  test("uses the locale's separators", () => {
    expect(formatNumber(1234567.891, GERMAN, 2)).toBe('1.234.567,89');
  });

  test('keeps the sign of a negative number', () => {
    expect(formatNumber(-1204, BRITISH)).toBe('−1,204');
  });

  test('omits the sign of a number that rounds to zero', () => {
    expect(formatNumber(-0.2, BRITISH)).toBe('0');
  });

  test.each([
    [0, '0_photos'],
    [1, '1_photo'],
    [1204, '1,204_photos'],
  ])('formats a count of %d as %s', (count, expected) => {
    expect(markNoBreakSpaces(formatCount(count, 'photo', BRITISH))).toBe(expected);
  });

  test.each([
    [999, '999'],
    [1000, '1k'],
    [1299, '1.2k'],
    [12_900, '12k'],
    [999_999, '999k'],
    [1_500_000, '1.5M'],
  ])('shortens a count of %d to %s', (count, expected) => {
    expect(formatCompactCount(count, BRITISH)).toBe(expected);
  });

  test.each([
    [0, '0_B'],
    [3300, '3.3_KB'],
    [214_000, '214_KB'],
    [999_900, '1.0_MB'],
  ])('formats %d bytes as %s', (byteCount, expected) => {
    expect(markNoBreakSpaces(formatBytes(byteCount, BRITISH))).toBe(expected);
  });
});

describe('distances', () => {
  test.each([
    [120, '120_m', BRITISH],
    [999.7, '1.0_km', BRITISH],
    [8440, '8,4_km', GERMAN],
    [1_234_000, '1,234_km', BRITISH],
    [120, '394_ft', AMERICAN],
    [8440, '5.2_mi', AMERICAN],
  ])('formats %d m as %s', (distanceM, expected, locale) => {
    expect(markNoBreakSpaces(formatDistance(distanceM, locale))).toBe(expected);
  });

  test('gives accuracy in feet where the locale uses miles', () => {
    expect(markNoBreakSpaces(formatAccuracy(6, AMERICAN))).toBe('±20_ft');
  });

  test('converts a speed to kilometres per hour', () => {
    expect(getSpeedQuantity(5, BRITISH)).toEqual({ value: '18', unit: 'km/h' });
  });

  test('names the southern and western hemispheres', () => {
    const text = formatCoordinates({ lat: -33.45694, lon: -70.64827 }, BRITISH);

    expect(markNoBreakSpaces(text)).toBe('33.4569°_S, 70.6483°_W');
  });
});

describe('durations', () => {
  test.each([
    [0, '0_min'],
    [59.8, '1_h'],
    [72, '1_h_12_min'],
  ])('formats %d minutes as %s', (minuteCount, expected) => {
    expect(markNoBreakSpaces(formatDuration(minuteCount * 60_000))).toBe(expected);
  });

  test('pads the minutes of a figure above one hour', () => {
    expect(getDurationQuantity(65 * 60_000)).toEqual({ value: '1:05', unit: 'h' });
  });

  test.each([
    [84, '84_ms'],
    [1240, '1.2_s'],
    [30_000, '30_s'],
  ])('formats a latency of %d ms as %s', (durationMs, expected) => {
    expect(markNoBreakSpaces(formatLatency(durationMs, BRITISH))).toBe(expected);
  });
});

describe('dates', () => {
  test.each([
    ['18:05', BRITISH],
    ['6:05_PM', AMERICAN],
  ])('formats a clock time as %s', (expected, locale) => {
    const text = formatClockTime(getTimeMs('2026-06-16T18:05'), locale);

    expect(markNoBreakSpaces(text)).toBe(expected);
  });

  test('shows a range within one minute as a single time', () => {
    expect(formatTimeRange(NOW_MS, NOW_MS + 20_000, BRITISH)).toBe('09:41');
  });

  test.each([
    ['2026-06-16T00:00', 'Today', BRITISH],
    ['2026-06-15T23:59', 'Yesterday', BRITISH],
    ['2026-06-12T10:00', 'Friday, 12_June', BRITISH],
    ['2026-06-12T10:00', 'Friday, June_12', AMERICAN],
    ['2025-12-31T10:00', 'Wednesday, 31_December 2025', BRITISH],
  ])('names the day of %s as %s', (localTime, expected, locale) => {
    expect(markNoBreakSpaces(formatDay(getTimeMs(localTime), NOW_MS, locale))).toBe(expected);
  });

  test('shortens the month beside a clock time', () => {
    const text = formatDayAndTime(getTimeMs('2026-01-08T10:14'), NOW_MS, BRITISH);

    expect(markNoBreakSpaces(text)).toBe('8_Jan, 10:14');
  });

  test.each([
    ['2026-06-16T09:40:01', 'just now'],
    ['2026-06-16T09:40:00', '1_minute ago'],
    ['2026-06-16T09:29:00', '12_minutes ago'],
    ['2026-06-16T07:00:00', 'today at_07:00'],
    ['2026-06-15T18:20:00', 'yesterday at_18:20'],
    ['2026-06-01T18:20:00', 'on 1_Jun at_18:20'],
    ['2026-06-16T09:45:30', 'in 5_minutes'],
  ])('describes %s as %s', (localTime, expected) => {
    const text = formatRelativeTime(getTimeMs(localTime), NOW_MS, BRITISH);

    expect(markNoBreakSpaces(text)).toBe(expected);
  });
});
