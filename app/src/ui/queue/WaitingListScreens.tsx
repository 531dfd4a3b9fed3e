import Inbox from 'lucide-react-native/icons/inbox';

import { countWaiting, type ItemKind } from '../../domain/queue';
import type { ServiceContext } from '../../services/context';
import { listWaitingPhotos } from '../../storage/photoRepository';
import { listWaitingWorkouts } from '../../storage/workoutRepository';
import { EmptyState } from '../components/EmptyState';
import { QueryFallbackScreen } from '../components/QueryFallbackScreen';
import { SectionHeader } from '../components/Section';
import { useMirror } from '../state/appState';
import { useGrowingList } from '../state/useGrowingList';
import { EntryList } from './EntryList';
import type { QueueEntry } from './queueEntry';

type WaitingListProps = {
  kind: ItemKind;
  loadEntries: (context: ServiceContext, limit: number) => Promise<QueueEntry[]>;
};

function WaitingList({ kind, loadEntries }: WaitingListProps) {
  const list = useGrowingList(['waitingItems', kind], loadEntries);
  const waitingCount = useMirror(({ status }) => countWaiting(status.counts[kind]));
  if (list.items === undefined || list.isError) {
    return <QueryFallbackScreen errorTitle={`Could not load the ${kind}`} query={list} />;
  }
  return (
    <EntryList
      entries={list.items}
      header={list.items.length > 0 && <SectionHeader title="Waiting" count={waitingCount} />}
      onEndReached={list.loadMore}
      ListEmptyComponent={
        <EmptyState
          icon={Inbox}
          title={`No ${kind} waiting`}
          message={`New ${kind} appear here until they are sent.`}
        />
      }
    />
  );
}

export function WaitingWorkoutsScreen() {
  return (
    <WaitingList
      kind="workouts"
      loadEntries={async ({ database }, limit) =>
        (await listWaitingWorkouts(database, limit)).map((item) => ({ kind: 'workouts', item }))
      }
    />
  );
}

export function WaitingPhotosScreen() {
  return (
    <WaitingList
      kind="photos"
      loadEntries={async ({ database }, limit) =>
        (await listWaitingPhotos(database, limit)).map((item) => ({ kind: 'photos', item }))
      }
    />
  );
}
