import { Pressable, StyleSheet, View } from 'react-native';

import {
  FLOATING_SHADOW,
  MIN_TARGET_SIZE,
  PRESSED_OPACITY,
  radius,
  spacing,
} from '../theme/tokens';
import { useIsLargeText, useTheme } from '../theme/useTheme';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

export type SegmentOption<Value> = { value: Value; label: string; icon?: IconGlyph };

type SegmentedControlProps<Value> = {
  accessibilityLabel: string;
  options: SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, !isLargeText && styles.row, { backgroundColor: colors.field }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accent' : 'neutral';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => !isSelected && onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              isSelected && { backgroundColor: colors.raised, boxShadow: FLOATING_SHADOW },
              pressed && !isSelected && styles.pressed,
            ]}
          >
            {option.icon && <Icon glyph={option.icon} color={color} size={16} />}
            <Text variant="control" color={color}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderRadius: radius.button },
  row: { flexDirection: 'row' },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.tiny,
    borderRadius: radius.field,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
