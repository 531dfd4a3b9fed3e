import { use, useEffect, useRef, useState } from 'react';
import type { TextInput, TextInputProps, View } from 'react-native';

import { useTheme } from '../../theme/useTheme';
import { FormFocusContext } from './FormScreen';

/** The part of a @tanstack/react-form field that a text input needs. */
export type TextFieldApi = {
  name: string;
  state: { value: string; meta: { errors: ({ message: string } | undefined)[] } };
  handleChange: (value: string) => void;
  handleBlur: () => void;
};

/** Connects a text input to its form field and to the `FormScreen` around it. */
export function useFieldInput(field: TextFieldApi, nextFieldName?: string) {
  const focus = use(FormFocusContext);
  if (focus === null) {
    throw new Error('useFieldInput requires a FormScreen');
  }
  const { colors, isDark } = useTheme();
  const containerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { name } = field;
  useEffect(
    () => focus.registerField(name, { container: containerRef.current, input: inputRef.current }),
    [focus, name],
  );

  const error = field.state.meta.errors[0]?.message;
  const validBorderColor = isFocused ? colors.accent : colors.field;
  const inputProps: TextInputProps = {
    value: field.state.value,
    accessibilityHint: error,
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    spellCheck: false,
    importantForAutofill: 'no',
    keyboardAppearance: isDark ? 'dark' : 'light',
    placeholderTextColor: colors.neutral,
    cursorColor: colors.accent,
    returnKeyType: nextFieldName ? 'next' : 'done',
    submitBehavior: nextFieldName ? 'submit' : 'blurAndSubmit',
    onSubmitEditing: () => nextFieldName && focus.focusField(nextFieldName),
    onChangeText: field.handleChange,
    onFocus() {
      setIsFocused(true);
      focus.setFocusedName(name);
    },
    onBlur() {
      setIsFocused(false);
      focus.clearFocusedName(name);
      field.handleBlur();
    },
  };
  return {
    error,
    containerRef,
    inputRef,
    inputProps,
    /** An error that appears below the focused input must come into view as well. */
    onContainerLayout: focus.revealFocusedField,
    boxColors: {
      backgroundColor: colors.field,
      borderColor: error === undefined ? validBorderColor : colors.danger,
    },
  };
}
