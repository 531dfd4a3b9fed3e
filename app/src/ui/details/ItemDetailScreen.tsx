import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { retryItem } from '../../services/editQueue';
import { Button } from '../components/Button';
import { IconTile } from '../components/Icon';
import { Screen } from '../components/Screen';
import { ITEM_NOUNS } from '../format/items';
import { useGoBackIfFocused } from '../navigation/useGoBackIfFocused';
import { EntryIcon } from '../queue/EntryIcon';
import type { QueueEntry } from '../queue/queueEntry';
import { useItemDeletion } from '../queue/useItemDeletion';
import { DeliveryNotice } from './DeliveryNotice';
import { DetailHeader } from './DetailHeader';

type ItemDetailScreenProps = {
  entry: QueueEntry;
  title: string;
  subtitle: string;
  children: ReactNode;
};

/** What the detail screens of all kinds share: the header, the state, Retry and Delete. */
export function ItemDetailScreen({ entry, title, subtitle, children }: ItemDetailScreenProps) {
  const { requestDeletion, deletionSheet } = useItemDeletion(useGoBackIfFocused());
  const { id, state, lastError } = entry.item;
  return (
    <>
      <Screen>
        <DetailHeader
          icon={
            entry.kind === 'photos' ? (
              <IconTile glyph={Camera} tone="photo" />
            ) : (
              <EntryIcon entry={entry} />
            )
          }
          title={title}
          subtitle={subtitle}
          state={state}
        />
        <DeliveryNotice
          state={state}
          lastError={lastError}
          retry={(context) => retryItem(context, entry.kind, id)}
        />
        {children}
        {state !== 'sent' && (
          <Button
            label={`Delete ${ITEM_NOUNS[entry.kind]}`}
            icon={Trash}
            variant="surface"
            tone="danger"
            isDisabled={state === 'sending'}
            onPress={() => requestDeletion(entry)}
          />
        )}
      </Screen>
      {deletionSheet}
    </>
  );
}
