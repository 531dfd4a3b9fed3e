import { ListRow } from '../components/ListRow';
import { StateBadge } from '../components/StateBadge';
import { useAppNavigation } from '../navigation/routes';
import { useNowMs } from '../state/appState';
import { useLocale } from '../state/uiPorts';
import { EntryIcon } from './EntryIcon';
import { describeEntry, type QueueEntry } from './queueEntry';
import { SwipeToDelete } from './SwipeToDelete';

const DETAIL_ROUTES = { positions: 'Position', workouts: 'Workout', photos: 'Photo' } as const;

const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];

type EntryRowProps = {
  entry: QueueEntry;
  canStayOpen: boolean;
  onOpen: () => void;
  onDelete: () => void;
};

export function EntryRow({ entry, ...swipeProps }: EntryRowProps) {
  const navigation = useAppNavigation();
  const { id, state, lastError } = entry.item;
  const { title, subtitle } = describeEntry(entry, useNowMs(), useLocale());
  const failureReason = state === 'failed' ? lastError : null;
  const isDeletable = state !== 'sending';
  return (
    <SwipeToDelete {...swipeProps} isEnabled={isDeletable}>
      {(isActionRevealed) => (
        <ListRow
          title={title}
          subtitle={failureReason ?? subtitle}
          subtitleTone={failureReason === null ? 'neutral' : 'danger'}
          leading={<EntryIcon entry={entry} />}
          trailing={<StateBadge state={state} />}
          // The release that ends a swipe can also arrive as a press.
          onPress={() =>
            !isActionRevealed && navigation.navigate(DETAIL_ROUTES[entry.kind], { id })
          }
          accessibilityActions={isDeletable ? DELETE_ACTIONS : []}
          onAccessibilityAction={swipeProps.onDelete}
        />
      )}
    </SwipeToDelete>
  );
}
