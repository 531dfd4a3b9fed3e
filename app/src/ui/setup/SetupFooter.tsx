import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { MessageBox } from '../components/form/FieldMessage';
import { SaveError } from '../components/form/SaveError';
import { Icon, type IconGlyph } from '../components/Icon';
import { Text } from '../components/Text';
import { spacing, type Tone } from '../theme/tokens';
import type { SetupSave } from './useSetupForm';

type SetupFooterProps = {
  hasChanges: boolean;
  save: SetupSave;
  onSave: () => void;
  onDiscard: () => void;
};

/** Shows the result of a save above the button, which a toast would cover. */
export function SetupFooter({ hasChanges, save, onSave, onDiscard }: SetupFooterProps) {
  const saved = hasChanges ? undefined : save.data;
  return (
    <>
      {save.isError && <SaveError />}
      {hasChanges && !save.isError && (
        <SaveState icon={Pencil} tone="warning" text="Unsaved changes" />
      )}
      {saved && <SaveState icon={Check} tone="accent" text="Saved" />}
      {saved?.warning !== undefined && <MessageBox tone="warning" messages={[saved.warning]} />}
      <View style={styles.buttons}>
        {hasChanges && (
          <Button label="Discard" variant="surface" tone="neutral" onPress={onDiscard} />
        )}
        <View style={styles.save}>
          <Button label="Save" isBusy={save.isPending} onPress={onSave} />
        </View>
      </View>
    </>
  );
}

function SaveState({ icon, tone, text }: { icon: IconGlyph; tone: Tone; text: string }) {
  return (
    <View style={styles.state}>
      <Icon glyph={icon} color={tone} size={14} />
      <Text variant="detailStrong" color={tone}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: -spacing.tiny,
  },
  buttons: { flexDirection: 'row', gap: spacing.small },
  save: { flex: 1 },
});
