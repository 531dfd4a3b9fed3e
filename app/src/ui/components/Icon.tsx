import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { radius, type Theme, type Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export type IconGlyph = LucideIcon;

type IconProps = { glyph: IconGlyph; color?: keyof Theme['colors']; size?: number };

/** Decorative: the text or the label of the control beside it carries the meaning. */
export function Icon({ glyph: Glyph, color = 'neutral', size = 20 }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

type IconTileProps = { glyph: IconGlyph; tone: Tone; isLarge?: boolean };

export function IconTile({ glyph, tone, isLarge }: IconTileProps) {
  const { tints } = useTheme();
  return (
    <View style={[styles.tile, isLarge && styles.largeTile, { backgroundColor: tints[tone] }]}>
      <Icon glyph={glyph} color={tone} size={isLarge ? 30 : 20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  largeTile: { width: 64, height: 64, borderRadius: radius.card },
});
