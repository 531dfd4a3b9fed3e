import { useEffect, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing, type Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { IconTile, type IconGlyph } from './Icon';
import { Text } from './Text';

const SLIDE_DISTANCE = 160;
const SLIDE_DURATION_MS = 280;

export type SheetProps = {
  isVisible: boolean;
  /** Called for Android back, the screen reader's escape gesture and a tap outside the sheet. */
  onClose: () => void;
  icon: IconGlyph;
  tone?: Tone;
  title: string;
  message?: string;
  children?: ReactNode;
};

/** A sheet covers toasts, so close it before showing one. */
export function Sheet({ isVisible, ...panelProps }: SheetProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={panelProps.title}
      onRequestClose={panelProps.onClose}
    >
      <SheetOverlay {...panelProps} />
    </Modal>
  );
}

/**
 * For a sheet that an outside event opens; render it after the navigator. iOS refuses a `Modal`
 * while another one or a system picker is open, and the refused one then intercepts every touch.
 */
export function RootSheet({ isVisible, ...panelProps }: SheetProps) {
  if (Platform.OS !== 'ios') {
    return <Sheet isVisible={isVisible} {...panelProps} />;
  }
  return (
    isVisible && (
      <View aria-modal style={StyleSheet.absoluteFill}>
        <SheetOverlay {...panelProps} />
      </View>
    )
  );
}

function SheetOverlay(panelProps: Omit<SheetProps, 'isVisible'>) {
  const { colors } = useTheme();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.overlay, { backgroundColor: colors.scrim }]}
    >
      <Pressable
        role="button"
        aria-label="Close"
        onPress={panelProps.onClose}
        style={styles.backdrop}
      />
      <SheetPanel {...panelProps} />
    </KeyboardAvoidingView>
  );
}

function SheetPanel({
  onClose,
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: Omit<SheetProps, 'isVisible'>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const offset = useSharedValue(isMotionReduced ? 0 : SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => {
    offset.set(withTiming(0, { duration: SLIDE_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [offset]);

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.panel, { backgroundColor: colors.surface }, slideStyle]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.large }]}
      >
        <View style={styles.header}>
          <IconTile glyph={icon} tone={tone} isLarge />
          <Text role="heading" variant="heading" isCentered style={styles.title}>
            {title}
          </Text>
          {message !== undefined && (
            <Text color="neutral" isCentered>
              {message}
            </Text>
          )}
        </View>
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  backdrop: { flexGrow: 1, minHeight: 64 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    overflow: 'hidden',
  },
  content: { gap: spacing.large, paddingHorizontal: 20, paddingTop: spacing.xLarge },
  header: { alignItems: 'center', gap: spacing.small },
  title: { marginTop: spacing.small },
});
