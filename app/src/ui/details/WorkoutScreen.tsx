import RouteOff from 'lucide-react-native/icons/route-off';

import type { RouteAvailability, Workout } from '../../domain/workout';
import type { LocalePreferences } from '../../ports/uiPorts';
import { loadWorkoutDetail } from '../../services/loadWorkoutDetail';
import { Card } from '../components/Card';
import { FigureRow, type Figure } from '../components/FigureRow';
import { QueryFallbackScreen } from '../components/QueryFallbackScreen';
import { formatActivityType } from '../format/items';
import { formatDay, formatTimeRange } from '../format/dates';
import { getDistanceQuantity } from '../format/distances';
import { getDurationQuantity } from '../format/durations';
import { formatNumber, joinDetails } from '../format/numbers';
import { ThemedMap } from '../map/ThemedMap';
import type { StackScreenProps } from '../navigation/routes';
import { useNowMs } from '../state/appState';
import { useLocale } from '../state/uiPorts';
import { useLiveQuery } from '../state/useLiveQuery';
import { HeartRateCard } from './HeartRateCard';
import { ItemDetailScreen } from './ItemDetailScreen';
import { MissingDataCard } from './MissingDataCard';
import { MissingItemScreen } from './MissingItemScreen';

const EMPTY_ROUTE_REASONS: Record<RouteAvailability, string> = {
  missing: 'Your health app has no route for this workout yet.',
  needs_consent: 'Your health app needs your permission first. Tap “Add route” on Status.',
  declined: 'You chose not to add the route of this workout.',
  read: 'The whole route lies in your private zones, so it stays on this phone.',
};

function buildFigures(workout: Workout, locale: LocalePreferences): Figure[] {
  const { startMs, endMs, distanceM, energyKcal } = workout;
  return [
    { label: 'Duration', ...getDurationQuantity(endMs - startMs) },
    distanceM !== null && { label: 'Distance', ...getDistanceQuantity(distanceM, locale) },
    energyKcal !== null && {
      label: 'Energy',
      value: formatNumber(energyKcal, locale),
      unit: 'kcal',
    },
  ].filter((figure) => figure !== false);
}

export function WorkoutScreen({ route: { params } }: StackScreenProps<'Workout'>) {
  const locale = useLocale();
  const nowMs = useNowMs();
  const query = useLiveQuery(['workout', params.id], (context) =>
    loadWorkoutDetail(context, params.id),
  );
  if (query.data === undefined || query.isError) {
    return <QueryFallbackScreen errorTitle="Could not load this workout" query={query} />;
  }
  if (query.data === null) {
    return <MissingItemScreen noun="workout" />;
  }
  const { workout, route, heartRate } = query.data;
  const hasRoute = route.pointCount > 0;
  return (
    <ItemDetailScreen
      entry={{ kind: 'workouts', item: workout }}
      title={formatActivityType(workout.activityType)}
      subtitle={joinDetails([
        formatDay(workout.startMs, nowMs, locale),
        formatTimeRange(workout.startMs, workout.endMs, locale),
      ])}
    >
      <Card isFlush>
        {hasRoute && (
          <ThemedMap
            segments={route.segments}
            tone="workout"
            height={216}
            accessibilityLabel="Map of the workout’s route"
          />
        )}
        <FigureRow figures={buildFigures(workout, locale)} />
      </Card>
      {!hasRoute && (
        <MissingDataCard
          icon={RouteOff}
          title="No route"
          reason={EMPTY_ROUTE_REASONS[workout.routeAvailability]}
        />
      )}
      <HeartRateCard workout={workout} samples={heartRate} />
    </ItemDetailScreen>
  );
}
