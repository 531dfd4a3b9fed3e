import MapIcon from 'lucide-react-native/icons/map';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { ThemedMap } from '../map/ThemedMap';
import { TrackFigures } from '../map/TrackFigures';
import { useTheme } from '../theme/useTheme';
import { useTodayMap } from './useTodayMap';

export function TodayMapScreen() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { track, mapProps, isLoading, isError, reload } = useTodayMap();

  if (isError) {
    return (
      <Screen>
        <ErrorState title="Could not load today’s track" onRetry={reload} />
      </Screen>
    );
  }
  if (mapProps === null) {
    return (
      <Screen>
        {!isLoading && (
          <EmptyState
            icon={MapIcon}
            tone="position"
            title="No positions today"
            message="Your track appears here when you move while recording."
          />
        )}
      </Screen>
    );
  }
  return (
    <View style={styles.screen}>
      <ThemedMap {...mapProps} isInteractive />
      <View style={{ backgroundColor: colors.surface, paddingBottom: insets.bottom }}>
        <TrackFigures track={track} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
