import { CardSlice } from '../components/Card';
import { ListScreen, type ListScreenProps } from '../components/Screen';
import type { QueueEntry } from './queueEntry';
import { useEntryRows } from './useEntryRows';

type EntryListProps = Omit<ListScreenProps<QueueEntry>, 'data' | 'renderItem' | 'keyExtractor'> & {
  entries: QueueEntry[];
};

/** A screen whose content is one long card of swipeable rows. */
export function EntryList({ entries, ...listProps }: EntryListProps) {
  const { renderEntryRow, deletionSheet } = useEntryRows();
  return (
    <>
      <ListScreen
        {...listProps}
        data={entries}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: entry, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === entries.length - 1}>
            {renderEntryRow(entry)}
          </CardSlice>
        )}
      />
      {deletionSheet}
    </>
  );
}
