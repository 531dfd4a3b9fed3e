import { unwrapLongitude } from '../../domain/geo';
import type { LocalePreferences } from '../../ports/uiPorts';
import { formatDegrees, getLengthUnits } from '../format/distances';
import { formatNumber, joinQuantity } from '../format/numbers';
import {
  convertToScreen,
  convertToWorld,
  convertWorldYToLatitude,
  getMetresPerWorldUnit,
  projectCoordinates,
  type Viewport,
} from './projection';

const MAX_SCALE_BAR_LENGTH_PX = 96;

type GridLine = { offsetPx: number; label: string };

export type Graticule = { meridians: GridLine[]; parallels: GridLine[] };

/** The largest of 1, 2 or 5 times a power of ten that does not exceed `limit`. */
function findRoundStep(limit: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(limit));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= limit) ?? 1);
}

function listRoundDegrees(min: number, max: number, minStepCount: number) {
  const step = findRoundStep((max - min) / minStepCount);
  const firstIndex = Math.ceil(min / step);
  const length = Math.floor(max / step) - firstIndex + 1;
  return {
    values: Array.from({ length }, (_, index) => (firstIndex + index) * step),
    decimalCount: Math.max(0, -Math.floor(Math.log10(step))),
  };
}

/** Meridians and parallels at round degrees. */
export function buildGraticule(
  viewport: Viewport,
  maxSpacingPx: number,
  locale: LocalePreferences,
): Graticule {
  const { width, height } = viewport;
  const northWest = convertToWorld({ x: 0, y: 0 }, viewport);
  const southEast = convertToWorld({ x: width, y: height }, viewport);
  const longitudes = listRoundDegrees(northWest.x, southEast.x, width / maxSpacingPx);
  const latitudes = listRoundDegrees(
    convertWorldYToLatitude(southEast.y),
    convertWorldYToLatitude(northWest.y),
    height / maxSpacingPx,
  );
  return {
    meridians: longitudes.values.map((lon) => ({
      offsetPx: convertToScreen({ x: lon, y: 0 }, viewport).x,
      label: formatDegrees(unwrapLongitude(lon, 0), 'lon', locale, longitudes.decimalCount),
    })),
    parallels: latitudes.values.map((lat) => ({
      offsetPx: convertToScreen(projectCoordinates({ lat, lon: 0 }, 0), viewport).y,
      label: formatDegrees(lat, 'lat', locale, latitudes.decimalCount),
    })),
  };
}

/** A round distance, true at the latitude of the viewport's centre. */
export function buildScaleBar(
  viewport: Viewport,
  locale: LocalePreferences,
): { lengthPx: number; label: string } {
  const metresPerPixel = getMetresPerWorldUnit(viewport.center.y) / viewport.scale;
  const maxLengthM = MAX_SCALE_BAR_LENGTH_PX * metresPerPixel;
  const { short, long } = getLengthUnits(locale);
  const unit = maxLengthM >= long.lengthM ? long : short;
  const unitCount = findRoundStep(maxLengthM / unit.lengthM);
  return {
    lengthPx: (unitCount * unit.lengthM) / metresPerPixel,
    label: joinQuantity({ value: formatNumber(unitCount, locale), unit: unit.name }),
  };
}
