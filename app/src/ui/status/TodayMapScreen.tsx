import MapIcon from 'lucide-react-native/icons/map';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../components/EmptyState';
import { QueryFallbackScreen } from '../components/QueryFallbackScreen';
import { Screen } from '../components/Screen';
import { ThemedMap } from '../map/ThemedMap';
import { TrackFigures } from '../map/TrackFigures';
import { useTheme } from '../theme/useTheme';
import { EMPTY_TODAY_TEXT, useTodayMap } from './useTodayMap';

export function TodayMapScreen() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { track, mapProps, isLoading, ...query } = useTodayMap();

  if (isLoading || query.isError) {
    return <QueryFallbackScreen errorTitle="Could not load today’s track" query={query} />;
  }
  if (mapProps === null) {
    return (
      <Screen>
        <EmptyState icon={MapIcon} tone="position" {...EMPTY_TODAY_TEXT} />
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
