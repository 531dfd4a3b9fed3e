import { StyleSheet, View } from 'react-native';

import { countWaiting, type Photo } from '../../domain/queue';
import { readQueueCounts } from '../../storage/queueRepository';
import { SectionHeader } from '../components/Section';
import { Text } from '../components/Text';
import { useLiveQuery } from '../state/useLiveQuery';
import { spacing } from '../theme/tokens';
import { PhotoTile } from './PhotoTile';

const COLUMN_COUNT = 3;
const TILE_GAP = 6;

export type GridRow = { group: 'waiting' | 'sent'; rowIndex: number; photos: Photo[] };

function splitIntoRows(group: GridRow['group'], photos: Photo[]): GridRow[] {
  return Array.from({ length: Math.ceil(photos.length / COLUMN_COUNT) }, (_, rowIndex) => ({
    group,
    rowIndex,
    photos: photos.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
  }));
}

export function buildGridRows(photos: Photo[]): GridRow[] {
  const waitingPhotos = photos.filter(({ state }) => state !== 'sent');
  const sentPhotos = photos.filter(({ state }) => state === 'sent');
  return [...splitIntoRows('waiting', waitingPhotos), ...splitIntoRows('sent', sentPhotos)];
}

function GroupHeader({ group }: Pick<GridRow, 'group'>) {
  // Read together with the photos, because the status can be one load behind them.
  const counts = useLiveQuery(['queueCounts', group], ({ database }) => readQueueCounts(database))
    .data?.photos;
  const retentionNote = (
    <Text variant="detail" color="neutral">
      Kept here for 24 hours
    </Text>
  );
  return (
    <View style={styles.header}>
      {group === 'waiting' ? (
        <SectionHeader title="Waiting" count={counts && countWaiting(counts)} />
      ) : (
        <SectionHeader title="Sent" count={counts?.sent} action={retentionNote} />
      )}
    </View>
  );
}

/** The first row of a group also draws the group's header. */
export function PhotoGridRow({ group, rowIndex, photos }: GridRow) {
  const cells = Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => photos[columnIndex]);
  return (
    <View>
      {rowIndex === 0 && <GroupHeader group={group} />}
      <View style={styles.row}>
        {cells.map((photo, columnIndex) => (
          <View key={photo?.id ?? columnIndex} style={styles.cell}>
            {photo && <PhotoTile photo={photo} />}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.small },
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
  cell: { flex: 1 },
});
