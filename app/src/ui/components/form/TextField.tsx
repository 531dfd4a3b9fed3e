import { useFocusEffect } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useCallback, useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { radius, spacing, typography } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { FieldMessage } from './FieldMessage';
import { useFieldInput, type TextFieldApi } from './useFieldInput';

type TextFieldProps = Pick<
  TextInputProps,
  'placeholder' | 'keyboardType' | 'autoCapitalize' | 'autoFocus'
> & {
  field: TextFieldApi;
  label: string;
  /** For screen readers, where `label` is ambiguous. */
  accessibilityLabel?: string;
  /** Masks the value and adds a button that reveals it. */
  isSecret?: boolean;
  /** Shown while the field has no error. */
  warning?: string;
  /** The field that the return key moves to. */
  nextFieldName?: string;
};

export function TextField({
  field,
  label,
  accessibilityLabel = label,
  isSecret = false,
  warning,
  nextFieldName,
  ...textInputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const { error, containerRef, inputRef, inputProps, onContainerLayout, boxColors } = useFieldInput(
    field,
    nextFieldName,
  );
  const [isRevealed, setIsRevealed] = useState(false);
  // A tab stays mounted, so a revealed secret is masked again when the user leaves it.
  useFocusEffect(useCallback(() => () => setIsRevealed(false), []));

  return (
    <View ref={containerRef} onLayout={onContainerLayout} style={styles.container}>
      <Text aria-hidden variant="detailStrong" color="neutral">
        {label}
      </Text>
      <View style={[styles.box, boxColors]}>
        <TextInput
          {...inputProps}
          {...textInputProps}
          ref={inputRef}
          aria-label={accessibilityLabel}
          secureTextEntry={isSecret && !isRevealed}
          style={[styles.input, isSecret && styles.secretInput, { color: colors.text }]}
        />
        {isSecret && (
          <IconButton
            glyph={isRevealed ? EyeOff : Eye}
            color="neutral"
            accessibilityLabel={`${isRevealed ? 'Hide' : 'Show'} ${accessibilityLabel.toLowerCase()}`}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error !== undefined && <FieldMessage tone="danger" message={error} />}
      {error === undefined && warning !== undefined && (
        <FieldMessage tone="warning" message={warning} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1.5, borderRadius: radius.field },
  input: {
    // A line height would push the text of a single-line input off centre on iOS.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  secretInput: { paddingRight: 0 },
});
