import { StyleSheet, View } from 'react-native';

import type { ItemState } from '../../domain/queue';
import { radius, spacing, type Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

export const ITEM_STATE_APPEARANCES: Record<ItemState, { label: string; tone: Tone }> = {
  pending: { label: 'Pending', tone: 'neutral' },
  sending: { label: 'Sending', tone: 'position' },
  sent: { label: 'Sent', tone: 'accent' },
  failed: { label: 'Failed', tone: 'danger' },
};

export function StateBadge({ state }: { state: ItemState }) {
  const { tints } = useTheme();
  const { label, tone } = ITEM_STATE_APPEARANCES[state];
  return (
    <View style={[styles.badge, { backgroundColor: tints[tone] }]}>
      <Text variant="caption" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.small, paddingVertical: 5, borderRadius: radius.pill },
});
