import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

type CardProps = {
  children: ReactNode;
  /** Lets the content, such as a map, reach the edges. */
  isFlush?: boolean;
};

export function Card({ children, isFlush }: CardProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, !isFlush && styles.padded, { backgroundColor: colors.surface }]}>
      {children}
    </View>
  );
}

type CardSliceProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's part of a card, for virtualized lists whose rows share no parent view. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.slice,
        isFirst ? styles.firstSlice : styles.dividedSlice,
        isLast && styles.lastSlice,
        { backgroundColor: colors.surface, borderTopColor: colors.divider },
      ]}
    >
      {children}
    </View>
  );
}

/** A card with a divider between its direct children. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <CardSlice key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSlice>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden' },
  padded: { padding: spacing.large, gap: spacing.medium },
  slice: { overflow: 'hidden' },
  dividedSlice: { borderTopWidth: 1 },
  firstSlice: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastSlice: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
