import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { StyleSheet, View } from 'react-native';

import { isUnencryptedUrl } from '../../domain/setupInput';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { formatServerAddress } from '../setup/serverText';
import { radius, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

/** A long address wraps. Truncation could hide the part that shows whose server it is. */
export function ServerAddress({ serverUrl }: { serverUrl: string }) {
  const { colors } = useTheme();
  const isUnencrypted = isUnencryptedUrl(serverUrl);
  return (
    <View style={[styles.box, { backgroundColor: colors.field }]}>
      <Icon
        glyph={isUnencrypted ? LockOpen : Lock}
        color={isUnencrypted ? 'warning' : 'text'}
        size={18}
      />
      <Text variant="button" style={styles.address}>
        {formatServerAddress(serverUrl)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.medium,
    borderRadius: radius.field,
  },
  address: { flexShrink: 1 },
});
