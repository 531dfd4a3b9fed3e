import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, TextInput, View } from 'react-native';

import { parseWholeNumber, type NumberLimits } from '../../../domain/wholeNumberInput';
import { useUiPorts } from '../../state/uiPorts';
import { radius, spacing, typography } from '../../theme/tokens';
import { useIsLargeText, useTheme } from '../../theme/useTheme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { FieldMessage } from './FieldMessage';
import { useFieldInput, type TextFieldApi } from './useFieldInput';

type StepperRowProps = {
  field: TextFieldApi;
  label: string;
  description: string;
  unit: string;
  limits: NumberLimits;
  /** The values between the limits that the buttons stop at, in ascending order. */
  steps: number[];
};

/** A whole number that is stepped with two buttons or typed. */
export function StepperRow({ field, label, description, unit, limits, steps }: StepperRowProps) {
  const { colors } = useTheme();
  const { playHaptic } = useUiPorts();
  const isLargeText = useIsLargeText();
  const { error, containerRef, inputRef, inputProps, onContainerLayout, boxColors } =
    useFieldInput(field);
  const [unitWidth, setUnitWidth] = useState(0);
  const number = parseWholeNumber(field.state.value) ?? 0;
  const allSteps = [limits.min, ...steps, limits.max];

  function renderStepButton(glyph: typeof Plus, verb: string, nextValue: number | undefined) {
    return (
      <IconButton
        glyph={glyph}
        accessibilityLabel={`${verb} ${label.toLowerCase()}`}
        isDisabled={nextValue === undefined}
        onPress={() => {
          field.handleChange(String(nextValue));
          playHaptic('selection');
          AccessibilityInfo.announceForAccessibility(`${nextValue} ${unit}`);
        }}
      />
    );
  }

  return (
    <View ref={containerRef} onLayout={onContainerLayout} style={styles.container}>
      <View style={[styles.row, isLargeText && styles.column]}>
        <View style={!isLargeText && styles.text}>
          <Text variant="label">{label}</Text>
          <Text variant="detail" color="neutral">
            {description}
          </Text>
        </View>
        <View style={[styles.stepper, boxColors]}>
          {renderStepButton(Minus, 'Decrease', allSteps.filter((step) => step < number).at(-1))}
          <View style={styles.value}>
            {/* An input does not grow with its text, so an invisible copy reserves the width. */}
            <Text aria-hidden variant="button" style={styles.invisible}>
              {field.state.value}
            </Text>
            <Text
              aria-hidden
              variant="label"
              color="neutral"
              onLayout={({ nativeEvent }) => setUnitWidth(nativeEvent.layout.width)}
              style={styles.unit}
            >
              {unit}
            </Text>
            <TextInput
              {...inputProps}
              ref={inputRef}
              aria-label={label}
              accessibilityHint={error ?? `${limits.min} to ${limits.max} ${unit}`}
              keyboardType="number-pad"
              maxLength={8}
              selectTextOnFocus
              style={[styles.input, { color: colors.text, paddingRight: unitWidth }]}
            />
          </View>
          {renderStepButton(
            Plus,
            'Increase',
            allSteps.find((step) => step > number),
          )}
        </View>
      </View>
      {error !== undefined && <FieldMessage tone="danger" message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6, paddingHorizontal: spacing.large, paddingVertical: spacing.medium },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  column: { flexDirection: 'column', alignItems: 'flex-start' },
  text: { flex: 1 },
  stepper: { flexDirection: 'row', borderWidth: 1.5, borderRadius: radius.field },
  value: {
    minWidth: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
  invisible: { opacity: 0 },
  unit: { paddingLeft: spacing.tiny },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    fontFamily: typography.button.fontFamily,
    fontSize: typography.button.fontSize,
    letterSpacing: typography.button.letterSpacing,
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
