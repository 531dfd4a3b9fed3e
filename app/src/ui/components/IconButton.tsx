import { Pressable, StyleSheet, View } from 'react-native';

import {
  FLOATING_SHADOW,
  MIN_TARGET_SIZE,
  PRESSED_OPACITY,
  radius,
  type Theme,
} from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconGlyph } from './Icon';

type IconButtonProps = {
  glyph: IconGlyph;
  accessibilityLabel: string;
  onPress: () => void;
  color?: keyof Theme['colors'];
  /** Draws a raised disc, for use over a map or a picture. */
  isFloating?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  glyph,
  accessibilityLabel,
  onPress,
  isFloating = false,
  color = isFloating ? 'text' : 'accent',
  isDisabled = false,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [styles.target, (pressed || isDisabled) && styles.dimmed]}
    >
      <View style={isFloating && [styles.disc, { backgroundColor: colors.raised }]}>
        <Icon glyph={glyph} color={isDisabled ? 'neutral' : color} size={isFloating ? 17 : 20} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dimmed: { opacity: PRESSED_OPACITY },
  disc: { padding: 9, borderRadius: radius.pill, boxShadow: FLOATING_SHADOW },
});
