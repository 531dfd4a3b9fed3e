import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

type NoticeProps = {
  icon: IconGlyph;
  tone?: Tone;
  title: string;
  message?: string;
  /** Compact buttons. */
  children?: ReactNode;
};

export function Notice({ icon, tone = 'accent', title, message, children }: NoticeProps) {
  const { tints } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: tints[tone] }]}>
      <Icon glyph={icon} color={tone} size={22} />
      <View style={styles.text}>
        <Text variant="button">{title}</Text>
        {message !== undefined && (
          <Text variant="detail" color="neutral">
            {message}
          </Text>
        )}
        {children && <ActionRow>{children}</ActionRow>}
      </View>
    </View>
  );
}

/** Lays out compact buttons below the text of a `Notice` or a `ListRow`. */
export function ActionRow({ children }: { children: ReactNode }) {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.medium,
    padding: spacing.large,
    borderRadius: radius.card,
  },
  text: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.large,
    marginTop: spacing.tiny,
    marginBottom: -spacing.tiny,
  },
});
