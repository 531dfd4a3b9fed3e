import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 1 },
  text: { flexShrink: 1 },
});
