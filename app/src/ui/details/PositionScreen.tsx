import Shield from 'lucide-react-native/icons/shield';

import type { Position } from '../../domain/queue';
import type { LocalePreferences } from '../../ports/uiPorts';
import { findPosition } from '../../storage/positionRepository';
import { Card, RowGroup } from '../components/Card';
import { FigureRow, type Figure } from '../components/FigureRow';
import { IconTile } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { QueryFallbackScreen } from '../components/QueryFallbackScreen';
import { formatClockTime, formatDay } from '../format/dates';
import { formatDegrees, getShortLengthQuantity, getSpeedQuantity } from '../format/distances';
import { ThemedMap } from '../map/ThemedMap';
import type { StackScreenProps } from '../navigation/routes';
import { useNowMs } from '../state/appState';
import { useLocale } from '../state/uiPorts';
import { useLiveQuery } from '../state/useLiveQuery';
import { ItemDetailScreen } from './ItemDetailScreen';
import { MissingItemScreen } from './MissingItemScreen';
import { ValueRow } from './ValueRow';

/** Resolves about ten centimetres. */
const DEGREE_DECIMAL_COUNT = 6;

function buildFigures(position: Position, locale: LocalePreferences): Figure[] {
  const { accuracyM, altitudeM, speedMps } = position;
  const accuracy = getShortLengthQuantity(accuracyM, locale);
  return [
    { label: 'Accuracy', value: `±${accuracy.value}`, unit: accuracy.unit },
    altitudeM !== null && { label: 'Altitude', ...getShortLengthQuantity(altitudeM, locale) },
    speedMps !== null && { label: 'Speed', ...getSpeedQuantity(speedMps, locale) },
  ].filter((figure) => figure !== false);
}

export function PositionScreen({ navigation, route }: StackScreenProps<'Position'>) {
  const { id } = route.params;
  const locale = useLocale();
  const nowMs = useNowMs();
  const query = useLiveQuery(['position', id], ({ database }) => findPosition(database, id));
  const position = query.data;
  if (position === undefined || query.isError) {
    return <QueryFallbackScreen errorTitle="Could not load this position" query={query} />;
  }
  if (position === null) {
    return <MissingItemScreen noun="position" />;
  }
  const { lat, lon, timeMs } = position;
  return (
    <ItemDetailScreen
      entry={{ kind: 'positions', item: position }}
      title={formatClockTime(timeMs, locale, 'second')}
      subtitle={formatDay(timeMs, nowMs, locale)}
    >
      <Card isFlush>
        <ThemedMap
          segments={[]}
          marker={position}
          height={240}
          accessibilityLabel="Map of this position"
        />
        <FigureRow figures={buildFigures(position, locale)} />
      </Card>
      <RowGroup>
        <ValueRow
          label="Latitude"
          value={formatDegrees(lat, 'lat', locale, DEGREE_DECIMAL_COUNT)}
        />
        <ValueRow
          label="Longitude"
          value={formatDegrees(lon, 'lon', locale, DEGREE_DECIMAL_COUNT)}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          title="Make this a private zone"
          subtitle="Keep this place off your server"
          leading={<IconTile glyph={Shield} tone="accent" />}
          hasChevron
          onPress={() => navigation.navigate('Zone', { center: { lat, lon } })}
        />
      </RowGroup>
    </ItemDetailScreen>
  );
}
