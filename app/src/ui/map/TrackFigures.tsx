import type { Track } from '../../domain/track';
import { FigureRow } from '../components/FigureRow';
import { getDistanceQuantity } from '../format/distances';
import { getDurationQuantity } from '../format/durations';
import { formatNumber } from '../format/numbers';
import { useLocale } from '../state/uiPorts';

export function TrackFigures({ track }: { track: Track }) {
  const locale = useLocale();
  return (
    <FigureRow
      figures={[
        { label: 'Distance', ...getDistanceQuantity(track.distanceM, locale) },
        { label: 'Moving', ...getDurationQuantity(track.movingMs) },
        {
          label: track.pointCount === 1 ? 'Position' : 'Positions',
          value: formatNumber(track.pointCount, locale),
        },
      ]}
    />
  );
}
