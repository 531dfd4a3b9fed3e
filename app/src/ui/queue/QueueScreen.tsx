import Inbox from 'lucide-react-native/icons/inbox';

import { countAllWaiting } from '../../domain/queue';
import { ALL_TIME } from '../../domain/time';
import { loadQueue, type QueuePage } from '../../services/loadQueue';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { QueryFallbackScreen } from '../components/QueryFallbackScreen';
import { Screen } from '../components/Screen';
import { formatItemCount } from '../format/items';
import { useLocale } from '../state/uiPorts';
import { useLiveQuery } from '../state/useLiveQuery';
import { deletePositionRange } from './deletePositionRange';
import { QueueGroup } from './QueueGroup';
import { useDeletionSheet } from './useDeletionSheet';
import { useEntryRows } from './useEntryRows';

export function QueueScreen() {
  const query = useLiveQuery(['queue'], loadQueue);
  if (query.data === undefined || query.isError) {
    return (
      <QueryFallbackScreen title="Queue" errorTitle="Could not load the queue" query={query} />
    );
  }
  return <QueueContent {...query.data} />;
}

function QueueContent({ counts, positions, workouts, photos }: QueuePage) {
  const locale = useLocale();
  const { renderEntryRow, deletionSheet } = useEntryRows();
  const { openDeletionSheet, deletionSheet: clearSheet } = useDeletionSheet();
  const deletableCount = counts.positions.pending + counts.positions.failed;

  function requestClear(): void {
    openDeletionSheet({
      title: 'Clear all positions?',
      message:
        'They will not be sent to your server, and this can’t be undone. Workouts and photos stay.',
      confirmLabel: `Delete ${formatItemCount('positions', deletableCount, locale)}`,
      runDeletion: (context) => deletePositionRange(context, ALL_TIME, locale),
    });
  }

  const clearButton = deletableCount > 0 && (
    <Button
      label="Clear all positions"
      variant="plain"
      tone="danger"
      isCompact
      onPress={requestClear}
    />
  );

  return (
    <>
      <Screen title="Queue">
        {countAllWaiting(counts) === 0 ? (
          <EmptyState
            icon={Inbox}
            title="Nothing waiting."
            message="New positions, workouts and photos appear here until they are sent."
          />
        ) : (
          <>
            <QueueGroup
              kind="positions"
              counts={counts.positions}
              rows={positions.map((item) => renderEntryRow({ kind: 'positions', item }))}
              action={clearButton}
            />
            <QueueGroup
              kind="workouts"
              counts={counts.workouts}
              rows={workouts.map((item) => renderEntryRow({ kind: 'workouts', item }))}
            />
            <QueueGroup
              kind="photos"
              counts={counts.photos}
              rows={photos.map((item) => renderEntryRow({ kind: 'photos', item }))}
            />
          </>
        )}
      </Screen>
      {deletionSheet}
      {clearSheet}
    </>
  );
}
