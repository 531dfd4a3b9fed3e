import { StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { SaveError } from '../components/form/SaveError';
import { Text } from '../components/Text';
import { radius, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

type SetupFooterProps = {
  hasChanges: boolean;
  isSaving: boolean;
  hasSaveFailed: boolean;
  onSave: () => void;
  onDiscard: () => void;
};

export function SetupFooter(props: SetupFooterProps) {
  const { hasChanges, isSaving, hasSaveFailed, onSave, onDiscard } = props;
  const { colors } = useTheme();
  return (
    <>
      {hasSaveFailed && <SaveError />}
      {hasChanges && !hasSaveFailed && (
        <View aria-live="polite" style={styles.note}>
          <View style={[styles.dot, { backgroundColor: colors.warning }]} />
          <Text variant="detailStrong" color="warning">
            Unsaved changes
          </Text>
        </View>
      )}
      <View style={styles.buttons}>
        {hasChanges && (
          <Button label="Discard" variant="surface" tone="neutral" onPress={onDiscard} />
        )}
        <View style={styles.save}>
          <Button label="Save" isBusy={isSaving} onPress={onSave} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: -spacing.tiny,
  },
  dot: { width: 7, height: 7, borderRadius: radius.pill },
  buttons: { flexDirection: 'row', gap: spacing.small },
  save: { flex: 1 },
});
