import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { typography, type Theme } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

type TextProps = NativeTextProps & {
  variant?: keyof typeof typography;
  /** `neutral` is secondary text. */
  color?: keyof Theme['colors'];
  /** Gives all digits one width, so that a changing number does not move its neighbours. */
  isTabular?: boolean;
  isCentered?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  isTabular,
  isCentered,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
