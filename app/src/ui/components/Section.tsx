import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../format/numbers';
import { useLocale } from '../state/uiPorts';
import { MIN_TARGET_SIZE, spacing } from '../theme/tokens';
import { Text } from './Text';

type SectionHeaderProps = {
  title: string;
  count?: number;
  /** A compact plain `Button`, or a short note. */
  action?: ReactNode;
};

export function SectionHeader({ title, count, action }: SectionHeaderProps) {
  const locale = useLocale();
  return (
    <View style={styles.header}>
      <View style={styles.titleGroup}>
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
        {count !== undefined && (
          <Text color="neutral" isTabular>
            {formatNumber(count, locale)}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

/** Keeps a header attached to its content inside a `Screen`, which spaces its children. */
export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }) {
  return (
    <View>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.medium,
    paddingHorizontal: spacing.tiny,
  },
  titleGroup: { flexDirection: 'row', flexShrink: 1, alignItems: 'baseline', gap: spacing.small },
  title: { flexShrink: 1 },
});
