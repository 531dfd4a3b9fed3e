import { StyleSheet, View } from 'react-native';

import type { TrackMapProps } from '../../ports/trackMap';
import { useUiPorts } from '../state/uiPorts';
import type { Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

type ThemedMapProps = Omit<TrackMapProps, 'colors' | 'isDark'> & {
  /** The colour of the track. */
  tone?: Tone;
  /** Without a height the map fills its parent. */
  height?: number;
};

/** The platform's map in the app's colours. */
export function ThemedMap({ tone = 'position', height, ...mapProps }: ThemedMapProps) {
  const { TrackMap } = useUiPorts();
  const { colors, isDark } = useTheme();
  return (
    <View style={height === undefined ? styles.filling : { height }}>
      <TrackMap
        {...mapProps}
        isDark={isDark}
        colors={{ track: colors[tone], circle: colors.accent, outline: colors.surface }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ filling: { flex: 1 } });
