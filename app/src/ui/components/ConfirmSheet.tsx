import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

type ConfirmSheetProps = SheetProps & {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isBusy?: boolean;
};

/** The `danger` tone makes the confirmation button destructive. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isBusy,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const isDestructive = sheetProps.tone === 'danger';
  return (
    <Sheet {...sheetProps}>
      {children}
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          tone={isDestructive ? 'danger' : 'accent'}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel}
          variant="plain"
          tone={isDestructive ? 'neutral' : 'accent'}
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.tiny, marginTop: spacing.tiny },
});
