import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { StyleSheet, View } from 'react-native';

import { getPhotoCoordinates, type Photo } from '../../domain/queue';
import { findPhoto } from '../../storage/photoRepository';
import { Card } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { QueryFallbackScreen } from '../components/QueryFallbackScreen';
import { formatCoordinates } from '../format/distances';
import { formatPhotoTime } from '../format/items';
import { formatBytes, joinDetails, NO_BREAK_SPACE } from '../format/numbers';
import { ThemedMap } from '../map/ThemedMap';
import type { StackScreenProps } from '../navigation/routes';
import { PhotoImage } from '../photos/PhotoImage';
import { useNowMs } from '../state/appState';
import { useLocale } from '../state/uiPorts';
import { useLiveQuery } from '../state/useLiveQuery';
import { radius } from '../theme/tokens';
import { ItemDetailScreen } from './ItemDetailScreen';
import { MissingDataCard } from './MissingDataCard';
import { MissingItemScreen } from './MissingItemScreen';

/** A taller picture is cropped, so that the rest of the screen stays discoverable. */
const MIN_ASPECT_RATIO = 3 / 4;

function PhotoLocationCard({ photo }: { photo: Photo }) {
  const locale = useLocale();
  const coordinates = getPhotoCoordinates(photo);
  if (coordinates === null) {
    return (
      <MissingDataCard
        icon={MapPinOff}
        title="No place"
        reason="The photo has no location, or was taken in one of your private zones."
      />
    );
  }
  return (
    <Card isFlush>
      <ThemedMap
        segments={[]}
        marker={coordinates}
        tone="photo"
        height={170}
        accessibilityLabel="Map of where the photo was taken"
      />
      <ListRow title={formatCoordinates(coordinates, locale)} subtitle="Where it was taken" />
    </Card>
  );
}

export function PhotoScreen({ route }: StackScreenProps<'Photo'>) {
  const { id } = route.params;
  const locale = useLocale();
  const nowMs = useNowMs();
  const query = useLiveQuery(['photo', id], ({ database }) => findPhoto(database, id));
  const photo = query.data;
  if (photo === undefined || query.isError) {
    return <QueryFallbackScreen errorTitle="Could not load this photo" query={query} />;
  }
  if (photo === null) {
    return <MissingItemScreen noun="photo" />;
  }
  const { widthPx, heightPx, byteCount } = photo;
  const aspectRatio = Math.max(MIN_ASPECT_RATIO, widthPx / heightPx);
  return (
    <ItemDetailScreen
      entry={{ kind: 'photos', item: photo }}
      title={formatPhotoTime(photo, nowMs, locale)}
      subtitle={joinDetails([
        [widthPx, '×', heightPx].join(NO_BREAK_SPACE),
        formatBytes(byteCount, locale),
      ])}
    >
      <View accessible role="img" aria-label="The copy of the photo">
        <PhotoImage photo={photo} style={[styles.picture, { aspectRatio }]} />
      </View>
      <PhotoLocationCard photo={photo} />
    </ItemDetailScreen>
  );
}

const styles = StyleSheet.create({ picture: { borderRadius: radius.card } });
