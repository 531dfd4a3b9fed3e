import Route from 'lucide-react-native/icons/route';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';

import { loadTripPage, type Trip } from '../../services/loadTracks';
import { DayListScreen } from '../components/DayListScreen';
import { EmptyState } from '../components/EmptyState';
import { ListRow } from '../components/ListRow';
import { QueryFallbackScreen } from '../components/QueryFallbackScreen';
import { StateBadge } from '../components/StateBadge';
import { formatTimeRange } from '../format/dates';
import { formatDistance } from '../format/distances';
import { formatItemCount } from '../format/items';
import { joinDetails } from '../format/numbers';
import { TrackThumbnail } from '../map/TrackThumbnail';
import { useAppNavigation } from '../navigation/routes';
import { useLocale } from '../state/uiPorts';
import { useLivePages } from '../state/useLiveQuery';

const MIN_ROW_HEIGHT = 76;

function TripRow({ trip: { startMs, endMs, track, state } }: { trip: Trip }) {
  const navigation = useAppNavigation();
  const locale = useLocale();
  return (
    <ListRow
      title={formatTimeRange(startMs, endMs, locale)}
      subtitle={joinDetails([
        formatDistance(track.distanceM, locale),
        formatItemCount('positions', track.pointCount, locale),
      ])}
      leading={<TrackThumbnail points={track.segments[0] ?? []} />}
      trailing={<StateBadge state={state} />}
      onPress={() => navigation.navigate('Trip', { startMs, endMs })}
    />
  );
}

export function TripsScreen() {
  const pages = useLivePages(['trips'], loadTripPage);
  const { items: trips, hasMore, isFetching, isError } = pages;
  const { height } = useWindowDimensions();

  // A list that is too short to scroll does not report its end again after it grows.
  const isUnderfilled = trips !== undefined && trips.length * MIN_ROW_HEIGHT < height;
  useEffect(() => {
    if (isUnderfilled && hasMore && !isFetching && !isError) {
      pages.loadMore();
    }
  });

  if (trips === undefined || isError) {
    return <QueryFallbackScreen errorTitle="Could not load your trips" query={pages} />;
  }
  return (
    <DayListScreen
      items={trips}
      getTimeMs={(trip) => trip.startMs}
      keyExtractor={(trip) => String(trip.startMs)}
      renderRow={(trip) => <TripRow trip={trip} />}
      onEndReached={pages.loadMore}
      ListEmptyComponent={
        <EmptyState
          icon={Route}
          tone="position"
          title="No trips waiting"
          message="The positions you record appear here as trips until they are sent."
        />
      }
    />
  );
}
