import Route from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash-2';

import type { TimeRange } from '../../domain/time';
import type { ServiceContext } from '../../services/context';
import { retryTrip } from '../../services/editQueue';
import { loadTrip, type Trip } from '../../services/loadTracks';
import { findFailureReason, listPositions } from '../../storage/positionRepository';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { IconTile } from '../components/Icon';
import { QueryFallbackScreen } from '../components/QueryFallbackScreen';
import { SectionHeader } from '../components/Section';
import { DeliveryNotice } from '../details/DeliveryNotice';
import { DetailHeader } from '../details/DetailHeader';
import { MissingItemScreen } from '../details/MissingItemScreen';
import { formatDay, formatTimeRange } from '../format/dates';
import { formatItemCount } from '../format/items';
import { ThemedMap } from '../map/ThemedMap';
import { TrackFigures } from '../map/TrackFigures';
import type { StackScreenProps } from '../navigation/routes';
import { useGoBackIfFocused } from '../navigation/useGoBackIfFocused';
import { deletePositionRange } from '../queue/deletePositionRange';
import { EntryList } from '../queue/EntryList';
import { useDeletionSheet } from '../queue/useDeletionSheet';
import { useNowMs } from '../state/appState';
import { useLocale } from '../state/uiPorts';
import { useGrowingList } from '../state/useGrowingList';
import { useLiveQuery } from '../state/useLiveQuery';

type TripDetail = Trip & { failureReason: string | null };

async function loadTripDetail(context: ServiceContext, range: TimeRange): Promise<TripDetail> {
  const trip = await loadTrip(context, range);
  return { ...trip, failureReason: await findFailureReason(context.database, range) };
}

function TripSummary({ trip }: { trip: TripDetail }) {
  const locale = useLocale();
  const nowMs = useNowMs();
  const { track, state, failureReason } = trip;
  // The first and last positions of the opened range may have been sent or deleted since.
  const startMs = track.segments[0]?.[0]?.timeMs ?? trip.startMs;
  const endMs = track.segments.at(-1)?.at(-1)?.timeMs ?? trip.endMs;
  return (
    <>
      <DetailHeader
        icon={<IconTile glyph={Route} tone="position" />}
        title={formatTimeRange(startMs, endMs, locale)}
        subtitle={formatDay(startMs, nowMs, locale)}
        state={state}
      />
      <DeliveryNotice
        state={state}
        lastError={failureReason}
        retry={(context) => retryTrip(context, trip)}
      />
      <Card isFlush>
        <ThemedMap segments={track.segments} height={260} accessibilityLabel="Map of this trip" />
        <TrackFigures track={track} />
      </Card>
      <SectionHeader title="Positions" />
    </>
  );
}

export function TripScreen({ route: { params: range } }: StackScreenProps<'Trip'>) {
  const locale = useLocale();
  const { openDeletionSheet, deletionSheet } = useDeletionSheet(useGoBackIfFocused());
  const query = useLiveQuery(['trip', range], (context) => loadTripDetail(context, range));
  const positions = useGrowingList(['tripPositions', range], ({ database }, limit) =>
    listPositions(database, { ...range, isWaitingOnly: true }, { after: null, limit }),
  );
  const trip = query.data;
  if (trip === undefined || positions.items === undefined || query.isError || positions.isError) {
    return (
      <QueryFallbackScreen
        errorTitle="Could not load this trip"
        query={query.isError ? query : positions}
      />
    );
  }
  if (trip.track.pointCount === 0) {
    return <MissingItemScreen noun="trip" />;
  }

  function requestDeletion(positionCount: number): void {
    openDeletionSheet({
      title: 'Delete this trip?',
      message: 'Its positions will not be sent to your server. This can’t be undone.',
      confirmLabel: `Delete ${formatItemCount('positions', positionCount, locale)}`,
      runDeletion: (context) => deletePositionRange(context, range, locale),
    });
  }

  return (
    <>
      <EntryList
        header={<TripSummary trip={trip} />}
        entries={positions.items.map((item) => ({ kind: 'positions', item }))}
        onEndReached={positions.loadMore}
        footer={
          <Button
            label="Delete trip"
            icon={Trash}
            variant="surface"
            tone="danger"
            isDisabled={trip.state === 'sending'}
            onPress={() => requestDeletion(trip.track.pointCount)}
          />
        }
      />
      {deletionSheet}
    </>
  );
}
