import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityProps } from 'react-native';

import { spacing, type Tone } from '../theme/tokens';
import { useIsLargeText, useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

type ListRowProps = Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
  title: string;
  titleTone?: Tone;
  /** At the end of the title's line, or below the title at large text sizes. */
  titleDetail?: string;
  subtitle?: string;
  subtitleTone?: Tone;
  leading?: ReactNode;
  /** Moves below the text at large text sizes. A row with `onPress` must hold no other control. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  /** Shown below the subtitle. */
  children?: ReactNode;
};

export function ListRow({
  title,
  titleTone,
  titleDetail,
  subtitle,
  subtitleTone = 'neutral',
  leading,
  trailing,
  hasChevron,
  onPress,
  children,
  ...accessibilityProps
}: ListRowProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {leading && <View style={children ? styles.topAligned : null}>{leading}</View>}
      <View style={styles.text}>
        <View style={!isLargeText && styles.titleLine}>
          <Text variant="label" color={titleTone} style={!isLargeText && styles.text}>
            {title}
          </Text>
          {titleDetail !== undefined && (
            <Text variant="detail" color="neutral" isTabular>
              {titleDetail}
            </Text>
          )}
        </View>
        {subtitle !== undefined && (
          <Text variant="detail" color={subtitleTone}>
            {subtitle}
          </Text>
        )}
        {children}
        {isLargeText && trailing && <View style={styles.wrappedTrailing}>{trailing}</View>}
      </View>
      {!isLargeText && trailing}
      {hasChevron && <Icon glyph={ChevronRight} size={18} />}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Pressable
      {...accessibilityProps}
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        { backgroundColor: pressed ? colors.field : colors.surface },
      ]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
  },
  topAligned: { alignSelf: 'flex-start' },
  text: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.small },
  wrappedTrailing: { alignSelf: 'flex-start', marginTop: spacing.tiny },
});
