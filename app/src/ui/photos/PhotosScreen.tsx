import Images from 'lucide-react-native/icons/images';
import { StyleSheet } from 'react-native';

import type { Photo } from '../../domain/queue';
import type { ServiceContext } from '../../services/context';
import { listSentPhotos, listWaitingPhotos } from '../../storage/photoRepository';
import { EmptyState } from '../components/EmptyState';
import { QueryFallbackScreen } from '../components/QueryFallbackScreen';
import { ListScreen } from '../components/Screen';
import { Text } from '../components/Text';
import { useGrowingList } from '../state/useGrowingList';
import { spacing } from '../theme/tokens';
import { buildGridRows, PhotoGridRow } from './PhotoGridRow';
import { PhotoNotices } from './PhotoNotices';
import { PickPhotosButton } from './PickPhotosButton';

/** Waiting photos first. Sent ones are read first, so that a photo is never in both reads. */
async function loadPhotos({ database }: ServiceContext, limit: number): Promise<Photo[]> {
  const sentPhotos = await listSentPhotos(database, limit);
  const waitingPhotos = await listWaitingPhotos(database, limit);
  return [...waitingPhotos, ...sentPhotos].slice(0, limit);
}

export function PhotosScreen() {
  const list = useGrowingList(['photos'], loadPhotos);
  if (list.items === undefined || list.isError) {
    return (
      <QueryFallbackScreen title="Photos" errorTitle="Could not load your photos" query={list} />
    );
  }
  return (
    <ListScreen
      title="Photos"
      header={
        <>
          <Text color="neutral" style={styles.introduction}>
            Small copies go to your server, with the time and place each was taken.
          </Text>
          <PickPhotosButton />
          <PhotoNotices />
        </>
      }
      data={buildGridRows(list.items)}
      keyExtractor={({ group, rowIndex }) => `${group}-${rowIndex}`}
      renderItem={({ item }) => <PhotoGridRow {...item} />}
      onEndReached={list.loadMore}
      ListEmptyComponent={
        <EmptyState
          icon={Images}
          tone="photo"
          title="No photos waiting"
          message="Only the photos you pick are sent. The originals stay in your library."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  introduction: { marginTop: -spacing.small, paddingHorizontal: spacing.tiny },
});
