import type { Coordinates } from '../../domain/geo';
import type { LocalePreferences } from '../../ports/uiPorts';
import { formatNumber, joinQuantity, NO_BREAK_SPACE, type Quantity } from './numbers';

const METRIC_UNITS = {
  short: { name: 'm', lengthM: 1 },
  long: { name: 'km', lengthM: 1000 },
  speedName: 'km/h',
};

const IMPERIAL_UNITS = {
  short: { name: 'ft', lengthM: 0.3048 },
  long: { name: 'mi', lengthM: 1609.344 },
  speedName: 'mph',
};

export function getLengthUnits(locale: LocalePreferences) {
  return locale.usesMiles ? IMPERIAL_UNITS : METRIC_UNITS;
}

/** Always metres or feet, as for an altitude. */
export function getShortLengthQuantity(lengthM: number, locale: LocalePreferences): Quantity {
  const { short } = getLengthUnits(locale);
  return { value: formatNumber(lengthM / short.lengthM, locale), unit: short.name };
}

export function getDistanceQuantity(distanceM: number, locale: LocalePreferences): Quantity {
  const { short, long } = getLengthUnits(locale);
  if (Math.round(distanceM / short.lengthM) < 1000) {
    return getShortLengthQuantity(distanceM, locale);
  }
  const value = distanceM / long.lengthM;
  return { value: formatNumber(value, locale, value < 99.95 ? 1 : 0), unit: long.name };
}

export function getSpeedQuantity(speedMps: number, locale: LocalePreferences): Quantity {
  const { long, speedName } = getLengthUnits(locale);
  const value = (speedMps * 3600) / long.lengthM;
  return { value: formatNumber(value, locale, value < 9.95 ? 1 : 0), unit: speedName };
}

export function formatDistance(distanceM: number, locale: LocalePreferences): string {
  return joinQuantity(getDistanceQuantity(distanceM, locale));
}

export function formatAccuracy(accuracyM: number, locale: LocalePreferences): string {
  return `±${joinQuantity(getShortLengthQuantity(accuracyM, locale))}`;
}

/** "48.2012° N" */
export function formatDegrees(
  degrees: number,
  axis: keyof Coordinates,
  locale: LocalePreferences,
  decimalCount = 4,
): string {
  const [positive, negative] = axis === 'lat' ? ['N', 'S'] : ['E', 'W'];
  const value = formatNumber(Math.abs(degrees), locale, decimalCount);
  return `${value}°${NO_BREAK_SPACE}${degrees < 0 ? negative : positive}`;
}

export function formatCoordinates({ lat, lon }: Coordinates, locale: LocalePreferences): string {
  return `${formatDegrees(lat, 'lat', locale)}, ${formatDegrees(lon, 'lon', locale)}`;
}
