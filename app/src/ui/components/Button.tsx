import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, PRESSED_OPACITY, radius, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'tinted' | 'surface' | 'plain';
  tone?: 'accent' | 'danger' | 'neutral';
  icon?: IconGlyph;
  /** As wide as its label, for use inside a row. The touch target keeps its minimum size. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** For screen readers, where `label` is ambiguous without its row. */
  accessibilityLabel?: string;
};

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'accent',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
}: ButtonProps) {
  const { colors, tints } = useTheme();
  const isDimmed = isDisabled && !isBusy;
  const backgroundColor = {
    filled: isDimmed ? tints.neutral : colors[tone],
    tinted: isDimmed ? tints.neutral : tints[tone],
    surface: colors.surface,
    plain: 'transparent',
  }[variant];
  const enabledColor = variant === 'filled' ? 'onTone' : tone;
  const color = isDimmed ? 'neutral' : enabledColor;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View
        style={[
          styles.face,
          isCompact && styles.compactFace,
          isCompact && variant === 'plain' && styles.textOnlyFace,
          { backgroundColor },
        ]}
      >
        {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
        {!isBusy && icon && <Icon glyph={icon} color={color} size={isCompact ? 16 : 20} />}
        <Text
          variant={isCompact ? 'control' : 'button'}
          color={color}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  face: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
    borderRadius: radius.button,
  },
  compactFace: {
    minHeight: 34,
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.tiny,
    borderRadius: radius.pill,
  },
  textOnlyFace: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
