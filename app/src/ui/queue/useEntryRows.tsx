import { useState, type ReactElement } from 'react';

import { EntryRow } from './EntryRow';
import type { QueueEntry } from './queueEntry';
import { useItemDeletion } from './useItemDeletion';

/** The swipeable rows of one screen. They share `deletionSheet`, and at most one is open. */
export function useEntryRows() {
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const { requestDeletion, deletionSheet } = useItemDeletion();

  function renderEntryRow(entry: QueueEntry): ReactElement {
    const { id } = entry.item;
    return (
      <EntryRow
        key={id}
        entry={entry}
        canStayOpen={id === openItemId}
        onOpen={() => setOpenItemId(id)}
        onDelete={() => {
          setOpenItemId(null);
          requestDeletion(entry);
        }}
      />
    );
  }

  return { renderEntryRow, deletionSheet };
}
