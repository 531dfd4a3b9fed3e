import { StyleSheet, View } from 'react-native';

import type { ItemKind } from '../../domain/queue';
import { deleteItem } from '../../services/editQueue';
import { ListRow } from '../components/ListRow';
import { ITEM_NOUNS } from '../format/items';
import { useNowMs } from '../state/appState';
import { useLocale } from '../state/uiPorts';
import { radius } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { EntryIcon } from './EntryIcon';
import { describeEntry, type QueueEntry } from './queueEntry';
import { useDeletionSheet } from './useDeletionSheet';

const DELETION_TEXTS: Record<ItemKind, { warning: string; result: string }> = {
  positions: {
    warning: 'It will not be sent. This can’t be undone.',
    result: 'Position deleted',
  },
  workouts: {
    warning: 'It stays in your health app, but will not be sent or read again.',
    result: 'Workout deleted',
  },
  photos: {
    warning: 'It will not be sent. The original stays in your library, and you can pick it again.',
    result: 'Photo deleted',
  },
};

function EntryPreview({ entry }: { entry: QueueEntry }) {
  const { colors } = useTheme();
  const description = describeEntry(entry, useNowMs(), useLocale());
  return (
    <View style={[styles.preview, { backgroundColor: colors.field }]}>
      <ListRow {...description} leading={<EntryIcon entry={entry} />} />
    </View>
  );
}

export function useItemDeletion(onDeleted?: () => void) {
  const { openDeletionSheet, deletionSheet } = useDeletionSheet(onDeleted);

  function requestDeletion(entry: QueueEntry): void {
    const { kind, item } = entry;
    const noun = ITEM_NOUNS[kind];
    openDeletionSheet({
      title: `Delete this ${noun}?`,
      message: DELETION_TEXTS[kind].warning,
      confirmLabel: 'Delete from queue',
      preview: <EntryPreview entry={entry} />,
      runDeletion: async (context) =>
        (await deleteItem(context, kind, item.id))
          ? { isComplete: true, title: DELETION_TEXTS[kind].result }
          : {
              isComplete: false,
              title: `The ${noun} was not deleted`,
              message: 'It is being sent, or has already been sent.',
            },
    });
  }

  return { requestDeletion, deletionSheet };
}

const styles = StyleSheet.create({ preview: { borderRadius: radius.button } });
