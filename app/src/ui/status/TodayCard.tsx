import MapIcon from 'lucide-react-native/icons/map';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Pressable, StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { IconTile } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';
import { ThemedMap } from '../map/ThemedMap';
import { TrackFigures } from '../map/TrackFigures';
import { useAppNavigation } from '../navigation/routes';
import { FLOATING_SHADOW, radius, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { EMPTY_TODAY_TEXT, useTodayMap } from './useTodayMap';

const MAP_HEIGHT = 268;

export function TodayCard() {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { track, mapProps, isLoading, isError, reload } = useTodayMap();
  const openFullScreenMap = () => navigation.navigate('TodayMap');

  if (isError) {
    return (
      <Notice
        icon={TriangleAlert}
        tone="warning"
        title="Could not load today’s track"
        message="Nothing was deleted."
      >
        <Button label="Try again" variant="surface" isCompact onPress={reload} />
      </Notice>
    );
  }
  return (
    <Card isFlush>
      {mapProps ? (
        <View>
          <ThemedMap {...mapProps} height={MAP_HEIGHT} />
          {/* Screen readers and keyboards use the button below instead of this overlay. */}
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={openFullScreenMap}
            style={({ pressed }) => [
              StyleSheet.absoluteFill,
              pressed && { backgroundColor: colors.scrim, opacity: 0.2 },
            ]}
          />
          <View style={[styles.chip, { backgroundColor: colors.raised }]}>
            <Text role="heading" variant="detailStrong">
              {track.pointCount === 0 ? EMPTY_TODAY_TEXT.title : 'Today'}
            </Text>
          </View>
          <View style={styles.expandButton}>
            <IconButton
              glyph={Maximize2}
              accessibilityLabel="Open the full-screen map"
              isFloating
              onPress={openFullScreenMap}
            />
          </View>
        </View>
      ) : (
        <View style={[styles.emptyMap, { backgroundColor: colors.mapGround }]}>
          {!isLoading && <EmptyMapMessage />}
        </View>
      )}
      {/* The figures keep their height while loading, so that nothing below them moves. */}
      <View aria-hidden={isLoading} style={isLoading && styles.invisible}>
        <TrackFigures track={track} />
      </View>
    </Card>
  );
}

function EmptyMapMessage() {
  return (
    <>
      <IconTile glyph={MapIcon} tone="position" isLarge />
      <Text role="heading" variant="section" isCentered style={styles.emptyTitle}>
        {EMPTY_TODAY_TEXT.title}
      </Text>
      <Text variant="detail" color="neutral" isCentered>
        {EMPTY_TODAY_TEXT.message}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    position: 'absolute',
    top: 14,
    left: spacing.medium,
    maxWidth: '75%',
    paddingHorizontal: spacing.medium,
    paddingVertical: 7,
    borderRadius: radius.pill,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  expandButton: { position: 'absolute', top: spacing.small, right: spacing.small },
  emptyMap: {
    minHeight: MAP_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    paddingHorizontal: 2 * spacing.xLarge,
    paddingVertical: spacing.large,
  },
  emptyTitle: { marginTop: spacing.small },
  invisible: { opacity: 0 },
});
