import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { Text } from '../Text';

const GLYPHS = { danger: CircleAlert, warning: TriangleAlert, neutral: Info };

type FieldMessageProps = { tone: keyof typeof GLYPHS; message: string };

export function FieldMessage({ tone, message }: FieldMessageProps) {
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={styles.row}>
      <View style={styles.icon}>
        <Icon glyph={GLYPHS[tone]} color={tone} size={16} />
      </View>
      <Text variant="detail" color={tone} style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

type MessageBoxProps = { tone: FieldMessageProps['tone']; messages: string[] };

/** Messages about a group of controls, which would otherwise seem to belong to the last one. */
export function MessageBox({ tone, messages }: MessageBoxProps) {
  const { tints } = useTheme();
  return (
    <View style={[styles.box, { backgroundColor: tints[tone] }]}>
      {messages.map((message) => (
        <FieldMessage key={message} tone={tone} message={message} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.small, padding: spacing.medium, borderRadius: radius.field },
  row: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 1 },
  text: { flexShrink: 1 },
});
