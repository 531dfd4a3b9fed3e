import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

type ProgressBarProps = { label: string; completedCount: number; totalCount: number };

export function ProgressBar({ label, completedCount, totalCount }: ProgressBarProps) {
  const { colors, tints } = useTheme();
  const percent = Math.min(100, Math.floor((100 * completedCount) / Math.max(1, totalCount)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.labels}>
        <Text variant="detailStrong" isTabular style={styles.label}>
          {label}
        </Text>
        <Text variant="detail" color="neutral" isTabular>
          {percent}%
        </Text>
      </View>
      <View style={[styles.track, { backgroundColor: tints.accent }]}>
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.accent }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.small },
  labels: { flexDirection: 'row', gap: spacing.small },
  label: { flex: 1 },
  track: { borderRadius: radius.pill, overflow: 'hidden' },
  fill: { height: 6, minWidth: 6, borderRadius: radius.pill },
});
