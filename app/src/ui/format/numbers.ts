import type { LocalePreferences } from '../../ports/uiPorts';

export const NO_BREAK_SPACE = '\u00A0';

/** A formatted number and its unit, apart so that a figure can style them differently. */
export type Quantity = { value: string; unit: string };

export function joinQuantity({ value, unit }: Quantity): string {
  return `${value}${NO_BREAK_SPACE}${unit}`;
}

/** Joins the present parts with middle dots. A line never starts with a dot. */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(`${NO_BREAK_SPACE}· `);
}

export function formatNumber(value: number, locale: LocalePreferences, decimalCount = 0): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  const [integerDigits = '', fractionDigits] = digits.split('.');
  const sign = value < 0 && Number(digits) !== 0 ? '−' : '';
  const integer = integerDigits.replace(/\B(?=(\d{3})+$)/g, locale.digitGroupingSeparator);
  return sign + (fractionDigits ? integer + locale.decimalSeparator + fractionDigits : integer);
}

/** "1 photo", "1,204 photos". `noun` is a singular whose plural adds an "s". */
export function formatCount(count: number, noun: string, locale: LocalePreferences): string {
  return joinQuantity({
    value: formatNumber(count, locale),
    unit: count === 1 ? noun : `${noun}s`,
  });
}

/** "999", "1.2k", "200k". Rounds down, so it never overstates `count`. */
export function formatCompactCount(count: number, locale: LocalePreferences): string {
  if (count < 1000) {
    return String(count);
  }
  const [divisor, suffix] = count < 1_000_000 ? [1000, 'k'] : [1_000_000, 'M'];
  const tenthCount = Math.floor((count * 10) / divisor);
  return tenthCount < 100 && tenthCount % 10 !== 0
    ? formatNumber(tenthCount / 10, locale, 1) + suffix
    : Math.floor(tenthCount / 10) + suffix;
}

/** Uses decimal units, as both platforms do for storage. */
export function formatBytes(byteCount: number, locale: LocalePreferences): string {
  let value = byteCount;
  let unit = 'B';
  for (const largerUnit of ['KB', 'MB', 'GB']) {
    if (Math.round(value) >= 1000) {
      value /= 1000;
      unit = largerUnit;
    }
  }
  const decimalCount = unit !== 'B' && value < 9.95 ? 1 : 0;
  return joinQuantity({ value: formatNumber(value, locale, decimalCount), unit });
}
