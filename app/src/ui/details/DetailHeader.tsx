import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemState } from '../../domain/queue';
import { StateBadge } from '../components/StateBadge';
import { Text } from '../components/Text';
import { spacing } from '../theme/tokens';
import { useIsLargeText } from '../theme/useTheme';

type DetailHeaderProps = { icon: ReactNode; title: string; subtitle: string; state: ItemState };

export function DetailHeader({ icon, title, subtitle, state }: DetailHeaderProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.header, isLargeText && styles.stacked]}>
      {!isLargeText && icon}
      <View style={!isLargeText && styles.text}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="detail" color="neutral">
          {subtitle}
        </Text>
      </View>
      <StateBadge state={state} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.tiny,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: spacing.small },
  text: { flex: 1 },
});
