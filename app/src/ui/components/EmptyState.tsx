import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

type EmptyStateProps = {
  icon: IconGlyph;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
};

/** Fills the remaining height of a screen. */
export function EmptyState({ icon, tone = 'accent', title, message, children }: EmptyStateProps) {
  const { tints } = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.emblem}>
        <View style={[styles.halo, { backgroundColor: tints[tone] }]} />
        <View style={[styles.disc, { backgroundColor: tints[tone] }]}>
          <Icon glyph={icon} color={tone} size={38} />
        </View>
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="neutral" isCentered style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingTop: spacing.large,
    paddingBottom: 2 * spacing.xxLarge,
  },
  emblem: { padding: 22, marginBottom: spacing.medium },
  halo: { position: 'absolute', inset: 0, borderRadius: radius.pill, opacity: 0.4 },
  disc: { padding: 26, borderRadius: radius.pill },
  message: { maxWidth: 320 },
  actions: { width: '100%', maxWidth: 280, gap: spacing.small, marginTop: spacing.large },
});
