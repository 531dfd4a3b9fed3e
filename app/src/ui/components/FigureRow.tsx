import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Text } from './Text';

export type Figure = { label: string; value: string; unit?: string };

/** Large numbers side by side. Brings its own padding, so it belongs in a flush `Card`. */
export function FigureRow({ figures }: { figures: Figure[] }) {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, unit }) => (
        <View key={label} accessible style={styles.figure}>
          <View style={styles.quantity}>
            <Text variant="figure" isTabular>
              {value}
            </Text>
            {unit !== undefined && (
              <Text variant="detailStrong" color="neutral">
                {unit}
              </Text>
            )}
          </View>
          <Text variant="detail" color="neutral">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium, padding: spacing.large },
  figure: { flexGrow: 1 },
  quantity: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
});
