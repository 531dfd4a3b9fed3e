import { createContext, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';
import { Screen } from '../Screen';
import type { FormFocus } from './formFocus';

export const FormFocusContext = createContext<FormFocus | null>(null);

type FormScreenProps = {
  /** The large title of a tab. A pushed screen omits it. */
  title?: string;
  focus: FormFocus;
  footer: ReactNode;
  children: ReactNode;
};

/**
 * A `Screen` that shrinks to the space above the keyboard, footer included. Neither iOS nor an
 * edge-to-edge Android window resizes for the keyboard, so both need the padding.
 */
export function FormScreen({ title, focus, footer, children }: FormScreenProps) {
  const windowHeight = useSafeAreaFrame().height;
  const insets = useSafeAreaInsets();
  const [screenHeight, setScreenHeight] = useState(windowHeight);
  // A tab starts at the top of the window. A pushed screen starts below its header, and the bottom
  // inset of its footer may lie behind the keyboard.
  const keyboardOffset = title === undefined ? windowHeight - screenHeight - insets.bottom : 0;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      onLayout={({ nativeEvent }) => setScreenHeight(nativeEvent.layout.height)}
      style={styles.frame}
    >
      <Screen
        title={title}
        footer={footer}
        scrollRef={(view) => focus.setScrollView(view)}
        onScroll={({ nativeEvent }) => focus.updateViewport({ top: nativeEvent.contentOffset.y })}
        onViewportLayout={({ nativeEvent }) => {
          focus.updateViewport({ height: nativeEvent.layout.height });
          focus.revealFocusedField();
        }}
      >
        <View
          ref={(view) => focus.setContentView(view)}
          onLayout={({ nativeEvent }) => focus.setContentTop(nativeEvent.layout.y)}
          style={styles.content}
        >
          <FormFocusContext value={focus}>{children}</FormFocusContext>
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 }, content: { gap: spacing.medium } });
